import { awaitBestEffort, reportUnexpectedError } from '../domain/errors';
import { TEMPORARY_DIRECTORY } from '../storage/paths';
import { createRecordLoader } from './record-loader';

/** No action here rejects: a storage failure must not block the start button. */
export function createLaunchActions(dependencies) {
    const { drafts, preferences, queue, services, storage, store } =
        dependencies;
    const { fileStorage } = services;
    const { listRecordIds, purgeDeletedRecords } = storage.recordRepository;
    const { loadRecords } = createRecordLoader(dependencies);

    async function loadOpenRecord() {
        const recordIds = await storage.openGuideIndex.readRecordIds();

        // Without the index, as after an AsyncStorage reset, it can be any.
        await loadRecords(recordIds ?? (await listRecordIds()));
    }

    /** Loads only the records that Home lists. */
    async function loadRecentRecords() {
        const recordIds = await storage.recentRecordsIndex.readRecordIds();

        if (recordIds !== null) {
            await loadRecords(recordIds);
            store.setState({ hasLoadedRecentRecords: true });
        }
    }

    async function loadAllRecords() {
        let loadStatus = 'loaded';

        store.setState({ loadStatus: 'loading' });

        try {
            await loadRecords(await listRecordIds());
        } catch (error) {
            reportUnexpectedError(services, error);
            loadStatus = 'failed';
        }

        store.setState({ hasLoadedRecentRecords: true, loadStatus });
    }

    /** Precedes the first screen, and reads at most one record. */
    function loadLaunchState() {
        // Any later, these removals could delete the files of a running import,
        // restore or export. The first screen does not wait for the caches.
        awaitBestEffort(services, fileStorage.clearCaches());

        return awaitBestEffort(
            services,
            fileStorage.remove(TEMPORARY_DIRECTORY),
            queue.enqueueTask(fileStorage.prepareDataDirectory),
            loadOpenRecord(),
            drafts.loadDrafts(),
            preferences.profile.loadValue(),
            preferences.settings.loadValue(),
            // The call button needs its number even when AsyncStorage is slow.
            preferences.settings.preloadCopy(),
        );
    }

    async function loadRemainingState() {
        await awaitBestEffort(services, queue.enqueueTask(purgeDeletedRecords));
        await loadAllRecords();
    }

    async function retryFailedReads() {
        const state = store.getState();

        await Promise.all([
            state.profileStatus === 'read_failed' &&
                preferences.profile.loadValue(),
            state.settingsStatus === 'read_failed' &&
                preferences.settings.loadValue(),
            drafts.retryFailedReads(),
            state.loadStatus === 'failed' && loadAllRecords(),
            ...state.unrecoverableRecords
                .filter(({ reason }) => reason === 'read_failed')
                .map(({ id }) => loadRecords([id])),
        ]);
    }

    return {
        loadLaunchState,
        loadRecentRecords,
        loadRemainingState,
        retryFailedReads,
    };
}
