import pLimit from 'p-limit';
import { reviseRecord } from '../domain/record';

/**
 * Keeps the store's records equal to the stored ones. `getChanges` is a pure
 * function from a record to its changed fields.
 */
export function createRecordWriter({ services, storage, store }) {
    const { clock } = services;
    const { recordRepository } = storage;

    // Every task that touches storage runs through this queue, one at a time.
    const enqueueTask = pLimit(1);
    const unsavedRecordIds = new Set();

    function getRecord(recordId) {
        const record = store.getState().records[recordId];

        if (!record) {
            throw new Error(`Unknown recordId ${recordId}`);
        }

        return record;
    }

    function publishRecord(record) {
        store.setState(({ records }) => ({
            records: { ...records, [record.id]: record },
        }));
    }

    function unpublishRecord(recordId) {
        const records = { ...store.getState().records };

        delete records[recordId];
        unsavedRecordIds.delete(recordId);
        store.setState({ records });
    }

    async function writeCopy(record) {
        try {
            await recordRepository.writeCopy(record);
        } catch {
            // The record is committed, so this is not the caller's failure.
            unsavedRecordIds.add(record.id);
        }
    }

    /** Never rejects: the next write retries what this one leaves unsaved. */
    async function writeUnsavedRecords() {
        let hasUnsavedProgress = false;

        for (const recordId of [...unsavedRecordIds]) {
            const record = getRecord(recordId);

            unsavedRecordIds.delete(recordId);

            try {
                await recordRepository.writeRecord(record);
                await writeCopy(record);
            } catch {
                unsavedRecordIds.add(recordId);
                hasUnsavedProgress = true;
            }
        }

        store.setState({ hasUnsavedProgress });
    }

    /** Writes first and publishes second. Call it inside a queued task. */
    async function commitChanges(recordId, getChanges) {
        const updatedAt = clock.getTimestamp();

        function getRevisedRecord() {
            const record = getRecord(recordId);

            return reviseRecord(record, getChanges(record), updatedAt);
        }

        const writtenRecord = getRevisedRecord();

        await recordRepository.writeRecord(writtenRecord);

        // Revised again, since the guide can have advanced during the write.
        publishRecord(getRevisedRecord());
        await writeCopy(writtenRecord);
        await writeUnsavedRecords();
    }

    /** Publishes at once and writes later, so that storage cannot block it. */
    function publishOptimistically(record) {
        publishRecord(record);
        unsavedRecordIds.add(record.id);
        enqueueTask(writeUnsavedRecords);
    }

    function reviseOptimistically(recordId, changes) {
        publishOptimistically(
            reviseRecord(getRecord(recordId), changes, clock.getTimestamp()),
        );
    }

    return {
        commitChanges,
        enqueueTask,
        getRecord,
        publishOptimistically,
        publishRecord,
        reviseOptimistically,
        unpublishRecord,
        writeUnsavedRecords,
    };
}
