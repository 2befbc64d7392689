import {
    getPhotoPath,
    joinPath,
    NAME_PREFIXES,
    ORIGINAL_FILE_NAME,
} from './paths';
import { writeSidecar } from './sidecars';

// A staged record is a record's whole directory, built at a temporary path.

/** Returns `record` as it will be stored under `recordId`. */
export function relocateRecord(record, recordId) {
    const lists = Object.entries(record)
        .filter(([, value]) => Array.isArray(value))
        .map(([listName, items]) => [
            listName,
            items.map((item) => ({ ...item, recordId })),
        ]);
    const { photos, ...otherLists } = Object.fromEntries(lists);

    return {
        ...record,
        ...otherLists,
        id: recordId,
        // Above the revision of every sidecar.
        revision: photos.length + 1,
        photos: photos.map((photo) => ({
            ...photo,
            filePath: getPhotoPath(photo, ORIGINAL_FILE_NAME),
        })),
    };
}

function getStagedPhotoDirectory(directory, photo) {
    return joinPath(directory, NAME_PREFIXES.photo + photo.id);
}

export function getStagedFilePath(directory, photo) {
    return joinPath(
        getStagedPhotoDirectory(directory, photo),
        ORIGINAL_FILE_NAME,
    );
}

export async function stagePhoto(
    services,
    { directory, record, photoIndex, bytes },
) {
    const photo = record.photos[photoIndex];

    await services.fileStorage.writeBytes(
        getStagedFilePath(directory, photo),
        bytes,
    );
    // Recovery orders the photos by the revision in their sidecars.
    await writeSidecar(services, getStagedPhotoDirectory(directory, photo), {
        photo,
        record: { ...record, revision: photoIndex + 1 },
    });
}
