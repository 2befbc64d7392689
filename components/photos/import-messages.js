import {
    CancellationError,
    ListLimitError,
    StorageTimeoutError,
    StorageWriteError,
    SystemDialogError,
} from '../../lib/domain/errors';
import { MAX_IMPORT_MEGAPIXELS } from '../../lib/domain/photo-import';
import { MAX_PHOTOS_PER_RECORD } from '../../lib/domain/photos';
import { formatCount } from '../../lib/domain/text-format';

function countOutcomes({ outcomes }, expectedOutcome) {
    return outcomes.filter((outcome) => outcome === expectedOutcome).length;
}

/** Also true when the user closed the picker without a selection. */
export function isFullyImported(result) {
    return (
        !result.error && countOutcomes(result, 'added') === result.selectedCount
    );
}

export function getImportTitle(result) {
    const addedCount = countOutcomes(result, 'added');

    if (addedCount === 0) {
        return 'No photos added';
    }

    return addedCount === result.selectedCount
        ? `${formatCount(addedCount, 'photo')} added`
        : `${addedCount} of ${result.selectedCount} photos added`;
}

function describeError(error) {
    if (error instanceof CancellationError) {
        return null;
    }

    if (error instanceof ListLimitError) {
        return {
            tone: 'accent',
            title: `This record has its limit of ${MAX_PHOTOS_PER_RECORD} photos`,
            message: 'Delete one to add another.',
        };
    }

    if (error instanceof SystemDialogError) {
        return {
            title: 'Your photos could not be opened',
            message:
                'One may be damaged or stored only online, or this phone may be full. Try fewer photos.',
        };
    }

    if (error instanceof StorageTimeoutError) {
        return {
            title: 'Storage is slow',
            message: 'One more photo may still appear.',
        };
    }

    return error instanceof StorageWriteError
        ? { title: 'Photo not saved — free some space' }
        : { title: 'Photo not saved — try again' };
}

/** Returns the props of a Notice for each reason that a photo was not added. */
export function getImportNotices(result) {
    const unreadableCount = countOutcomes(result, 'unreadable');
    const oversizedCount = countOutcomes(result, 'oversized');

    return [
        result.error && describeError(result.error),
        unreadableCount > 0 && {
            tone: 'accent',
            title: `${formatCount(unreadableCount, 'file')} could not be read`,
        },
        oversizedCount > 0 && {
            tone: 'accent',
            title: `${formatCount(oversizedCount, 'photo')} ${oversizedCount === 1 ? 'is' : 'are'} too large`,
            message: `The limit is ${MAX_IMPORT_MEGAPIXELS} megapixels.`,
        },
    ].filter(Boolean);
}
