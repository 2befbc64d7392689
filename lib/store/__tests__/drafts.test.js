import { deferNextCall } from '../../../test/deferred-call';
import { searchDisk } from '../../../test/fakes/disk';
import { truncateKey } from '../../../test/fakes/disk-damage';
import { failReads } from '../../../test/fakes/storage-faults';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { getDraftKey } from '../../domain/draft';
import { StorageWriteError } from '../../domain/errors';
import { createAppStore } from '../create-app-store';

const TEXT = 'Unsaved statement';
const PROFILE_TARGET = { editorName: 'Profile', recordId: null, itemId: null };

function listDraftValues({ getState }) {
    return Object.values(getState().drafts).map(({ values }) => values);
}

/** `selectItem(record)` gives the draft's item; by default it is a new one. */
async function launchWithDraft(selectItem) {
    const app = await launchStore();
    const { id: recordId } = await app.addRecord({ steps: ['damage'] });

    await app.addListItem('witnesses', recordId, { name: 'Priya Nair' });

    const item = selectItem?.(app.getRecord(recordId)) ?? {
        recordId,
        id: app.phone.crypto.createId(),
    };
    const target = { editorName: 'Editor', recordId, itemId: item.id };

    app.actions.saveDraft(target, TEXT);
    await app.actions.flushWrites();

    return { ...app, item, recordId, target };
}

test('a draft is restored after a relaunch', async () => {
    const { relaunch, target } = await launchWithDraft();

    const { drafts } = (await relaunch()).getState();

    expect(drafts[getDraftKey(target)]).toMatchObject({ target, values: TEXT });
});

test('a draft is stored apart from its record and the exports', async () => {
    const { actions, buildReport, phone, recordId, target } =
        await launchWithDraft();

    await buildReport(recordId);
    await actions.prepareArchive(recordId, createExportOptions());

    expect(searchDisk(phone.disk, TEXT)).toEqual([
        `draft:${getDraftKey(target)}`,
    ]);
});

test('consecutive changes are coalesced into one write', async () => {
    const { actions, phone } = await launchStore();
    const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');

    ['S', 'Sa', 'Sam'].forEach((text) =>
        actions.saveDraft(PROFILE_TARGET, text),
    );
    await actions.flushWrites();

    expect(setItem.mock.calls).toEqual([
        ['draft:Profile', expect.stringContaining('Sam')],
    ]);
});

describe('a draft typed on a full disk', () => {
    async function saveDraftOnFullDisk() {
        const app = await launchStore();

        app.phone.disk.isFull = true;
        app.actions.saveDraft(PROFILE_TARGET, TEXT);
        await app.actions.flushWrites();

        return app;
    }

    test('has a save error', async () => {
        const { getState } = await saveDraftOnFullDisk();

        expect(getState().draftSaveErrors).toEqual({
            Profile: expect.any(StorageWriteError),
        });
    });

    test('is written once there is space', async () => {
        const app = await saveDraftOnFullDisk();

        app.phone.disk.isFull = false;
        await app.actions.flushWrites();

        expect(app.getState().draftSaveErrors).toEqual({});
        expect(listDraftValues(await app.relaunch())).toEqual([TEXT]);
    });
});

test.each([
    [
        'it is discarded',
        undefined,
        ({ actions, target }) => actions.discardDraft(target),
    ],
    [
        'its record is deleted',
        undefined,
        ({ actions, recordId }) => actions.deleteRecord(recordId),
    ],
    [
        'its photo is deleted',
        ({ photos }) => photos[0],
        ({ actions, item }) => actions.deletePhoto(item),
    ],
    [
        'its item is deleted',
        ({ witnesses }) => witnesses[0],
        ({ actions, item }) => actions.deleteListItem('witnesses', item),
    ],
    [
        'its new item is saved',
        undefined,
        ({ actions, item }) =>
            actions.saveListItem('witnesses', item, { name: 'Sam' }),
    ],
])('a draft is removed when %s', async (_, selectItem, runAction) => {
    const app = await launchWithDraft(selectItem);

    await runAction(app);
    await app.actions.flushWrites();

    expect(listDraftValues(app)).toEqual([]);
    expect(searchDisk(app.phone.disk, TEXT)).toEqual([]);
});

test.each([
    ['deleted item', ({ witnesses }) => witnesses[0], { name: '' }],
    ['saved new item', undefined, { name: 'Sam' }],
])(
    'a launch removes the remaining draft of a %s',
    async (_, selectItem, fields) => {
        const { actions, item, phone, relaunch } =
            await launchWithDraft(selectItem);
        const removeItem = jest
            .spyOn(phone.keyValueStorage, 'removeItem')
            .mockRejectedValue(new Error('The process was terminated'));

        await actions.saveListItem('witnesses', item, fields);
        removeItem.mockRestore();

        expect(listDraftValues(await relaunch())).toEqual([]);
        expect(searchDisk(phone.disk, TEXT)).toEqual([]);
    },
);

test('a draft is kept while its record cannot be read', async () => {
    const { phone, recordId, relaunch } = await launchWithDraft();

    failReads(phone, `record:${recordId}`);

    expect(listDraftValues(await relaunch())).toEqual([TEXT]);
});

test('retryFailedReads loads a draft whose read failed', async () => {
    const { phone, relaunch, target } = await launchWithDraft();
    const restoreReads = failReads(phone, `draft:${getDraftKey(target)}`);
    const app = await relaunch();

    restoreReads();
    await app.actions.retryFailedReads();

    expect(listDraftValues(app)).toEqual([TEXT]);
});

test('a damaged draft is removed', async () => {
    const { phone, relaunch, target } = await launchWithDraft();

    truncateKey(phone.disk, `draft:${getDraftKey(target)}`);
    await relaunch();

    expect(searchDisk(phone.disk, TEXT)).toEqual([]);
});

test('a slow read does not replace a newer draft', async () => {
    const { actions, phone } = await launchStore();

    actions.saveDraft(PROFILE_TARGET, 'Older');
    await actions.flushWrites();
    phone.disk.isFull = true;

    const store = createAppStore(phone);
    const resumeRead = deferNextCall(phone.keyValueStorage, 'getAllKeys');
    const launch = store.getState().actions.loadLaunchState();

    store.getState().actions.saveDraft(PROFILE_TARGET, 'Newer');
    resumeRead();
    await launch;

    expect(listDraftValues(store)).toEqual(['Newer']);
});
