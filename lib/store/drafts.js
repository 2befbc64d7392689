import isEqual from 'fast-deep-equal';
import { createDraft, getDraftKey, isDraftObsolete } from '../domain/draft';
import { pruneVehicleChanges } from '../domain/draft-vehicles';
import { reportUnexpectedError } from '../domain/errors';
import { subscribeToRecords } from './selectors';
import { setEntry } from './set-entry';

/** Keeps state.drafts and the stored drafts equal, and removes obsolete ones. */
export function createDrafts({ pendingWrites, services, storage, store }) {
    const { draftRepository } = storage;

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
        setEntry(store, 'drafts', draftKey, draft);
        setEntry(store, 'draftStatuses', draftKey, 'loaded');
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
        // A slow read must not replace what was typed or discarded since.
        if (store.getState().draftStatuses[draftKey] === 'loaded') {
            return;
        }

        if (status === 'damaged') {
            // It could never be shown or discarded, and would keep its text.
            setDraft(draftKey, undefined);
        } else {
            setEntry(store, 'drafts', draftKey, value ?? undefined);
            setEntry(store, 'draftStatuses', draftKey, status);
        }
    }

    async function readDrafts(draftKeys) {
        const results = await Promise.all(
            draftKeys.map(draftRepository.readDraft),
        );

        results.forEach(publishResult);
        discardObsoleteDrafts();
    }

    /** Never rejects. */
    async function loadDrafts() {
        try {
            await readDrafts(await draftRepository.listDraftKeys());
            store.setState({ draftListStatus: 'loaded' });
        } catch (error) {
            reportUnexpectedError(services, error);
            store.setState({ draftListStatus: 'read_failed' });
        }
    }

    function retryFailedReads() {
        const { draftListStatus, draftStatuses } = store.getState();
        const failedKeys = Object.keys(draftStatuses).filter(
            (draftKey) => draftStatuses[draftKey] === 'read_failed',
        );

        return draftListStatus === 'read_failed'
            ? loadDrafts()
            : readDrafts(failedKeys);
    }

    subscribeToRecords(store, (_, previousState) =>
        discardObsoleteDrafts(previousState.records),
    );

    return { discardDraft, loadDrafts, retryFailedReads, saveDraft };
}
