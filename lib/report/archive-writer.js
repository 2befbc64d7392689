import { toLocalTime } from '../domain/local-time';
import { getPhotoFileName } from './file-names';
import { createZipWriter } from './zip-writer';

export const CHECKSUMS_FILE_NAME = 'SHA256SUMS';

/** A line as `sha256sum` writes it, without its line break. */
export function formatChecksumLine({ name, sha256 }) {
    return `${sha256}  ${name}`;
}

function getPhotoLocalTime({ capturedAt, fileDate, importedAt }, record) {
    return fileDate ?? toLocalTime(capturedAt ?? importedAt, record);
}

/**
 * Streams a ZIP that ends with the checksums of its files to `writeChunk`.
 * `loadPhoto` resolves with null for a missing or damaged photo.
 */
export function createArchiveWriter({
    record,
    loadPhoto,
    writeChunk,
    onProgress,
    signal,
}) {
    const zipWriter = createZipWriter({ writeChunk, signal });
    const checksumLines = [];

    async function addFile({ name, bytes, sha256, localTime }) {
        await zipWriter.addEntry({ name, bytes, localTime });
        checksumLines.push(`${formatChecksumLine({ name, sha256 })}\n`);
    }

    /** Adds the intact `photos`, one at a time, and resolves with them. */
    async function addPhotos(photos) {
        const addedPhotos = [];

        for (const photo of photos) {
            const bytes = await loadPhoto(photo);

            if (bytes !== null) {
                await addFile({
                    name: getPhotoFileName(photo),
                    bytes,
                    sha256: photo.sha256,
                    localTime: getPhotoLocalTime(photo, record),
                });
                addedPhotos.push(photo);
                onProgress({ completedCount: addedPhotos.length });
            }
        }

        return addedPhotos;
    }

    /** `localTime` dates the list of checksums. */
    async function closeArchive(localTime) {
        await zipWriter.addEntry({
            name: CHECKSUMS_FILE_NAME,
            bytes: new TextEncoder().encode(checksumLines.join('')),
            localTime,
        });
        await zipWriter.closeArchive();
    }

    return { addFile, addPhotos, closeArchive };
}
