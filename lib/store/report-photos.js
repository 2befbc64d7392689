import { yieldAndCheckSignal } from '../report/cancellation';
import { retryOnce } from '../report/retry';
import { skipUnreadablePhoto } from './unreadable-photos';

export function createReportPhotos({ queue, runExclusively, storage }) {
    const { photoRepository, reducedCopyRepository } = storage;

    // Decoding can fail temporarily when memory is low.
    function createCopy(photo, format) {
        return retryOnce(() =>
            runExclusively(() =>
                reducedCopyRepository.createCopy(
                    photo,
                    format,
                    queue.enqueueBackgroundTask,
                ),
            ),
        );
    }

    /** Resolves with JPEG bytes, or with null for a missing or damaged photo. */
    async function loadCopy(photo, format) {
        const cachedBytes = await reducedCopyRepository.readCopy(photo, format);

        return cachedBytes ?? skipUnreadablePhoto(createCopy(photo, format));
    }

    /** Creates a missing copy, once no save is running or waiting. */
    async function prepareCopy(photo, format) {
        const hasCopy = await queue.enqueueBackgroundTask(() =>
            reducedCopyRepository.hasCopy(photo, format),
        );

        if (!hasCopy) {
            await loadCopy(photo, format);
        }
    }

    /** Resolves with the `photos` whose original is missing or damaged. */
    async function findLostOriginals(photos, signal) {
        const lostPhotos = [];

        for (const photo of photos) {
            await yieldAndCheckSignal(signal);

            const isIntact = await skipUnreadablePhoto(
                photoRepository.isOriginalIntact(photo),
            );

            if (!isIntact) {
                lostPhotos.push(photo);
            }
        }

        return lostPhotos;
    }

    return { findLostOriginals, loadCopy, prepareCopy };
}
