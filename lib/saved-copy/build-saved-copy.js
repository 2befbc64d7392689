import { toLocalTime } from '../domain/local-time';
import { createArchiveWriter } from '../report/archive-writer';
import { getPhotoFileName, getReportFileName } from '../report/file-names';
import { getCopyPhotos } from './copy-contents';
import { MANIFEST_FILE_NAME, serializeManifest } from './manifest';

/** Of a photo that is not among `copiedPhotos`, only a count remains. */
function createCopiedRecord(record, copiedPhotos) {
    const fileNames = new Map(
        copiedPhotos.map((photo) => [photo.id, getPhotoFileName(photo)]),
    );
    const photos = record.photos
        .filter(({ id }) => fileNames.has(id))
        .map((photo) => ({ ...photo, filePath: fileNames.get(photo.id) }));

    return {
        ...record,
        photos,
        uncopiedPhotoCount:
            record.uncopiedPhotoCount + record.photos.length - photos.length,
    };
}

/**
 * Streams a saved copy of a record whose PDF is current. `loadReport` resolves
 * with that PDF's bytes. The other options are createArchiveWriter's.
 */
export async function buildSavedCopy({
    savedAt,
    computeSha256,
    loadReport,
    ...options
}) {
    const { record } = options;
    const archiveWriter = createArchiveWriter(options);
    const localTime = toLocalTime(savedAt, record);

    async function addFile(name, bytes) {
        const sha256 = await computeSha256(bytes);

        await archiveWriter.addFile({ name, bytes, sha256, localTime });
    }

    await addFile(getReportFileName(record), await loadReport());

    const copiedPhotos = await archiveWriter.addPhotos(getCopyPhotos(record));
    const manifestJson = serializeManifest({
        record: createCopiedRecord(record, copiedPhotos),
        savedAt,
    });

    await addFile(MANIFEST_FILE_NAME, new TextEncoder().encode(manifestJson));
    await archiveWriter.closeArchive(localTime);

    return { photoCount: copiedPhotos.length };
}
