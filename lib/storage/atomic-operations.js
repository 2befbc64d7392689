import { getPhotoOffsetSeconds } from '../domain/offsets';
import { photoSchema } from '../domain/photo';
import { runWithTemporaryPath, saveVerifiedJpeg } from './file-operations';
import {
    getPhotoPath,
    getPhotoTombstonePath,
    getRecordPath,
    getRecordTombstonePath,
    joinPath,
    ORIGINAL_FILE_NAME,
} from './paths';
import { ORIGINAL_FORMAT } from './photo-repository';
import { getRecordKey } from './record-repository';
import { writeSidecar } from './sidecars';

/**
 * Operations that are committed by one rename, which needs no free space.
 * `services` has no timeouts, so that a slow operation still completes.
 */
export function createAtomicOperations(services) {
    const { crypto, fileStorage, keyValueStorage } = services;

    /** Stores a camera or picked image, and resolves with its Photo. */
    function writePhoto(record, image, fields) {
        const ids = { id: crypto.createId(), recordId: record.id };

        return runWithTemporaryPath(services, async (directory) => {
            const { bytes, width, height } = await saveVerifiedJpeg(services, {
                source: image,
                outputPath: joinPath(directory, ORIGINAL_FILE_NAME),
                ...ORIGINAL_FORMAT,
            });
            const photo = photoSchema.parse({
                ...fields,
                ...ids,
                filePath: getPhotoPath(ids, ORIGINAL_FILE_NAME),
                offsetSeconds: getPhotoOffsetSeconds(fields, record.accidentAt),
                width,
                height,
                sha256: await crypto.computeSha256(bytes),
            });

            await writeSidecar(services, directory, { photo, record });
            await fileStorage.move(directory, getPhotoPath(photo));

            return photo;
        });
    }

    async function markPhotoDeleted(photo) {
        const directory = getPhotoPath(photo);

        if (await fileStorage.exists(directory)) {
            await fileStorage.move(directory, getPhotoTombstonePath(photo));
        }
    }

    async function markRecordDeleted(recordId) {
        const directory = getRecordPath(recordId);

        if (await fileStorage.exists(directory)) {
            await fileStorage.move(directory, getRecordTombstonePath(recordId));
        } else {
            await keyValueStorage.removeItem(getRecordKey(recordId));
        }
    }

    /** `directory` holds a whole record, as restored from a saved copy. */
    function commitStagedRecord(directory, recordId) {
        return fileStorage.move(directory, getRecordPath(recordId));
    }

    return {
        commitStagedRecord,
        markPhotoDeleted,
        markRecordDeleted,
        writePhoto,
    };
}
