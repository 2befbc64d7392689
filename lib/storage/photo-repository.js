import { z } from 'zod';
import { getOffsetSeconds } from '../domain/offsets';
import { photoSchema } from '../domain/photo';
import { recordSchema } from '../domain/record-schema';
import {
    emptyDirectory,
    readText,
    runWithTemporaryPath,
    saveVerifiedJpeg,
    writeText,
} from './file-operations';
import {
    getPhotoPath,
    getPhotoTombstonePath,
    ORIGINAL_FILE_NAME,
    SIDECAR_FILE_NAME,
} from './paths';
import { parseValue, serializeValue } from './serialization';

export const ORIGINAL_FORMAT = { maxLongEdge: 2560, quality: 0.85 };

/** Stored beside each photo, so that the photo outlives its record's JSON. */
const sidecarSchema = z.strictObject({
    photo: photoSchema,
    record: recordSchema.pick({
        id: true,
        revision: true,
        isPractice: true,
        createdAt: true,
        utcOffsetMinutes: true,
    }),
});

function createSidecar(photo, record) {
    const { id, revision, isPractice, createdAt, utcOffsetMinutes } = record;

    return {
        photo,
        record: { id, revision, isPractice, createdAt, utcOffsetMinutes },
    };
}

export function createPhotoRepository(services) {
    const { crypto, fileStorage } = services;

    /** Stores a camera image, and resolves with its Photo. */
    function writePhoto(record, image, fields) {
        const ids = { id: crypto.createId(), recordId: record.id };

        return runWithTemporaryPath(services, async (directory) => {
            const { bytes, width, height } = await saveVerifiedJpeg(services, {
                source: image,
                outputPath: `${directory}/${ORIGINAL_FILE_NAME}`,
                ...ORIGINAL_FORMAT,
            });
            const photo = {
                ...ids,
                ...fields,
                filePath: getPhotoPath(ids, ORIGINAL_FILE_NAME),
                offsetSeconds: getOffsetSeconds(
                    record.accidentAt,
                    fields.capturedAt,
                ),
                width,
                height,
                sha256: await crypto.computeSha256(bytes),
            };

            await writeText(
                fileStorage,
                `${directory}/${SIDECAR_FILE_NAME}`,
                serializeValue(createSidecar(photo, record)),
            );
            await fileStorage.move(directory, getPhotoPath(photo));

            return photo;
        });
    }

    async function readSidecar(photo) {
        const path = getPhotoPath(photo, SIDECAR_FILE_NAME);

        return parseValue(await readText(fileStorage, path), sidecarSchema);
    }

    async function readExistingBytes(path) {
        return (await fileStorage.exists(path))
            ? fileStorage.readBytes(path)
            : null;
    }

    /** Resolves with null when the file is missing or fails its checksum. */
    async function readOriginal(photo) {
        const bytes = await readExistingBytes(photo.filePath);
        const isIntact =
            bytes !== null &&
            (await crypto.computeSha256(bytes)) === photo.sha256;

        return isIntact ? bytes : null;
    }

    /** Commits a deletion with one rename, which needs no free space. */
    async function markDeleted(photo) {
        const directory = getPhotoPath(photo);

        if (await fileStorage.exists(directory)) {
            await fileStorage.move(directory, getPhotoTombstonePath(photo));
        }
    }

    /** The empty tombstone stays until a launch finds the record up to date. */
    function purgeDeletedPhoto(photo) {
        return emptyDirectory(fileStorage, getPhotoTombstonePath(photo));
    }

    return {
        markDeleted,
        purgeDeletedPhoto,
        readExistingBytes,
        readOriginal,
        readSidecar,
        writePhoto,
    };
}
