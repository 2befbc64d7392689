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
 * measureArchivePhotos. While `extraPhotosChoice` is null, extra photos are
 * included only if the ZIP would be empty without them.
 */
export function getArchiveContents(record, byteCounts, extraPhotosChoice) {
    const withExtraPhotos = summarizePhotos(
        getArchivePhotos(record, { includesExtraPhotos: true }),
        byteCounts,
    );
    const withoutExtraPhotos = summarizePhotos(
        getArchivePhotos(record, { includesExtraPhotos: false }),
        byteCounts,
    );
    const includesExtraPhotos =
        extraPhotosChoice ?? withoutExtraPhotos.photoCount === 0;

    return {
        ...(includesExtraPhotos ? withExtraPhotos : withoutExtraPhotos),
        includesExtraPhotos,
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
