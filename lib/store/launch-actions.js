import { yieldToEventLoop } from '../domain/event-loop';
import { isCapturing, sortNewestFirst } from '../domain/record';

// A tap on the start button is handled between two batches.
const RECORDS_PER_BATCH = 10;

/**
 * A launch has two phases. loadLaunchState precedes the first screen, and its
 * cost does not depend on the record count. loadRemainingState follows it.
 * Neither rejects: a storage failure must not block the start button.
 */
export function createLaunchActions({ services, storage, store, writer }) {
    const { recordRecovery, recordRepository } = storage;

    async function loadPreference(stateKey, repository) {
        try {
            const value = await repository.readValue();

            if (value !== null) {
                store.setState({ [stateKey]: value });
            }
        } catch {
            store.setState({ hasUnreadablePreferences: true });
        }
    }

    /** One guide stays unfinished: the one on screen, or else the newest. */
    function publishRecords(loadedRecords) {
        const shownRecords = store.getState().records;
        const records = { ...loadedRecords, ...shownRecords };
        const unfinishedRecords = sortNewestFirst(
            Object.values(records).filter(isCapturing),
        );
        const openRecord =
            Object.values(shownRecords).find(isCapturing) ??
            unfinishedRecords[0];

        store.setState({ records });

        for (const record of unfinishedRecords) {
            if (record !== openRecord) {
                writer.reviseOptimistically(record.id, { currentStep: null });
            }
        }
    }

    async function listUnloadedRecordIds() {
        const recordIds = await recordRepository.listRecordIds();

        return recordIds.filter((id) => !store.getState().records[id]);
    }

    async function loadRecords(recordIds) {
        const loadedRecords = {};
        let unreadableRecordCount = 0;

        // One task for each record, so that a photo never waits for them all.
        for (const [index, recordId] of recordIds.entries()) {
            if (index > 0 && index % RECORDS_PER_BATCH === 0) {
                await yieldToEventLoop();
            }

            try {
                const record = await writer.enqueueTask(() =>
                    recordRecovery.loadRecord(recordId),
                );

                if (record !== null) {
                    loadedRecords[recordId] = record;
                }
            } catch {
                unreadableRecordCount += 1;
            }
        }

        publishRecords(loadedRecords);
        store.setState({ unreadableRecordCount });
    }

    async function listResumableRecordIds() {
        const openGuide = await recordRepository.readOpenGuide();

        // The key is missing on a new install and after an AsyncStorage reset.
        if (openGuide === null) {
            return listUnloadedRecordIds();
        }

        const { recordId } = openGuide;
        const isResumable =
            recordId !== null &&
            !(await recordRepository.isMarkedDeleted(recordId));

        return isResumable ? [recordId] : [];
    }

    async function loadLaunchState() {
        // loadRemainingState repeats a failed record read and reports it.
        await Promise.allSettled([
            writer.enqueueTask(services.fileStorage.prepareDataDirectory),
            writer.enqueueTask(listResumableRecordIds).then(loadRecords),
            loadPreference('profile', storage.profileRepository),
            loadPreference('settings', storage.settingsRepository),
        ]);
    }

    async function loadRemainingState() {
        try {
            await loadRecords(await writer.enqueueTask(listUnloadedRecordIds));
            store.setState({ loadStatus: 'loaded' });
        } catch {
            store.setState({ loadStatus: 'failed' });
        }

        await writer.enqueueTask(recordRecovery.removeLeftovers);
    }

    return { loadLaunchState, loadRemainingState };
}
