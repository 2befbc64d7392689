import { useState } from 'react';
import { StorageWriteError, SystemDialogError } from '../../lib/domain/errors';
import { formatCount } from '../../lib/domain/text-format';
import { countOmittedPhotos } from '../../lib/report/archive-contents';
import { useServices } from '../../lib/store/services-context';
import { Button } from '../design-system/button';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { Sheet } from '../design-system/sheet';
import { Text } from '../design-system/text';
import { ToggleRow } from '../design-system/toggle-row';
import { useRecord } from '../navigation/record-scope';
import { ArchiveContentsCard } from './archive-contents-card';
import { describeMissingPhotos, formatFileSize } from './report-labels';
import { useArchiveContents } from './use-archive-contents';
import { useArchiveSharing } from './use-archive-sharing';

function describeFile(contents) {
    if (contents === null) {
        return 'Checking the photos';
    }

    return contents.photoCount === 0
        ? 'Nothing to share'
        : `ZIP file · about ${formatFileSize(contents.byteCount)}`;
}

function describeSharingError(error) {
    if (error instanceof StorageWriteError) {
        return 'Photos not shared — free some space';
    }

    return error instanceof SystemDialogError
        ? 'Sharing did not start. Try again.'
        : 'Photos not shared. Try again.';
}

function BuildProgress({ progress }) {
    const { KeepAwake } = useServices();

    return (
        <>
            <KeepAwake />
            <ProgressBar
                label={`${progress.completedCount} of ${formatCount(progress.totalCount, 'photo')} added`}
                {...progress}
            />
        </>
    );
}

function UnavailableSheet({ title, message, onClose }) {
    return (
        <Sheet
            icon="warning"
            tone="danger"
            title={title}
            message={message}
            onClose={onClose}
        >
            <Button label="Close" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}

export function ArchiveSheet({ onClose }) {
    const record = useRecord();
    const [extraPhotosChoice, setExtraPhotosChoice] = useState(null);
    const { contents, error, repeatCheck } = useArchiveContents(
        record,
        extraPhotosChoice,
    );
    const sharing = useArchiveSharing({
        recordId: record.id,
        contents,
        onContentsChange: repeatCheck,
        onShared: onClose,
    });

    if (error) {
        return (
            <UnavailableSheet
                title="Photos could not be checked"
                message="Nothing was shared. Close this and try again."
                onClose={onClose}
            />
        );
    }

    if (contents && !contents.hasIntactPhotos) {
        return (
            <UnavailableSheet
                title="No photos to share"
                message={`${describeMissingPhotos(contents.missingPhotoNumbers)}. You can still share the report.`}
                onClose={onClose}
            />
        );
    }

    return (
        <Sheet
            icon="archive"
            tone="accent"
            title="Share full-size photos?"
            message="One file, numbered as in the report."
            onClose={onClose}
        >
            <ArchiveContentsCard
                contents={contents}
                omittedPhotoCount={countOmittedPhotos(record)}
            />
            {contents?.extraPhotoCount > 0 && (
                <ToggleRow
                    label="Include extra photos"
                    description={`${formatCount(contents.extraPhotoCount, 'extra photo')}, which may show a document.`}
                    value={contents.includesExtraPhotos}
                    isDisabled={sharing.isRunning}
                    onChange={setExtraPhotosChoice}
                />
            )}
            {contents?.missingPhotoNumbers.length > 0 && (
                <Notice
                    tone="accent"
                    title={describeMissingPhotos(contents.missingPhotoNumbers)}
                />
            )}
            {sharing.error && (
                <Notice title={describeSharingError(sharing.error)} />
            )}
            {sharing.progress ? (
                <BuildProgress progress={sharing.progress} />
            ) : (
                <Text variant="mono" tone="muted" isCentered>
                    {describeFile(contents)}
                </Text>
            )}
            <Button
                label="Share photos"
                icon="share"
                isDisabled={sharing.isRunning || !contents?.photoCount}
                onPress={sharing.runAction}
            />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}
