import { formatCount } from '../../lib/domain/text-format';

export const REPORT_TITLE = 'Report';
export const REPORT_BUILD_TITLE = 'Building your report';
export const SHARE_FAILURE_TITLE = 'Sharing did not start. Try again.';

const MAX_LISTED_PHOTO_COUNT = 5;

/** Returns ProgressBar props. The layout is one more step after the photo pages. */
export function describeBuildProgress({ completedCount, totalCount }) {
    return {
        label:
            completedCount < totalCount
                ? `Photo page ${completedCount + 1} of ${totalCount}`
                : 'Laying out the pages',
        completedCount,
        totalCount: totalCount + 1,
    };
}

export function formatFileSize(byteCount) {
    const kilobytes = Math.ceil(byteCount / 1000);

    return kilobytes < 1000
        ? `${kilobytes} KB`
        : `${(kilobytes / 1000).toFixed(1)} MB`;
}

export function describeMissingPhotos(photoNumbers) {
    if (photoNumbers.length === 1) {
        return `Photo ${photoNumbers[0]} is missing or damaged`;
    }

    const subject =
        photoNumbers.length > MAX_LISTED_PHOTO_COUNT
            ? formatCount(photoNumbers.length, 'photo')
            : `Photos ${photoNumbers.slice(0, -1).join(', ')} and ${photoNumbers.at(-1)}`;

    return `${subject} are missing or damaged`;
}
