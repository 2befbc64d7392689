import { useNavigation } from '@react-navigation/native';
import { StorageWriteError } from '../../lib/domain/errors';
import { formatDate, toLocalTime } from '../../lib/domain/local-time';
import { formatCount, joinNonEmpty } from '../../lib/domain/text-format';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { FailureSheet } from '../design-system/failure-sheet';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { Sheet } from '../design-system/sheet';
import { Text } from '../design-system/text';
import { useAsyncAction } from '../design-system/use-async-action';
import { describeOpenFailure } from './open-copy-failures';
import { RecordCard } from './record-row';

function ProgressSheet({ progress, onClose }) {
    const { completedCount, totalCount } = progress;
    const label =
        totalCount === 0
            ? 'Reading the file'
            : `${completedCount} of ${formatCount(totalCount, 'photo')} checked`;

    return (
        <Sheet
            icon="openCopy"
            tone="accent"
            title="Opening the copy"
            message="Nothing is added until you confirm."
            onClose={onClose}
        >
            <ProgressBar label={label} {...progress} />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}

function describeCopy({ record, savedAt }, isDuplicate) {
    const date = formatDate(toLocalTime(savedAt, record));

    return joinNonEmpty(
        [
            `This copy was saved on ${date}.`,
            record.uncopiedPhotoCount > 0 &&
                `It lacks ${formatCount(record.uncopiedPhotoCount, 'photo')} that stayed behind.`,
            isDuplicate && 'The record on this phone will not change.',
        ],
        ' ',
    );
}

function describeAdditionError(error) {
    return error instanceof StorageWriteError
        ? 'Record not added — free some space'
        : 'Record not added. Try again.';
}

function AddRecordSheet({ stagedCopy, onClose }) {
    const { coverPhoto, originalId, record } = stagedCopy;
    const navigation = useNavigation();
    const { addStagedCopy } = useActions();
    const isDuplicate = useAppStore(
        ({ records }) => originalId !== record.id && originalId in records,
    );

    function openRecord(recordId) {
        // The shortcut can have opened the guide in the meantime.
        if (navigation.isFocused()) {
            navigation.navigate('RecordDetail', { recordId });
        }
    }

    const addition = useAsyncAction(async () => {
        await addStagedCopy(stagedCopy);
        openRecord(record.id);
    });

    return (
        <Sheet
            icon="openCopy"
            tone="accent"
            title={isDuplicate ? 'Already on this phone' : 'Add this record?'}
            onClose={onClose}
        >
            <RecordCard record={record} coverPhoto={coverPhoto} />
            <Text tone="muted">{describeCopy(stagedCopy, isDuplicate)}</Text>
            {addition.error && (
                <Notice title={describeAdditionError(addition.error)} />
            )}
            {isDuplicate && (
                <Button
                    label="Open record"
                    isLocked={addition.isRunning}
                    onPress={() => openRecord(originalId)}
                />
            )}
            <Button
                label={isDuplicate ? 'Keep both' : 'Add record'}
                variant={isDuplicate ? 'secondary' : 'primary'}
                isLocked={addition.isRunning}
                onPress={addition.runAction}
            />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}

/** Takes the result of useOpenCopy, once its `state` is not null. */
export function OpenCopySheet({ closeCopy, openCopy, state }) {
    const { error, progress, stagedCopy } = state;

    if (progress) {
        return <ProgressSheet progress={progress} onClose={closeCopy} />;
    }

    if (stagedCopy) {
        return <AddRecordSheet stagedCopy={stagedCopy} onClose={closeCopy} />;
    }

    return (
        <FailureSheet {...describeOpenFailure(error)} onClose={closeCopy}>
            <Button label="Choose a file" onPress={openCopy} />
        </FailureSheet>
    );
}
