import { createStore } from 'zustand';
import { createStorage } from '../storage/create-storage';
import { addStorageErrors, addStorageTimeouts } from '../storage/storage-calls';
import { createArchiveActions } from './archive-actions';
import { createAtomicRunner } from './atomic-runner';
import { createDrafts } from './drafts';
import { createGuideActions } from './guide-actions';
import { createImportActions } from './import-actions';
import { INITIAL_STATE } from './initial-state';
import { createLaunchActions } from './launch-actions';
import { createPendingWrites } from './pending-writes';
import { createPhotoActions } from './photo-actions';
import { createPreference } from './preference';
import { createPreferenceActions } from './preference-actions';
import { createRecordActions } from './record-actions';
import { maintainRecordIndexes } from './record-indexes';
import { createRecordWriter } from './record-writer';
import { createReportActions } from './report-actions';
import { createRestoreActions } from './restore-actions';
import { createTaskQueue } from './task-queue';

function createDependencies(platformServices, { queue, store }) {
    const untimedServices = addStorageErrors(platformServices);
    const pendingWrites = createPendingWrites({
        queue,
        services: platformServices,
    });
    const services = addStorageTimeouts(untimedServices, {
        onLateWrite: pendingWrites.repeatWrites,
    });
    const storage = createStorage(services);
    const base = { pendingWrites, services, storage, store };

    return {
        ...base,
        drafts: createDrafts(base),
        preferences: {
            profile: createPreference('profile', { ...base, queue }),
            settings: createPreference('settings', { ...base, queue }),
        },
        runAtomically: createAtomicRunner({ queue, services: untimedServices }),
        writer: createRecordWriter(base),
    };
}

/**
 * Makes each action one task, which ends by flushing the pending writes. These
 * actions never receive the queue, so none can deadlock it with a nested task.
 */
function createQueuedActions(dependencies, queue) {
    const actions = {
        ...createPhotoActions(dependencies),
        ...createPreferenceActions(dependencies),
        ...createRecordActions(dependencies),
    };

    async function runAction(action, args) {
        const result = await action(...args);

        await dependencies.pendingWrites.flushWrites();

        return result;
    }

    return Object.fromEntries(
        Object.entries(actions).map(([name, action]) => [
            name,
            (...args) => queue.enqueueTask(() => runAction(action, args)),
        ]),
    );
}

export function createAppStore(services) {
    const store = createStore(() => INITIAL_STATE);
    const queue = createTaskQueue();
    const dependencies = createDependencies(services, { queue, store });
    const { drafts, pendingWrites } = dependencies;
    const reportActions = createReportActions({ ...dependencies, queue });
    const { prepareReport } = reportActions;
    const queuedActions = createQueuedActions(dependencies, queue);

    maintainRecordIndexes(dependencies);
    store.setState({
        actions: {
            ...createGuideActions(dependencies),
            ...queuedActions,
            // Each of these runs as many short tasks.
            ...createArchiveActions({ ...dependencies, prepareReport, queue }),
            ...createImportActions(dependencies, queuedActions),
            ...createLaunchActions({ ...dependencies, queue }),
            ...createRestoreActions({ ...dependencies, queue }),
            ...reportActions,
            discardDraft: drafts.discardDraft,
            saveDraft: drafts.saveDraft,
            /** Resolves once queued and previously failed writes have run. */
            flushWrites: () => queue.enqueueTask(pendingWrites.flushWrites),
        },
    });

    return store;
}
