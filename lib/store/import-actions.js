import {
    awaitBestEffort,
    ImageDecodeError,
    ListLimitError,
    reportUnexpectedError,
    SystemDialogError,
} from '../domain/errors';
import { hasKnownSize, isOversized } from '../domain/photo-import';
import { MAX_PHOTOS_PER_RECORD } from '../domain/photos';
import { throwIfAborted } from '../report/cancellation';

/**
 * @typedef {object} ImportResult
 * @property {number} selectedCount
 * @property {('added' | 'oversized' | 'unreadable')[]} outcomes One for each
 *     photo that was processed.
 * @property {Error | null} error What ended the import early.
 */

function throwPickerError(cause) {
    throw new SystemDialogError('photoPicker rejected', { cause });
}

/** `importPhoto` is the queued action, so other saves run between two photos. */
export function createImportActions({ services, writer }, { importPhoto }) {
    const { photoPicker } = services;

    // The AbortSignal of the newest import, until that import ends.
    let activeSignal = null;

    async function selectPhotos(recordId, { confirmRecovery, signal }) {
        const maxCount =
            MAX_PHOTOS_PER_RECORD - writer.getRecord(recordId).photos.length;

        if (maxCount <= 0) {
            throw new ListLimitError(
                `maxCount of record ${recordId} is ${maxCount}`,
            );
        }

        // A recovered selection can be another record's, so the user confirms it.
        const recoveredPhotos = await photoPicker
            .recoverSelection()
            .catch(throwPickerError);

        throwIfAborted(signal);

        if (
            recoveredPhotos.length > 0 &&
            (await confirmRecovery(recoveredPhotos.length))
        ) {
            return recoveredPhotos;
        }

        throwIfAborted(signal);

        return photoPicker.pickPhotos(maxCount).catch(throwPickerError);
    }

    async function importPickedPhoto(recordId, pickedPhoto) {
        if (!hasKnownSize(pickedPhoto)) {
            return 'unreadable';
        }

        if (isOversized(pickedPhoto)) {
            return 'oversized';
        }

        try {
            await importPhoto(recordId, pickedPhoto);

            return 'added';
        } catch (error) {
            if (error instanceof ImageDecodeError) {
                return 'unreadable';
            }

            throw error;
        }
    }

    // An abandoned picker can settle during a newer import, whose files are in
    // the same cache.
    async function clearUnusedCache(endedSignal) {
        if (activeSignal === endedSignal || activeSignal === null) {
            activeSignal = null;
            await awaitBestEffort(services, photoPicker.clearCache());
        }
    }

    /**
     * Opens the system picker and saves the selection, one photo at a time.
     * Never rejects, and keeps the photos that were saved before an error.
     *
     * @param {string} recordId
     * @param {object} options
     * @param {(photoCount: number) => Promise<boolean>} options.confirmRecovery
     *     Resolves with true to import a recovered selection instead.
     * @param {Function} options.onProgress
     * @param {AbortSignal} options.signal
     * @returns {Promise<ImportResult>}
     */
    async function importPhotos(recordId, options) {
        const { onProgress, signal } = options;
        const outcomes = [];
        let pickedPhotos = [];

        activeSignal = signal;

        try {
            pickedPhotos = await selectPhotos(recordId, options);

            for (const pickedPhoto of pickedPhotos) {
                throwIfAborted(signal);
                onProgress({
                    completedCount: outcomes.length,
                    totalCount: pickedPhotos.length,
                });
                outcomes.push(await importPickedPhoto(recordId, pickedPhoto));
            }

            return {
                selectedCount: pickedPhotos.length,
                outcomes,
                error: null,
            };
        } catch (error) {
            reportUnexpectedError(services, error);

            return { selectedCount: pickedPhotos.length, outcomes, error };
        } finally {
            await clearUnusedCache(signal);
        }
    }

    return { importPhotos };
}
