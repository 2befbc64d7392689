import { reportUnexpectedError } from '../domain/errors';
import { isCompleteJpeg } from '../domain/jpeg';
import { runWithTemporaryPath, saveVerifiedJpeg } from './file-operations';
import { getPhotoPath } from './paths';

function getCopyPath(photo, { maxLongEdge, quality }) {
    const qualityPercent = Math.round(quality * 100);

    return getPhotoPath(photo, `reduced-${maxLongEdge}-${qualityPercent}.jpg`);
}

/**
 * A reduced copy is a photo as a JPEG of the `format` that the report prints,
 * cached beside the original.
 */
export function createReducedCopyRepository(services, { photoRepository }) {
    const { fileStorage } = services;
    const { isOriginalIntact, readExistingBytes } = photoRepository;

    function hasCopy(photo, format) {
        return fileStorage.exists(getCopyPath(photo, format));
    }

    /** Resolves with null when the copy is missing, truncated or unreadable. */
    async function readCopy(photo, format) {
        try {
            const bytes = await readExistingBytes(getCopyPath(photo, format));

            return bytes !== null && isCompleteJpeg(bytes) ? bytes : null;
        } catch (error) {
            reportUnexpectedError(services, error);

            return null;
        }
    }

    async function commitCopy(photo, format, temporaryPath) {
        const copyPath = getCopyPath(photo, format);

        // The photo or its record can have been deleted during the resize.
        if (await fileStorage.exists(photo.filePath)) {
            await fileStorage.remove(copyPath);
            await fileStorage.move(temporaryPath, copyPath);
        } else {
            await fileStorage.remove(temporaryPath);
        }
    }

    /**
     * Resolves with the copy's bytes, or with null when the original is missing
     * or damaged. Only the final move runs through `enqueueTask`, so that no
     * save waits for a resize.
     */
    async function createCopy(photo, format, enqueueTask) {
        // Decoders accept a damaged JPEG and fill the lost part with gray.
        if (!(await isOriginalIntact(photo))) {
            return null;
        }

        return runWithTemporaryPath(services, async (outputPath) => {
            const { bytes } = await saveVerifiedJpeg(services, {
                source: photo.filePath,
                outputPath,
                ...format,
            });

            await enqueueTask(() => commitCopy(photo, format, outputPath));

            return bytes;
        });
    }

    return { createCopy, hasCopy, readCopy };
}
