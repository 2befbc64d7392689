import { CancellationError } from '../domain/errors';
import { buildArchive } from '../report/build-archive';
import { throwIfAborted } from '../report/cancellation';
import { getArchiveFileName, getSavedCopyFileName } from '../report/file-names';
import { buildSavedCopy } from '../saved-copy/build-saved-copy';
import { runWithTemporaryPath } from '../storage/file-operations';
import { skipUnreadablePhoto } from './unreadable-photos';

/**
 * The two kinds of ZIP: the full-size photos and a saved copy. Each action takes
 * an AbortSignal `signal`, and holds the queue for one read at a time, so that a
 * save never waits for a ZIP.
 */
export function createArchiveActions({
    prepareReport,
    queue,
    services,
    storage,
    store,
    writer,
}) {
    const { clock, crypto, fileStorage } = services;
    const { exportRepository, photoRepository } = storage;

    /** Resolves with null for a missing, damaged or unreadable photo. */
    async function loadPhoto(photo, signal) {
        throwIfAborted(signal);

        return skipUnreadablePhoto(
            queue.enqueueBackgroundTask(() =>
                photoRepository.readOriginal(photo),
            ),
        );
    }

    /**
     * Resolves with each photo's byte count, by photo id. It is null for a
     * missing or damaged photo.
     */
    async function measurePhotos(recordId, { signal }) {
        const byteCounts = {};

        for (const photo of writer.getRecord(recordId).photos) {
            const bytes = await loadPhoto(photo, signal);

            byteCounts[photo.id] = bytes?.length ?? null;
        }

        return byteCounts;
    }

    async function removeAllArchives() {
        for (const recordId of Object.keys(store.getState().records)) {
            await exportRepository.removeArchives(recordId);
        }
    }

    function commitArchive(record, { fileName, temporaryPath }) {
        const revision = store.getState().records[record.id]?.revision;

        // A stale ZIP could hold a photo that was deleted or left out.
        if (revision !== record.revision) {
            throw new CancellationError(
                `Expected revision ${record.revision}, got ${revision}`,
            );
        }

        return exportRepository.addExport({
            recordId: record.id,
            type: 'archive',
            fileName,
            temporaryPath,
        });
    }

    /**
     * Replaces the phone's only ZIP with the output of `buildZip(options)`, and
     * resolves with `{ path, photoCount }`. A change to the record cancels it.
     */
    async function writeArchive(buildZip, { fileName, ...options }) {
        const { record, signal } = options;

        // This precedes the build, which can need the freed space.
        await queue.enqueueTask(removeAllArchives);

        return runWithTemporaryPath(services, async (temporaryPath) => {
            const { photoCount } = await buildZip({
                ...options,
                loadPhoto: (photo) => loadPhoto(photo, signal),
                writeChunk: (chunk) =>
                    fileStorage.appendBytes(temporaryPath, chunk),
            });
            const path = await queue.enqueueTask(() =>
                commitArchive(record, { fileName, temporaryPath }),
            );

            return { path, photoCount };
        });
    }

    async function prepareArchive(
        recordId,
        { includesExtraPhotos, onProgress, signal },
    ) {
        const record = writer.getRecord(recordId);

        return writeArchive(buildArchive, {
            record,
            fileName: getArchiveFileName(record),
            includesExtraPhotos,
            onProgress,
            signal,
        });
    }

    async function prepareSavedCopy(recordId, { onProgress, signal }) {
        await prepareReport(recordId, { onProgress: () => {}, signal });

        const record = writer.getRecord(recordId);

        return writeArchive(buildSavedCopy, {
            record,
            fileName: getSavedCopyFileName(record),
            savedAt: clock.getTimestamp(),
            computeSha256: crypto.computeSha256,
            loadReport: () => fileStorage.readBytes(record.pdfPath),
            onProgress,
            signal,
        });
    }

    return { measurePhotos, prepareArchive, prepareSavedCopy };
}
