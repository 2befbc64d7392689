import { toLocalTime } from '../domain/local-time';
import { getArchivePhotos } from '../domain/photos';
import { getPhotoFileName } from './file-names';
import { createZipWriter } from './zip-writer';

/**
 * Streams a ZIP of the full-size photos to writeChunk, one photo at a time.
 * `loadPhoto` resolves with null for a missing or damaged photo, which is skipped.
 */
export async function buildArchive({
    record,
    includesExtraPhotos,
    loadPhoto,
    writeChunk,
    onProgress,
    signal,
}) {
    const photos = getArchivePhotos(record, { includesExtraPhotos });
    const zipWriter = createZipWriter({ writeChunk, signal });
    const checksumLines = [];

    for (const photo of photos) {
        const bytes = await loadPhoto(photo);

        if (bytes !== null) {
            const name = getPhotoFileName(photo);
            const localTime = toLocalTime(photo.capturedAt, record);

            await zipWriter.addEntry({ name, bytes, localTime });
            checksumLines.push(`${photo.sha256}  ${name}\n`);
            onProgress({ completedCount: checksumLines.length });
        }
    }

    await zipWriter.addEntry({
        name: 'SHA256SUMS',
        bytes: new TextEncoder().encode(checksumLines.join('')),
        localTime: toLocalTime(record.createdAt, record),
    });
    await zipWriter.closeArchive();

    return { photoCount: checksumLines.length };
}
