import { getReachedLimit } from '../domain/photos';
import { NO_PDF } from '../domain/record';
import { isFormatFinal, selectPhotoFormat } from '../report/photo-formats';

export function createPhotoActions({ services, storage, writer }) {
    const { fileStorage } = services;
    const { exportRepository, photoRepository } = storage;

    /** Between shots, so that a large report has fewer photos to resize. */
    function prepareReducedCopy(photo, photoCount) {
        const format = selectPhotoFormat(photo.step, photoCount);

        writer
            .enqueueTask(() =>
                storage.reducedCopyRepository.loadReducedCopy(photo, format),
            )
            .catch(() => {
                // The report build creates any copy that is missing.
            });
    }

    async function commitPhoto(recordId, image, fields) {
        const record = writer.getRecord(recordId);
        const photo = await photoRepository.writePhoto(record, image, fields);

        try {
            await writer.commitChanges(recordId, ({ photos }) => ({
                photos: [...photos, photo],
            }));
        } catch (error) {
            await photoRepository.markDeleted(photo);
            await photoRepository.purgeDeletedPhoto(photo);
            throw error;
        }

        const photoCount = record.photos.length + 1;

        if (isFormatFinal(photoCount)) {
            prepareReducedCopy(photo, photoCount);
        }

        return photo;
    }

    async function commitDeletion(photo) {
        await photoRepository.markDeleted(photo);

        // The tombstone has committed the deletion, even on a full disk.
        const { photos } = writer.getRecord(photo.recordId);

        writer.reviseOptimistically(photo.recordId, {
            photos: photos.filter(({ id }) => id !== photo.id),
            ...NO_PDF,
        });

        // The next launch repeats whichever of these fails.
        await Promise.allSettled([
            photoRepository.purgeDeletedPhoto(photo),
            exportRepository.removeExports(photo.recordId),
            fileStorage.clearCaches(),
        ]);
    }

    function addPhoto(recordId, { image, step, capturedAt }) {
        return writer.enqueueTask(() => {
            const limit = getReachedLimit(writer.getRecord(recordId), step);

            if (limit !== null) {
                throw new Error(`Step ${step} is at the ${limit} photo limit`);
            }

            return commitPhoto(recordId, image, {
                step,
                capturedAt,
                caption: '',
                isExcluded: false,
            });
        });
    }

    /** Saves the new photo before it deletes oldPhoto. */
    function retakePhoto(oldPhoto, { image, capturedAt }) {
        return writer.enqueueTask(async () => {
            const newPhoto = await commitPhoto(oldPhoto.recordId, image, {
                step: oldPhoto.step,
                capturedAt,
                caption: oldPhoto.caption,
                isExcluded: oldPhoto.isExcluded,
            });

            try {
                await commitDeletion(oldPhoto);
            } catch {
                // newPhoto is saved, and both photos are visible to the user.
            }

            return newPhoto;
        });
    }

    function deletePhoto(photo) {
        return writer.enqueueTask(() => commitDeletion(photo));
    }

    return { addPhoto, deletePhoto, retakePhoto };
}
