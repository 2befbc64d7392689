import {
    CancellationError,
    ListLimitError,
    StorageTimeoutError,
    SystemDialogError,
} from '../../lib/domain/errors';
import { MAX_IMPORT_MEGAPIXELS } from '../../lib/domain/photo-import';
import { formatCount } from '../../lib/domain/text-format';
import { getSaveErrorTitle, LIMIT_TITLES } from './save-messages';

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
            title: LIMIT_TITLES.record,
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

    return { title: getSaveErrorTitle(error) };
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
