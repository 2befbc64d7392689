import { awaitBestEffort } from '../domain/errors';
import { findCoverPhoto } from '../domain/photos';
import { throwIfAborted, yieldAndCheckSignal } from '../report/cancellation';
import { readSavedCopy } from '../saved-copy/read-saved-copy';
import { checkTotalSize } from '../saved-copy/zip-reader';
import { runWithTemporaryPath } from '../storage/file-operations';
import {
    getStagedFilePath,
    relocateRecord,
    stagePhoto,
} from '../storage/staged-record';

/**
 * A saved copy that is verified and unpacked, but not yet a record. Pass it to
 * addStagedCopy or discardStagedCopy.
 *
 * @typedef {object} StagedCopy
 * @property {string} directory
 * @property {object} record Has a new id when originalId is in use.
 * @property {string} originalId The record's id in the file.
 * @property {string} savedAt
 * @property {object | undefined} coverPhoto Its filePath is in `directory`.
 */

/** Unpacking runs outside the queue, so that no photo's save waits for it. */
export function createRestoreActions({
    pendingWrites,
    queue,
    runAtomically,
    services,
    storage,
    writer,
}) {
    const { clock, crypto, fileStorage } = services;
    const { recordRepository } = storage;

    /** Includes records that are unloaded, unrecoverable or half deleted. */
    async function isRecordIdInUse(recordId) {
        return (
            writer.findRecord(recordId) !== undefined ||
            (await recordRepository.listRecordIds()).includes(recordId) ||
            (await recordRepository.isMarkedDeleted(recordId))
        );
    }

    async function readCopyAt(zipPath) {
        const file = {
            byteCount: await fileStorage.getByteCount(zipPath),
            readByteRange: (offset, byteCount) =>
                fileStorage.readByteRange(zipPath, offset, byteCount),
        };

        return readSavedCopy(file, crypto);
    }

    async function unpackCopy(zipPath, directory, { onProgress, signal }) {
        const copy = await readCopyAt(zipPath);
        const { id: originalId, photos } = copy.record;
        const isIdInUse = await queue.enqueueBackgroundTask(() =>
            isRecordIdInUse(originalId),
        );
        const record = relocateRecord(
            copy.record,
            isIdInUse ? crypto.createId() : originalId,
        );

        for (const [photoIndex, photo] of photos.entries()) {
            onProgress({
                completedCount: photoIndex,
                totalCount: photos.length,
            });
            await yieldAndCheckSignal(signal);

            const bytes = await copy.readPhoto(photo);

            await stagePhoto(services, {
                directory,
                record,
                photoIndex,
                bytes,
            });
        }

        const coverPhoto = findCoverPhoto(
            record.photos.map((photo) => ({
                ...photo,
                filePath: getStagedFilePath(directory, photo),
            })),
        );

        return {
            coverPhoto,
            directory,
            originalId,
            record,
            savedAt: copy.savedAt,
        };
    }

    async function copyPickedFile(pickedFile, zipPath) {
        try {
            checkTotalSize(pickedFile.byteCount);
            await pickedFile.copyTo(zipPath);
        } finally {
            await awaitBestEffort(services, pickedFile.release());
        }
    }

    /** Resolves with a StagedCopy. `signal` is an AbortSignal. */
    function stageSavedCopy(pickedFile, { onProgress, signal }) {
        return runWithTemporaryPath(services, async (zipPath) => {
            await copyPickedFile(pickedFile, zipPath);

            return runWithTemporaryPath(services, async (directory) => {
                const stagedCopy = await unpackCopy(zipPath, directory, {
                    onProgress,
                    signal,
                });

                await fileStorage.remove(zipPath);
                throwIfAborted(signal);

                return stagedCopy;
            });
        });
    }

    /** One rename commits the record, and its key is then a pending write. */
    function addStagedCopy({ directory, record: stagedRecord }) {
        const record = { ...stagedRecord, restoredAt: clock.getTimestamp() };

        return queue.enqueueTask(async () => {
            // An earlier attempt completed after its timeout.
            if (writer.findRecord(record.id)) {
                return;
            }

            // The writes of a deleted record with this id remove its files.
            pendingWrites.cancelWrites(record.id);
            await recordRepository
                .getReplicatedValue(record.id)
                .stageCopy(record, directory);
            await runAtomically(
                ({ commitStagedRecord }) =>
                    commitStagedRecord(directory, record.id),
                () => writer.publishOptimistically(record),
            );
            await pendingWrites.flushWrites();
        });
    }

    /** Does nothing once the copy is added, and never rejects. */
    function discardStagedCopy({ directory }) {
        return awaitBestEffort(
            services,
            queue.enqueueBackgroundTask(() => fileStorage.remove(directory)),
        );
    }

    return { addStagedCopy, discardStagedCopy, stageSavedCopy };
}
