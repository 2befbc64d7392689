import { listFilePaths } from '../../../test/fakes/disk';
import {
    removeCopy,
    resetKeys,
    rollBackKey,
    truncateKey,
} from '../../../test/fakes/disk-damage';
import { failReads } from '../../../test/fakes/storage-faults';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { createAppStore } from '../create-app-store';

test('a launch removes temporary files, ZIPs and superseded PDFs only', async () => {
    const { actions, addRecord, buildReport, phone } = await launchStore();
    const { id } = await addRecord({ steps: ['damage'] });
    const { pdfPath } = await buildReport(id);

    await actions.updateRecord(id, { notes: 'Wet road' });
    await buildReport(id);

    const archive = await actions.prepareArchive(id, createExportOptions());

    await phone.fileStorage.writeBytes('temporary/partial', [1]);

    const pathsBefore = listFilePaths(phone.disk);

    await launchStore(phone);

    expect(pathsBefore.filter((path) => !phone.disk.entries.has(path))).toEqual(
        [pdfPath, archive.path, 'temporary/partial'],
    );
});

test('each launch excludes the data directory from backups', async () => {
    const { phone } = await launchStore();
    const prepareDataDirectory = jest.spyOn(
        phone.fileStorage,
        'prepareDataDirectory',
    );

    await launchStore(phone);

    expect(prepareDataDirectory).toHaveBeenCalledTimes(1);
});

test('every key is rewritten after AsyncStorage resets itself', async () => {
    const { actions, addRecord, phone } = await launchStore();

    await addRecord({ steps: ['plate'], notes: 'Wet road' });
    actions.startRecord({ isPractice: true });
    await actions.saveProfile({ plate: 'KX-481' });
    await actions.updateSettings({ emergencyNumber: '000' });

    const expectedKeyValues = new Map(phone.disk.keyValues);

    resetKeys(phone.disk);
    await launchStore(phone);

    expect(phone.disk.keyValues).toEqual(expectedKeyValues);
});

test('of two unfinished guides, only the one started last resumes', async () => {
    const { actions, phone } = await launchStore();
    const olderId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();
    phone.clock.advanceSeconds(-3600);

    const newerId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();
    rollBackKey(phone.disk, `record:${olderId}`);
    removeCopy(phone.disk, `record:${olderId}`);

    expect((await launchStore(phone)).getState().records).toMatchObject({
        [olderId]: { status: 'needs_details' },
        [newerId]: { status: 'capturing' },
    });
});

test.each([
    ['truncated', ({ disk }) => truncateKey(disk, 'open-guide')],
    ['unreadable', (phone) => failReads(phone, 'open-guide')],
])('a guide resumes when open-guide is %s', async (_, injectFault) => {
    const { actions, phone } = await launchStore();
    const recordId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();
    injectFault(phone);

    const store = createAppStore(phone);

    await store.getState().actions.loadLaunchState();

    expect(store.getState().records[recordId].status).toBe('capturing');
});

describe('when the records cannot be listed', () => {
    async function launchWithFailedListing() {
        const { addRecord, phone } = await launchStore();
        const record = await addRecord({ isPractice: true });
        const restoreReads = failReads(phone, 'records');

        return { app: await launchStore(phone), record, restoreReads };
    }

    test('loadStatus is failed', async () => {
        const { app } = await launchWithFailedListing();

        expect(app.getState().loadStatus).toBe('failed');
    });

    test('retryFailedReads loads them', async () => {
        const { app, record, restoreReads } = await launchWithFailedListing();

        restoreReads();
        await app.actions.retryFailedReads();

        expect(app.getState()).toMatchObject({
            loadStatus: 'loaded',
            records: { [record.id]: record },
        });
    });
});
