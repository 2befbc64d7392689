import { StorageWriteError, SystemDialogError } from '../../lib/domain/errors';
import { formatCount } from '../../lib/domain/text-format';
import { Notice } from '../design-system/notice';
import { ProgressBar } from '../design-system/progress-bar';
import { formatFileSize, SHARE_FAILURE_TITLE } from './report-labels';

/** `contents` is null until the photos have been checked. */
export function describeZipFile(contents) {
    return contents === null
        ? 'Checking the photos'
        : `ZIP file · about ${formatFileSize(contents.byteCount)}`;
}

/** `outcome` is a sentence without its period, such as "Photos not shared". */
export function ArchiveErrorNotice({ error, outcome }) {
    if (error instanceof StorageWriteError) {
        return <Notice title={`${outcome} — free some space`} />;
    }

    return error instanceof SystemDialogError ? (
        <Notice title={SHARE_FAILURE_TITLE} />
    ) : (
        <Notice title={`${outcome}. Try again.`} />
    );
}

export function ArchiveProgress({ completedCount, totalCount }) {
    const label =
        totalCount === 0
            ? 'Making the file'
            : `${completedCount} of ${formatCount(totalCount, 'photo')} added`;

    return (
        <ProgressBar
            label={label}
            completedCount={completedCount}
            totalCount={totalCount}
        />
    );
}
