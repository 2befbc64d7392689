import { useState } from 'react';
import { getArchivePhotos } from '../../lib/domain/photos';
import { formatCount } from '../../lib/domain/text-format';
import { Button } from '../design-system/button';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { Sheet } from '../design-system/sheet';
import { ToggleRow } from '../design-system/toggle-row';
import { useRecord } from '../navigation/record-scope';
import { describeMissingPhotos } from './report-labels';
import { useArchiveSharing } from './use-archive-sharing';

function countPhotos(record, includesExtraPhotos) {
    return getArchivePhotos(record, { includesExtraPhotos }).length;
}

export function ArchiveSheet({ onClose }) {
    const record = useRecord();
    const [includesExtraPhotos, setIncludesExtraPhotos] = useState(false);
    const { runAction, isRunning, error, progress, missingPhotoNumbers } =
        useArchiveSharing({
            recordId: record.id,
            includesExtraPhotos,
            onShared: onClose,
        });
    const photoCount = countPhotos(record, includesExtraPhotos);
    const extraPhotoCount =
        countPhotos(record, true) - countPhotos(record, false);

    return (
        <Sheet
            icon="archive"
            tone="accent"
            title="Share full-size photos?"
            message={`A ZIP file with ${formatCount(photoCount, 'photo')} and a list of checksums. License and insurance photos, and photos you left out, are not included.`}
            onClose={onClose}
        >
            {extraPhotoCount > 0 && (
                <ToggleRow
                    label="Include extra photos"
                    description={`${formatCount(extraPhotoCount, 'extra photo')}, which may show a document.`}
                    value={includesExtraPhotos}
                    isDisabled={isRunning}
                    onChange={setIncludesExtraPhotos}
                />
            )}
            {isRunning && progress && (
                <ProgressBar
                    label={`Photo ${progress.completedCount} of ${progress.totalCount}`}
                    {...progress}
                />
            )}
            {error && (
                <Notice
                    title="Photos not shared"
                    message="Check that the phone has free space, then try again."
                />
            )}
            {missingPhotoNumbers.length > 0 && (
                <Notice
                    tone="accent"
                    title={describeMissingPhotos(missingPhotoNumbers)}
                    message="Only intact photos go into the ZIP file."
                />
            )}
            <Button
                label="Share photos"
                icon="share"
                isDisabled={isRunning || photoCount === 0}
                onPress={runAction}
            />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}
