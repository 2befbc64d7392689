import isEqual from 'fast-deep-equal';
import { createDraft, getDraftKey, isDraftObsolete } from '../domain/draft';
import { pruneVehicleChanges } from '../domain/draft-vehicles';
import { reportUnexpectedError } from '../domain/errors';
import { subscribeToRecords } from './selectors';
import { setEntry } from './set-entry';

/** Keeps state.drafts and the stored drafts equal, and removes obsolete ones. */
export function createDrafts({ pendingWrites, services, storage, store }) {
    const { draftRepository } = storage;
    // A slow read must not replace what the user has typed or discarded since.
    const changedKeys = new Set();

    function setStatus(draftKey, status) {
        const isImplied = status === store.getState().draftListStatus;

        setEntry(
            store,
            'draftStatuses',
            draftKey,
            isImplied ? undefined : status,
        );
    }

    /** A draft that is discarded, even during its write, has no error. */
    function setSaveError(draftKey, error) {
        const draft = store.getState().drafts[draftKey];

        setEntry(store, 'draftSaveErrors', draftKey, draft && error);
    }

    async function writeDraft(draftKey) {
        const draft = store.getState().drafts[draftKey];

        try {
            await (draft
                ? draftRepository.writeDraft(draftKey, draft)
                : draftRepository.removeDraft(draftKey));
            setSaveError(draftKey, undefined);
        } catch (error) {
            setSaveError(draftKey, error);
            throw error;
        }
    }

    function setDraft(draftKey, draft) {
        changedKeys.add(draftKey);
        setEntry(store, 'drafts', draftKey, draft);
        setStatus(draftKey, 'loaded');
        pendingWrites.scheduleWrite(`draft ${draftKey}`, () =>
            writeDraft(draftKey),
        );
    }

    function saveDraft(target, values) {
        const record = store.getState().records[target.recordId];

        if (target.recordId === null || record) {
            setDraft(getDraftKey(target), createDraft(target, values, record));
        }
    }

    function discardDraft(target) {
        setDraft(getDraftKey(target), undefined);
        setSaveError(getDraftKey(target), undefined);
    }

    function isObsolete(draft, previousRecords) {
        const { loadStatus, records, unrecoverableRecords } = store.getState();
        const { recordId } = draft.target;

        if (
            recordId === null ||
            unrecoverableRecords.some(({ id }) => id === recordId)
        ) {
            return false;
        }

        if (recordId in records) {
            return isDraftObsolete(draft, records[recordId]);
        }

        return recordId in previousRecords || loadStatus === 'loaded';
    }

    /** Removes a draft's changes that refer to a deleted vehicle. */
    function pruneDraft({ target, values }) {
        const record = store.getState().records[target.recordId];

        if (!record || !values.changes) {
            return;
        }

        const changes = pruneVehicleChanges(values.changes, record);

        if (changes.length === 0) {
            discardDraft(target);
        } else if (!isEqual(changes, values.changes)) {
            saveDraft(target, { ...values, changes });
        }
    }

    function discardObsoleteDrafts(previousRecords = {}) {
        Object.values(store.getState().drafts)
            .filter((draft) => isObsolete(draft, previousRecords))
            .forEach(({ target }) => discardDraft(target));
        Object.values(store.getState().drafts).forEach(pruneDraft);
    }

    function publishResult({ draftKey, status, value }) {
        if (status === 'damaged') {
            // It could never be shown or discarded, and would keep its text.
            setDraft(draftKey, undefined);
        } else {
            setEntry(store, 'drafts', draftKey, value ?? undefined);
            setStatus(draftKey, status);
        }
    }

    function publishResults(results) {
        results
            .filter(({ draftKey }) => !changedKeys.has(draftKey))
            .forEach(publishResult);
        discardObsoleteDrafts();
    }

    /** Never rejects. */
    async function loadDrafts() {
        try {
            const results = await draftRepository.readDrafts(
                await draftRepository.listDraftKeys(),
            );

            store.setState({ draftListStatus: 'loaded' });
            publishResults(results);
        } catch (error) {
            reportUnexpectedError(services, error);
            store.setState({ draftListStatus: 'read_failed' });
        }
    }

    async function retryFailedReads() {
        const { draftListStatus, draftStatuses } = store.getState();
        const failedKeys = Object.keys(draftStatuses).filter(
            (draftKey) => draftStatuses[draftKey] === 'read_failed',
        );

        if (draftListStatus === 'read_failed') {
            await loadDrafts();
        } else {
            publishResults(await draftRepository.readDrafts(failedKeys));
        }
    }

    subscribeToRecords(store, (_, previousState) =>
        discardObsoleteDrafts(previousState.records),
    );

    return { discardDraft, loadDrafts, retryFailedReads, saveDraft };
}
