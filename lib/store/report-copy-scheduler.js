import { reportUnexpectedError } from '../domain/errors';
import { getReportPhotos } from '../domain/photos';
import { yieldAndCheckSignal } from '../report/cancellation';
import { selectPhotoFormat } from '../report/photo-formats';

// Lets the next screen's transition end before the first resize.
export const IDLE_DELAY_MS = 2000;

// Idle copies leave this much space, enough for a record of 200 photos.
export const RESERVED_DISK_BYTES = 500_000_000;

/** Makes reduced copies in idle time, so that a first build resizes nothing. */
export function createReportCopyScheduler({ prepareCopy, services, store }) {
    const pendingRecordIds = new Set();
    let pauseCount = 0;
    let cancelRun = null;

    async function isDiskSpaceLow() {
        const byteCount = await services.fileStorage.getAvailableByteCount();

        return byteCount < RESERVED_DISK_BYTES;
    }

    async function prepareRecordCopies(record, signal) {
        const photos = getReportPhotos(record);

        for (const photo of photos) {
            if (await isDiskSpaceLow()) {
                return;
            }

            await yieldAndCheckSignal(signal);
            await prepareCopy(photo, selectPhotoFormat(photo, photos));
        }
    }

    async function preparePendingCopies(signal) {
        try {
            for (const recordId of pendingRecordIds) {
                const record = store.getState().records[recordId];

                if (record) {
                    await prepareRecordCopies(record, signal);
                }

                await yieldAndCheckSignal(signal);
                pendingRecordIds.delete(recordId);
            }
        } catch (error) {
            // The next run or the build makes the remaining copies.
            reportUnexpectedError(services, error);
        }
    }

    /** Returns the function that cancels the run. */
    function scheduleRun() {
        const controller = new AbortController();
        const timeoutId = setTimeout(
            () => preparePendingCopies(controller.signal),
            IDLE_DELAY_MS,
        );

        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }

    /** The copies of `recordId` start IDLE_DELAY_MS after the last pause ends. */
    function scheduleReportCopies(recordId) {
        pendingRecordIds.add(recordId);
        cancelRun?.();

        if (pauseCount === 0) {
            cancelRun = scheduleRun();
        }
    }

    /**
     * Starts no further copy until the returned function is called, which also
     * schedules the copies of `recordId`.
     */
    function pauseReportCopies(recordId) {
        pauseCount += 1;
        cancelRun?.();

        return function resumeReportCopies() {
            pauseCount -= 1;
            scheduleReportCopies(recordId);
        };
    }

    return { pauseReportCopies, scheduleReportCopies };
}
