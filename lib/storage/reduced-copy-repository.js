import { isCompleteJpeg } from '../domain/jpeg';
import { runWithTemporaryPath, saveVerifiedJpeg } from './file-operations';
import { getPhotoPath } from './paths';

/** A reduced copy is a photo at the size that the report prints. */
export function createReducedCopyRepository(services, { photoRepository }) {
    const { fileStorage } = services;
    const { readExistingBytes, readOriginal } = photoRepository;

    function writeReducedCopy(photo, format, copyPath) {
        return runWithTemporaryPath(services, async (outputPath) => {
            const { bytes } = await saveVerifiedJpeg(services, {
                source: photo.filePath,
                outputPath,
                ...format,
            });

            await fileStorage.remove(copyPath);
            await fileStorage.move(outputPath, copyPath);

            return bytes;
        });
    }

    /**
     * Resolves with the photo as a JPEG of `format`, cached beside the
     * original, or with null when the original is missing or damaged.
     */
    async function loadReducedCopy(photo, format) {
        const qualityPercent = Math.round(format.quality * 100);
        const copyName = `reduced-${format.maxLongEdge}-${qualityPercent}.jpg`;
        const copyPath = getPhotoPath(photo, copyName);
        const cachedBytes = await readExistingBytes(copyPath);

        if (cachedBytes !== null && isCompleteJpeg(cachedBytes)) {
            return cachedBytes;
        }

        // Decoders accept a damaged JPEG and fill the lost part with gray.
        if ((await readOriginal(photo)) === null) {
            return null;
        }

        return writeReducedCopy(photo, format, copyPath);
    }

    return { loadReducedCopy };
}
