import { EXTRA_STEP } from '../domain/capture-steps';
import {
    awaitBestEffort,
    CancellationError,
    ListLimitError,
} from '../domain/errors';
import { recomputeOffsets } from '../domain/offsets';
import { getReachedLimit } from '../domain/photos';
import { NO_PDF } from '../domain/record';
import { getItemRemovalChanges } from '../domain/record-changes';

export function createPhotoActions({
    pendingWrites,
    runAtomically,
    services,
    storage,
    store,
    writer,
}) {
    const { photoRepository, recordRepository } = storage;

    // Orders this launch's photos, since a write can complete after later ones.
    const captureNumbers = new Map();
    let captureCount = 0;

    async function publishPhoto(photo, captureNumber) {
        const record = writer.findRecord(photo.recordId);

        // The record was deleted after this photo's write timed out.
        if (!record) {
            await recordRepository.removeDirectory(photo.recordId);

            return;
        }

        function isCapturedLater({ id }) {
            return (captureNumbers.get(id) ?? 0) > captureNumber;
        }

        captureNumbers.set(photo.id, captureNumber);
        writer.reviseOptimistically(record.id, {
            photos: [
                ...record.photos.filter((other) => !isCapturedLater(other)),
                ...recomputeOffsets([photo], record.accidentAt),
                ...record.photos.filter(isCapturedLater),
            ],
        });
    }

    function savePhoto(recordId, image, fields) {
        const record = writer.getRecord(recordId);
        const captureNumber = ++captureCount;

        return runAtomically(
            ({ writePhoto }) => writePhoto(record, image, fields),
            (photo) => publishPhoto(photo, captureNumber),
        );
    }

    async function unpublishPhoto(photo) {
        const record = writer.findRecord(photo.recordId);

        if (!record) {
            return;
        }

        writer.reviseOptimistically(record.id, {
            ...getItemRemovalChanges(record, 'photos', photo.id),
            ...NO_PDF,
        });
        await awaitBestEffort(
            services,
            photoRepository.purgeDeletedPhoto(photo),
            writer.removeObsoleteExports(record.id),
            services.fileStorage.clearCaches(),
        );
    }

    function addPhoto(recordId, { image, step, capturedAt }) {
        const limit = getReachedLimit(writer.getRecord(recordId), step);

        if (limit !== null) {
            throw new Error(`Step ${step} is at the ${limit} photo limit`);
        }

        return savePhoto(recordId, image, { step, capturedAt });
    }

    function importPhoto(recordId, { image, fileDate }) {
        if (getReachedLimit(writer.getRecord(recordId), EXTRA_STEP) !== null) {
            throw new ListLimitError(
                `Record ${recordId} is at its photo limit`,
            );
        }

        return savePhoto(recordId, image, {
            step: EXTRA_STEP,
            capturedAt: null,
            importedAt: services.clock.getTimestamp(),
            fileDate,
        });
    }

    function deletePhoto(photo) {
        return runAtomically(
            ({ markPhotoDeleted }) => markPhotoDeleted(photo),
            () => unpublishPhoto(photo),
        );
    }

    /**
     * Saves the new photo before it deletes oldPhoto, and keeps both when
     * storage fails in between. When the optional `signal` is aborted, oldPhoto
     * stays and the new photo is deleted.
     */
    async function retakePhoto(oldPhoto, { image, capturedAt, signal }) {
        const { recordId } = oldPhoto;

        // writePhoto replaces the id and the fields that describe the file.
        const newPhoto = await savePhoto(recordId, image, {
            ...oldPhoto,
            capturedAt,
        });

        // The new photo's caption is in the record only, not in its sidecar.
        await pendingWrites.flushWrites();

        if (signal?.aborted) {
            await deletePhoto(newPhoto);
            throw new CancellationError('signal.aborted is true');
        }

        if (!store.getState().recordSaveErrors[recordId]) {
            await awaitBestEffort(services, deletePhoto(oldPhoto));
        }

        return newPhoto;
    }

    return { addPhoto, deletePhoto, importPhoto, retakePhoto };
}
