import { photoSchema } from '../domain/photo';
import { runWithTemporaryPath, writeText } from './file-operations';
import { SIDECAR_FORMAT } from './formats';
import { getPhotoPath, joinPath, SIDECAR_FILE_NAME } from './paths';
import { readFileValue, serializeValue } from './serialization';

// A sidecar is stored beside each photo, so that the photo can be listed when
// its record's key and copy are lost or were never written.

function serializeSidecar({ photo, record }) {
    const { caption, ...photoFields } = photo;
    const { id, revision, isPractice, createdAt, utcOffsetMinutes } = record;
    const sidecar = {
        photo: photoFields,
        record: { id, revision, isPractice, createdAt, utcOffsetMinutes },
    };

    return serializeValue(sidecar, SIDECAR_FORMAT);
}

export function writeSidecar({ fileStorage }, directory, sidecar) {
    return writeText(
        fileStorage,
        joinPath(directory, SIDECAR_FILE_NAME),
        serializeSidecar(sidecar),
    );
}

function readSidecar(services, photo) {
    return readFileValue(
        services,
        getPhotoPath(photo, SIDECAR_FILE_NAME),
        SIDECAR_FORMAT,
    );
}

function isSidecarCurrent({ json, value }, photo) {
    return (
        value !== null &&
        value.photo.subject === photo.subject &&
        value.photo.isExcluded === photo.isExcluded &&
        // Format 1 stored the caption.
        !JSON.parse(json).photo.caption
    );
}

/** Stores the edited fields that decide whether a photo can be exported. */
export async function updateSidecar(services, { photo, record }) {
    const { fileStorage } = services;
    const path = getPhotoPath(photo, SIDECAR_FILE_NAME);
    const result = await readSidecar(services, photo);

    if (isSidecarCurrent(result, photo)) {
        return;
    }

    // The stored record.revision gives the photo's capture order.
    const sidecar = { photo, record: result.value?.record ?? record };

    await runWithTemporaryPath(services, async (temporaryPath) => {
        await writeText(fileStorage, temporaryPath, serializeSidecar(sidecar));
        await fileStorage.remove(path);
        await fileStorage.move(temporaryPath, path);
    });
}

export async function migrateSidecars(services, record) {
    for (const photo of record.photos) {
        await updateSidecar(services, { photo, record });
    }
}

function getAdditionTime({ capturedAt, importedAt }) {
    return Date.parse(capturedAt ?? importedAt);
}

function compareCaptureOrder(first, second) {
    return (
        first.record.revision - second.record.revision ||
        getAdditionTime(first.photo) - getAdditionTime(second.photo)
    );
}

/**
 * Resolves with the readable `sidecars` in capture order, and the
 * `failureStatuses` of the others.
 */
export async function readSidecars(services, recordId, photoIds) {
    const results = await Promise.all(
        photoIds.map((id) => readSidecar(services, { recordId, id })),
    );

    return {
        sidecars: results
            .filter(({ status }) => status === 'loaded')
            .map(({ value }) => ({
                ...value,
                photo: photoSchema.parse(value.photo),
            }))
            .sort(compareCaptureOrder),
        failureStatuses: results
            .map(({ status }) => status)
            .filter((status) => status !== 'loaded'),
    };
}
