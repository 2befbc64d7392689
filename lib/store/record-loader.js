import pLimit from 'p-limit';
import { yieldToEventLoop } from '../domain/event-loop';
import { isCapturing, sortNewestFirst } from '../domain/record';
import { selectOpenRecord } from './selectors';

// Renders and taps are handled between two batches.
const RECORDS_PER_BATCH = 5;

export function createRecordLoader({ queue, storage, store, writer }) {
    const { recordRecovery } = storage;

    // Overlapping loads could publish a record again after its deletion.
    const runExclusively = pLimit(1);

    /** One guide stays unfinished: `openRecord`, or else the newest. */
    function finishOtherGuides(openRecord) {
        const records = sortNewestFirst(
            Object.values(store.getState().records).filter(isCapturing),
        );

        for (const record of records) {
            if (record !== (openRecord ?? records[0])) {
                writer.reviseOptimistically(record.id, { currentStep: null });
            }
        }
    }

    function publishResults(resultsById) {
        const state = store.getState();
        const records = { ...state.records };
        const unrecoverableRecords = state.unrecoverableRecords.filter(
            ({ id }) => !resultsById.has(id),
        );

        for (const [id, { record, status }] of resultsById) {
            if (record !== null) {
                records[id] ??= record;
            } else if (status !== 'loaded' && !records[id]) {
                unrecoverableRecords.push({ id, reason: status });
            }
        }

        store.setState({ records, unrecoverableRecords });
        finishOtherGuides(selectOpenRecord(state));
    }

    function isUnrecoverable(recordId) {
        return store
            .getState()
            .unrecoverableRecords.some(({ id }) => id === recordId);
    }

    /** One task for each batch, so that a photo never waits for every record. */
    function readBatch(recordIds) {
        return queue.enqueueBackgroundTask(() =>
            Promise.all(recordIds.map((id) => recordRecovery.loadRecord(id))),
        );
    }

    async function readAndPublishRecords(recordIds) {
        const unloadedIds = recordIds.filter((id) => !writer.findRecord(id));
        const retriedIds = unloadedIds.filter(isUnrecoverable);
        const resultsById = new Map();

        for (
            let start = 0;
            start < unloadedIds.length;
            start += RECORDS_PER_BATCH
        ) {
            if (start > 0) {
                await yieldToEventLoop();
            }

            const batchIds = unloadedIds.slice(
                start,
                start + RECORDS_PER_BATCH,
            );
            const results = await readBatch(batchIds);

            batchIds.forEach((id, index) =>
                resultsById.set(id, results[index]),
            );
        }

        // The user can have deleted an unrecoverable record since its read.
        retriedIds
            .filter((id) => !isUnrecoverable(id))
            .forEach((id) => resultsById.delete(id));
        publishResults(resultsById);
    }

    /** Skips the records that are published already. Never rejects. */
    function loadRecords(recordIds) {
        return runExclusively(() => readAndPublishRecords(recordIds));
    }

    return { loadRecords };
}
