import { mergeUint8Arrays } from '@cantoo/pdf-lib';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { getArchivePhotos } from '../domain/photos';
import { yieldAndCheckSignal } from './cancellation';
import { getPhotoFileName } from './file-names';

/** fflate emits chunks synchronously; each method writes them, then resolves. */
function createZipWriter(writeChunk) {
    const pendingChunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }

        pendingChunks.push(chunk);
    });

    function flushChunks() {
        return writeChunk(mergeUint8Arrays(pendingChunks.splice(0)));
    }

    function addFile(fileName, bytes) {
        // JPEGs do not compress further, so entries are stored as they are.
        const entry = new ZipPassThrough(fileName);

        zip.add(entry);
        entry.push(bytes, true);

        return flushChunks();
    }

    function closeArchive() {
        zip.end();

        return flushChunks();
    }

    return { addFile, closeArchive };
}

/**
 * Streams a ZIP of the full-size photos to writeChunk, one photo at a time.
 * `loadPhoto` resolves with null for a missing or damaged photo.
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
    const zipWriter = createZipWriter(writeChunk);
    const checksumLines = [];
    const missingPhotoNumbers = [];

    for (const [index, photo] of photos.entries()) {
        const bytes = await loadPhoto(photo);
        const fileName = getPhotoFileName(photo);

        if (bytes === null) {
            missingPhotoNumbers.push(photo.number);
        } else {
            await zipWriter.addFile(fileName, bytes);
            checksumLines.push(`${photo.sha256}  ${fileName}\n`);
        }

        onProgress({ completedCount: index + 1, totalCount: photos.length });
        await yieldAndCheckSignal(signal);
    }

    await zipWriter.addFile('SHA256SUMS', strToU8(checksumLines.join('')));
    await zipWriter.closeArchive();

    return { photoCount: checksumLines.length, missingPhotoNumbers };
}
