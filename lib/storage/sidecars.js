import { photoSchema } from '../domain/photo';
import { writeText } from './file-operations';
import { SIDECAR_FORMAT } from './formats';
import { getPhotoPath, joinPath, SIDECAR_FILE_NAME } from './paths';
import { readFileValue, serializeValue } from './serialization';

// A sidecar is stored beside each photo, so that the photo can be listed when
// its record's key and copy are lost or were never written.

export function writeSidecar({ fileStorage }, directory, { photo, record }) {
    const { caption, ...photoFields } = photo;
    const { id, revision, isPractice, createdAt, utcOffsetMinutes } = record;
    const sidecar = {
        photo: photoFields,
        record: { id, revision, isPractice, createdAt, utcOffsetMinutes },
    };

    return writeText(
        fileStorage,
        joinPath(directory, SIDECAR_FILE_NAME),
        serializeValue(sidecar, SIDECAR_FORMAT),
    );
}

function readSidecar(services, photo) {
    return readFileValue(
        services,
        getPhotoPath(photo, SIDECAR_FILE_NAME),
        SIDECAR_FORMAT,
    );
}

/** Replaces each sidecar that is unreadable, or has a caption from format 1. */
export async function migrateSidecars(services, record) {
    for (const photo of record.photos) {
        const { json, value } = await readSidecar(services, photo);

        if (value === null || JSON.parse(json).photo.caption) {
            await writeSidecar(
                services,
                getPhotoPath(photo),
                value ?? { photo, record },
            );
        }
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
