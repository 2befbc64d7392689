import { getArchivePhotos } from '../domain/photos';

function summarizePhotos(photos, byteCounts) {
    const missingPhotos = photos.filter(({ id }) => byteCounts[id] === null);

    return {
        photoCount: photos.length - missingPhotos.length,
        byteCount: photos.reduce(
            (total, { id }) => total + (byteCounts[id] ?? 0),
            0,
        ),
        missingPhotoNumbers: missingPhotos.map(({ number }) => number),
    };
}

/**
 * What the ZIP of full-size photos will hold. `byteCounts` is the result of
 * measurePhotos.
 */
export function getArchiveContents(record, byteCounts, includesExtraPhotos) {
    const withExtraPhotos = summarizePhotos(
        getArchivePhotos(record, { includesExtraPhotos: true }),
        byteCounts,
    );
    const withoutExtraPhotos = summarizePhotos(
        getArchivePhotos(record, { includesExtraPhotos: false }),
        byteCounts,
    );

    return {
        ...(includesExtraPhotos ? withExtraPhotos : withoutExtraPhotos),
        hasIntactPhotos: withExtraPhotos.photoCount > 0,
        extraPhotoCount:
            withExtraPhotos.photoCount - withoutExtraPhotos.photoCount,
    };
}

/** Counts the photos that no choice adds to the ZIP. */
export function countOmittedPhotos(record) {
    const photos = getArchivePhotos(record, { includesExtraPhotos: true });

    return record.photos.length - photos.length;
}
