import { getDraftKey } from '../domain/draft';
import { isCapturing, sortNewestFirst } from '../domain/record';

const RECENT_RECORD_COUNT = 3;

// Selectors run on every state change, including each keystroke of a draft.
const sortedRecordsCache = new WeakMap();

/** The real or the practice records, newest first. */
export function selectRecords({ records }, { isPractice }) {
    if (!sortedRecordsCache.has(records)) {
        sortedRecordsCache.set(
            records,
            sortNewestFirst(Object.values(records)),
        );
    }

    return sortedRecordsCache
        .get(records)
        .filter((record) => record.isPractice === isPractice);
}

/** The records that Home lists. */
export function selectRecentRecords(state) {
    const records = selectRecords(state, { isPractice: false });

    return records.slice(0, RECENT_RECORD_COUNT);
}

/** The record whose guide is unfinished, if any. */
export function selectOpenRecord({ records }) {
    return Object.values(records).find(isCapturing);
}

/** The ReadStatus of a draft, which is 'loaded' when it is known to be absent. */
export function selectDraftStatus({ draftListStatus, draftStatuses }, target) {
    return draftStatuses[getDraftKey(target)] ?? draftListStatus;
}

/** Like store.subscribe, but only for changes to the set of known records. */
export function subscribeToRecords(store, listener) {
    store.subscribe((state, previousState) => {
        if (
            state.records !== previousState.records ||
            state.unrecoverableRecords !== previousState.unrecoverableRecords ||
            state.loadStatus !== previousState.loadStatus
        ) {
            listener(state, previousState);
        }
    });
}
