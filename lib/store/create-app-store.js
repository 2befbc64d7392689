import { createStore } from 'zustand';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createStorage } from '../storage/create-storage';
import { createArchiveActions } from './archive-actions';
import { createGuideActions } from './guide-actions';
import { createLaunchActions } from './launch-actions';
import { createPhotoActions } from './photo-actions';
import { createPreferenceActions } from './preference-actions';
import { createRecordActions } from './record-actions';
import { createRecordWriter } from './record-writer';
import { createReportActions } from './report-actions';

const INITIAL_STATE = {
    /** @type {'loading' | 'loaded' | 'failed'} */
    loadStatus: 'loading',
    /** Records by id. */
    records: {},
    unreadableRecordCount: 0,
    hasUnsavedProgress: false,
    profile: null,
    settings: DEFAULT_SETTINGS,
    hasUnreadablePreferences: false,
};

export function createAppStore(services) {
    const store = createStore(() => INITIAL_STATE);
    const storage = createStorage(services);
    const writer = createRecordWriter({ services, storage, store });
    const dependencies = { services, storage, store, writer };

    store.setState({
        actions: {
            ...createLaunchActions(dependencies),
            ...createGuideActions(dependencies),
            ...createPhotoActions(dependencies),
            ...createRecordActions(dependencies),
            ...createReportActions(dependencies),
            ...createArchiveActions(dependencies),
            ...createPreferenceActions(dependencies),
            /** Resolves once queued and previously failed writes have run. */
            flushWrites: () => writer.enqueueTask(writer.writeUnsavedRecords),
        },
    });

    return store;
}
