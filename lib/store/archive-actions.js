import { CancellationError, StorageReadError } from '../domain/errors';
import { getArchivePhotos } from '../domain/photos';
import { buildArchive } from '../report/build-archive';
import { throwIfAborted } from '../report/cancellation';
import { getArchiveFileName } from '../report/file-names';
import { runWithTemporaryPath } from '../storage/file-operations';

/**
 * The ZIP of full-size photos. Each action takes an AbortSignal `signal`, and
 * holds the queue for one read at a time, so that a save never waits for a ZIP.
 */
export function createArchiveActions({
    queue,
    services,
    storage,
    store,
    writer,
}) {
    const { fileStorage } = services;
    const { exportRepository, photoRepository } = storage;

    /** Resolves with null for a missing, damaged or unreadable photo. */
    async function loadPhoto(photo, signal) {
        throwIfAborted(signal);

        try {
            return await queue.enqueueBackgroundTask(() =>
                photoRepository.readOriginal(photo),
            );
        } catch (error) {
            if (error instanceof StorageReadError) {
                return null;
            }

            throw error;
        }
    }

    /**
     * Resolves with the byte count, by photo id, of each photo that the ZIP can
     * hold. It is null for a missing or damaged photo.
     */
    async function measureArchivePhotos(recordId, { signal }) {
        const record = writer.getRecord(recordId);
        const photos = getArchivePhotos(record, { includesExtraPhotos: true });
        const byteCounts = {};

        for (const photo of photos) {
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

    function commitArchive(record, temporaryPath) {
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
            fileName: getArchiveFileName(record),
            temporaryPath,
        });
    }

    /**
     * Replaces the phone's only ZIP, and resolves with `{ path, photoCount }`.
     * A change to the record cancels it.
     */
    async function prepareArchive(
        recordId,
        { includesExtraPhotos, onProgress, signal },
    ) {
        const record = writer.getRecord(recordId);

        // Before the build, which can need the space.
        await queue.enqueueTask(removeAllArchives);

        return runWithTemporaryPath(services, async (temporaryPath) => {
            const { photoCount } = await buildArchive({
                record,
                includesExtraPhotos,
                loadPhoto: (photo) => loadPhoto(photo, signal),
                writeChunk: (chunk) =>
                    fileStorage.appendBytes(temporaryPath, chunk),
                onProgress,
                signal,
            });
            const path = await queue.enqueueTask(() =>
                commitArchive(record, temporaryPath),
            );

            return { path, photoCount };
        });
    }

    return { measureArchivePhotos, prepareArchive };
}
