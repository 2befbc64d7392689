import { StorageWriteError } from '../../lib/domain/errors';
import { isPdfCurrent } from '../../lib/domain/record';
import { formatCount } from '../../lib/domain/text-format';
import { getCopyContents } from '../../lib/saved-copy/copy-contents';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { FailureSheet } from '../design-system/failure-sheet';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { useIsShortScreen } from '../design-system/screen';
import { Sheet } from '../design-system/sheet';
import { Text } from '../design-system/text';
import { useRecord } from '../navigation/record-scope';
import {
    ArchiveErrorNotice,
    ArchiveProgress,
    describeZipFile,
} from '../report/archive-status';
import {
    describeBuildProgress,
    describeMissingPhotos,
    REPORT_BUILD_TITLE,
} from '../report/report-labels';
import { useArchiveCheck } from '../report/use-archive-check';
import { useArchiveSharing } from '../report/use-archive-sharing';
import { useReportBuild } from '../report/use-report-build';
import { CopyContentsCard } from './copy-contents-card';

/** Returns null while nothing prevents a copy. */
function describeFailure(error, contents) {
    if (error instanceof StorageWriteError) {
        return 'Your photos and details are safe. Free some space, then try again.';
    }

    if (error) {
        return 'Your photos and details are safe. Close this and try again.';
    }

    return contents?.isTooLarge
        ? 'This record is too large for one file. Leave some paperwork or extra photos out of the report, then try again.'
        : null;
}

function MissingPhotosNotice({ missingPhotoCount, missingPhotoNumbers }) {
    const title =
        missingPhotoNumbers.length === missingPhotoCount
            ? describeMissingPhotos(missingPhotoNumbers)
            : `${formatCount(missingPhotoCount, 'photo')} missing or damaged`;
    const pronoun = missingPhotoCount === 1 ? 'It' : 'They';

    return (
        <Notice
            tone="accent"
            title={title}
            message={`${pronoun} will stay behind.`}
        />
    );
}

function DraftNotice({ recordId }) {
    const hasDrafts = useAppStore(({ drafts }) =>
        Object.values(drafts).some(
            ({ target }) => target.recordId === recordId,
        ),
    );

    return (
        hasDrafts && (
            <Notice
                icon="draft"
                tone="accent"
                title="Unsaved changes will stay behind"
            />
        )
    );
}

function CopyStatus({ contents, reportProgress, zipProgress }) {
    if (reportProgress) {
        return (
            <ProgressBar
                {...describeBuildProgress(reportProgress)}
                label={REPORT_BUILD_TITLE}
            />
        );
    }

    if (zipProgress) {
        return <ArchiveProgress {...zipProgress} />;
    }

    return (
        <Text variant="mono" tone="muted" isCentered>
            {describeZipFile(contents)}
        </Text>
    );
}

/** Remount it when the record's revision changes. */
export function SaveCopySheet({ onClose }) {
    const record = useRecord();
    const isShortScreen = useIsShortScreen();
    const { prepareSavedCopy } = useActions();
    const report = useReportBuild(record.id);
    const check = useArchiveCheck(record.id);
    const contents =
        report.status === 'ready' && isPdfCurrent(record) && check.byteCounts
            ? getCopyContents(record, check.byteCounts)
            : null;
    const sharing = useArchiveSharing({
        prepareZip: (options) => prepareSavedCopy(record.id, options),
        expectedPhotoCount: contents?.photoCount,
        onContentsChange: check.repeatCheck,
        onShared: onClose,
    });
    const failureMessage = describeFailure(
        report.error ?? check.error,
        contents,
    );

    if (failureMessage) {
        return (
            <FailureSheet
                title="Copy could not be made"
                message={failureMessage}
                onClose={onClose}
            />
        );
    }

    return (
        <Sheet
            icon={!isShortScreen && 'savedCopy'}
            tone="accent"
            title="Save a copy of this record?"
            message="One file that you can keep anywhere and open in Scenekeep on another phone."
            onClose={onClose}
        >
            <CopyContentsCard
                contents={contents}
                hasPhotos={record.photos.length > 0}
            />
            {contents?.missingPhotoCount > 0 && (
                <MissingPhotosNotice {...contents} />
            )}
            <DraftNotice recordId={record.id} />
            {sharing.error && (
                <ArchiveErrorNotice
                    error={sharing.error}
                    outcome="Copy not saved"
                />
            )}
            <CopyStatus
                contents={contents}
                reportProgress={report.progress}
                zipProgress={sharing.progress}
            />
            <Button
                label="Save or share"
                icon="share"
                isDisabled={sharing.isRunning || contents === null}
                onPress={sharing.runAction}
            />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}
