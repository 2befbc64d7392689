import { awaitBestEffort } from '../domain/errors';
import { NO_PDF, reviseRecord } from '../domain/record';
import { isTextRemoved } from '../domain/record-changes';
import { setEntry } from './set-entry';

/** Keeps the stored records equal to the published ones. */
export function createRecordWriter({
    pendingWrites,
    services,
    storage,
    store,
}) {
    const { clock } = services;
    const { recordRepository } = storage;
    const { getReplicatedValue } = recordRepository;

    function findRecord(recordId) {
        return store.getState().records[recordId];
    }

    function getRecord(recordId) {
        const record = findRecord(recordId);

        if (!record) {
            throw new Error(`Unknown recordId ${recordId}`);
        }

        return record;
    }

    function setSaveError(recordId, error) {
        setEntry(store, 'recordSaveErrors', recordId, error);
    }

    async function saveKey(record) {
        try {
            await getReplicatedValue(record.id).writeKey(record);
            setSaveError(record.id, undefined);
        } catch (error) {
            setSaveError(record.id, error);
            throw error;
        }
    }

    // The removals below undo a late write to a deleted record.

    function scheduleKeyWrite(recordId) {
        pendingWrites.scheduleWrite(`record key ${recordId}`, () => {
            const record = findRecord(recordId);

            return record
                ? saveKey(record)
                : recordRepository.removeKeys(recordId);
        });
    }

    function scheduleCopyWrite(recordId) {
        pendingWrites.scheduleWrite(`record copy ${recordId}`, () => {
            const record = findRecord(recordId);

            return record
                ? getReplicatedValue(recordId).writeCopy(record)
                : recordRepository.removeDirectory(recordId);
        });
    }

    /** Publishes at once and writes later, so that storage cannot block it. */
    function publishOptimistically(record) {
        setEntry(store, 'records', record.id, record);
        scheduleKeyWrite(record.id);
        scheduleCopyWrite(record.id);
    }

    function reviseOptimistically(recordId, changes) {
        publishOptimistically(
            reviseRecord(getRecord(recordId), changes, clock.getTimestamp()),
        );
    }

    function unpublishRecord(recordId) {
        setSaveError(recordId, undefined);
        setEntry(store, 'records', recordId, undefined);
    }

    async function writeUnpublishedKey(record) {
        try {
            await getReplicatedValue(record.id).writeKey(record);
        } catch (error) {
            // The write can still take effect: late, or from the cache on iOS.
            scheduleKeyWrite(record.id);
            throw error;
        }
    }

    /** Removes every PDF and ZIP that the record does not refer to. */
    async function removeObsoleteExports(recordId) {
        const names = await recordRepository.listFileNames(recordId);

        await recordRepository.removeObsoleteExports(
            getRecord(recordId),
            names,
        );
    }

    /** Writes first and publishes second, so that a failure changes nothing. */
    async function commitChanges(recordId, changedFields) {
        const record = getRecord(recordId);
        const hasRemovedText = isTextRemoved(record, changedFields);
        const changes = { ...changedFields, ...(hasRemovedText && NO_PDF) };
        const revisedRecord = reviseRecord(
            record,
            changes,
            clock.getTimestamp(),
        );

        await writeUnpublishedKey(revisedRecord);

        if (getRecord(recordId) === record) {
            setEntry(store, 'records', recordId, revisedRecord);
            scheduleCopyWrite(recordId);
        } else {
            // The guide, which never waits, advanced during the write.
            reviseOptimistically(recordId, changes);
        }

        if (hasRemovedText) {
            await awaitBestEffort(services, removeObsoleteExports(recordId));
        }
    }

    /** Creates no revision, since one would make this PDF stale. */
    async function commitPdfFields(recordId, pdfFields) {
        await writeUnpublishedKey({ ...getRecord(recordId), ...pdfFields });
        publishOptimistically({ ...getRecord(recordId), ...pdfFields });
    }

    return {
        commitChanges,
        commitPdfFields,
        findRecord,
        getRecord,
        publishOptimistically,
        removeObsoleteExports,
        reviseOptimistically,
        unpublishRecord,
    };
}
