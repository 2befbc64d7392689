import { useState } from 'react';
import { formatCount } from '../../lib/domain/text-format';
import {
    countOmittedPhotos,
    getArchiveContents,
} from '../../lib/report/archive-contents';
import { useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { FailureSheet } from '../design-system/failure-sheet';
import { Notice } from '../design-system/notice';
import { Sheet } from '../design-system/sheet';
import { Text } from '../design-system/text';
import { ToggleRow } from '../design-system/toggle-row';
import { useRecord } from '../navigation/record-scope';
import { ArchiveContentsCard } from './archive-contents-card';
import {
    ArchiveErrorNotice,
    ArchiveProgress,
    describeZipFile,
} from './archive-status';
import { describeMissingPhotos } from './report-labels';
import { useArchiveCheck } from './use-archive-check';
import { useArchiveSharing } from './use-archive-sharing';

function describeFile(contents) {
    return contents?.photoCount === 0
        ? 'Turn on extra photos to share them'
        : describeZipFile(contents);
}

export function ArchiveSheet({ onClose }) {
    const record = useRecord();
    const { prepareArchive } = useActions();
    // An extra photo may show a document, so only the user turns this on.
    const [includesExtraPhotos, setIncludesExtraPhotos] = useState(false);
    const { byteCounts, error, repeatCheck } = useArchiveCheck(record.id);
    const contents = byteCounts
        ? getArchiveContents(record, byteCounts, includesExtraPhotos)
        : null;
    const sharing = useArchiveSharing({
        prepareZip: (options) =>
            prepareArchive(record.id, { ...options, includesExtraPhotos }),
        expectedPhotoCount: contents?.photoCount,
        onContentsChange: repeatCheck,
        onShared: onClose,
    });

    if (error) {
        return (
            <FailureSheet
                title="Photos could not be checked"
                message="Nothing was shared. Close this and try again."
                onClose={onClose}
            />
        );
    }

    if (contents && !contents.hasIntactPhotos) {
        return (
            <FailureSheet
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
                    value={includesExtraPhotos}
                    isDisabled={sharing.isRunning}
                    onChange={setIncludesExtraPhotos}
                />
            )}
            {contents?.missingPhotoNumbers.length > 0 && (
                <Notice
                    tone="accent"
                    title={describeMissingPhotos(contents.missingPhotoNumbers)}
                />
            )}
            {sharing.error && (
                <ArchiveErrorNotice
                    error={sharing.error}
                    outcome="Photos not shared"
                />
            )}
            {sharing.progress ? (
                <ArchiveProgress {...sharing.progress} />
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
