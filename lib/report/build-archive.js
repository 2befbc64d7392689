import { toLocalTime } from '../domain/local-time';
import { getArchivePhotos } from '../domain/photos';
import { createArchiveWriter } from './archive-writer';

/** Streams a ZIP of the full-size photos. See createArchiveWriter's options. */
export async function buildArchive({ includesExtraPhotos, ...options }) {
    const { record } = options;
    const archiveWriter = createArchiveWriter(options);
    const addedPhotos = await archiveWriter.addPhotos(
        getArchivePhotos(record, { includesExtraPhotos }),
    );

    await archiveWriter.closeArchive(toLocalTime(record.createdAt, record));

    return { photoCount: addedPhotos.length };
}
