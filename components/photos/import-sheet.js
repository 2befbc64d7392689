import { ListLimitError } from '../../lib/domain/errors';
import { formatCount } from '../../lib/domain/text-format';
import { Button } from '../design-system/button';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { Sheet } from '../design-system/sheet';
import { useRecord } from '../navigation/record-scope';
import { getImportNotices, getImportTitle } from './import-messages';
import { usePhotoImport } from './use-photo-import';

function RecoverySheet({ photoCount, onAnswer, onClose }) {
    return (
        <Sheet
            icon="images"
            tone="accent"
            title={`Add the ${formatCount(photoCount, 'photo')} you chose earlier?`}
            message="Scenekeep was closed while you were choosing."
            onClose={onClose}
        >
            <Button label="Add to this record" onPress={() => onAnswer(true)} />
            <Button
                label="Choose again"
                variant="secondary"
                onPress={() => onAnswer(false)}
            />
        </Sheet>
    );
}

function ResultSheet({ result, onRestart, onClose }) {
    return (
        <Sheet
            icon="images"
            tone="accent"
            title={getImportTitle(result)}
            message="Your photo library is unchanged."
            onClose={onClose}
        >
            {getImportNotices(result).map((noticeProps) => (
                <Notice key={noticeProps.title} {...noticeProps} />
            ))}
            <Button label="Done" onPress={onClose} />
            {!(result.error instanceof ListLimitError) && (
                <Button
                    label={
                        result.outcomes.includes('added')
                            ? 'Choose more'
                            : 'Choose again'
                    }
                    variant="secondary"
                    onPress={onRestart}
                />
            )}
        </Sheet>
    );
}

/** Opens the system picker when it mounts, and stops when it unmounts. */
export function ImportSheet({ onClose }) {
    const { state, restartImport } = usePhotoImport(useRecord().id, onClose);

    if (state.phase === 'confirming') {
        return <RecoverySheet {...state} onClose={onClose} />;
    }

    if (state.phase === 'ended') {
        return (
            <ResultSheet
                result={state.result}
                onRestart={restartImport}
                onClose={onClose}
            />
        );
    }

    // Visible while the system copies a selection, which may never settle.
    if (state.phase === 'picking') {
        return (
            <Sheet
                icon="images"
                tone="accent"
                title="Waiting for your photos"
                message="Scenekeep sees only the photos you choose."
                onClose={onClose}
            >
                <Button label="Cancel" variant="secondary" onPress={onClose} />
            </Sheet>
        );
    }

    const { progress, onStop } = state;

    return (
        <Sheet
            icon="images"
            tone="accent"
            title="Adding your photos"
            message="If you stop, the photos added so far are kept."
            onClose={onStop}
        >
            <ProgressBar
                label={`${progress.completedCount} of ${formatCount(progress.totalCount, 'photo')}`}
                {...progress}
            />
            <Button label="Stop" variant="secondary" onPress={onStop} />
        </Sheet>
    );
}
