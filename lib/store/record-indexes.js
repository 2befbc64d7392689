import { shallow } from 'zustand/shallow';
import {
    selectOpenRecord,
    selectRecentRecords,
    subscribeToRecords,
} from './selectors';

function areAllRecordsRead({ loadStatus, unrecoverableRecords }) {
    return (
        loadStatus === 'loaded' &&
        !unrecoverableRecords.some(({ reason }) => reason === 'read_failed')
    );
}

// Each selector returns null while its result could be incomplete.

function selectOpenRecordIds(state) {
    const openRecord = selectOpenRecord(state);

    if (openRecord) {
        return [openRecord.id];
    }

    return areAllRecordsRead(state) ? [] : null;
}

function selectRecentRecordIds(state) {
    return state.loadStatus === 'loaded'
        ? selectRecentRecords(state).map(({ id }) => id)
        : null;
}

/** Rewrites each stored index whenever the ids that it should hold change. */
export function maintainRecordIndexes({ pendingWrites, storage, store }) {
    function maintainIndex(index, selectRecordIds) {
        subscribeToRecords(store, (state, previousState) => {
            const recordIds = selectRecordIds(state);

            if (
                recordIds &&
                !shallow(recordIds, selectRecordIds(previousState))
            ) {
                pendingWrites.scheduleWrite(index.key, () =>
                    index.writeRecordIds(recordIds),
                );
            }
        });
    }

    maintainIndex(storage.openGuideIndex, selectOpenRecordIds);
    maintainIndex(storage.recentRecordsIndex, selectRecentRecordIds);
}
