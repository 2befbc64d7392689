import { deferNextCall } from '../../../test/deferred-call';
import { readDiskContents, searchDisk } from '../../../test/fakes/disk';
import {
    findCopyPath,
    raiseKeyVersion,
    removeCopy,
    resetKeys,
    rollBackKey,
    truncateCopy,
    truncateKey,
} from '../../../test/fakes/disk-damage';
import { failReads } from '../../../test/fakes/storage-faults';
import { launchStore } from '../../../test/launch-store';
import { yieldToEventLoop } from '../../domain/event-loop';

/** The record's last write adds its witness. */
async function createPhoneWithRecord({ steps = ['plate', 'damage'] } = {}) {
    const { addListItem, addRecord, getRecord, phone } = await launchStore();
    const { id } = await addRecord({ steps, notes: 'Wet road' });

    await addListItem('witnesses', id, { name: 'Priya Nair' });

    return {
        disk: phone.disk,
        key: `record:${id}`,
        phone,
        record: getRecord(id),
    };
}

async function loadRecord(phone, { id }) {
    return (await launchStore(phone)).getRecord(id);
}

describe.each([
    ['its key is missing', resetKeys],
    ['its key is truncated', truncateKey],
    ['its key is rolled back', rollBackKey],
    ['its copy is missing', removeCopy],
    ['its copy has zero bytes', truncateCopy],
])('when %s, a record', (_, applyDamage) => {
    test('opens whole on a full disk', async () => {
        const { disk, key, phone, record } = await createPhoneWithRecord();

        applyDamage(disk, key);
        disk.isFull = true;

        expect(await loadRecord(phone, record)).toEqual(record);
    });

    test('has its key and its copy repaired', async () => {
        const { disk, key, phone } = await createPhoneWithRecord();
        const expectedContents = readDiskContents(disk);

        applyDamage(disk, key);
        await launchStore(phone);

        expect(readDiskContents(disk)).toMatchObject(expectedContents);
    });
});

test.each([
    ['key', truncateKey, (_, key) => key],
    ['copy', (disk, key) => truncateCopy(disk, key, 50), findCopyPath],
])(
    'the text of a damaged %s is moved to a damaged-* file',
    async (_, applyDamage, getName) => {
        const { disk, key, phone, record } = await createPhoneWithRecord();

        applyDamage(disk, key);

        const damagedText = readDiskContents(disk)[getName(disk, key)];

        await launchStore(phone);

        const [path] = searchDisk(disk, `records/${record.id}/damaged-`);

        expect(readDiskContents(disk)[path]).toBe(damagedText);
    },
);

test('a photo that is newer than the key and the copy is listed', async () => {
    const app = await launchStore();
    const { id } = await app.addRecord({ steps: ['plate'] });

    await app.takePhoto(id);
    rollBackKey(app.phone.disk, `record:${id}`);
    removeCopy(app.phone.disk, `record:${id}`);

    expect((await app.relaunch()).getRecord(id).photos).toEqual(
        app.getRecord(id).photos,
    );
});

test('a record opens when only its up-to-date copy cannot be read', async () => {
    const { disk, key, phone, record } = await createPhoneWithRecord();

    failReads(phone, findCopyPath(disk, key));

    expect(await loadRecord(phone, record)).toEqual(record);
});

test('a newer copy that cannot be read is not replaced by an older key', async () => {
    const { disk, key, phone, record } = await createPhoneWithRecord();
    const restoreReads = failReads(phone, findCopyPath(disk, key));

    rollBackKey(disk, key);
    await launchStore(phone);
    restoreReads();

    expect(await loadRecord(phone, record)).toEqual(record);
});

test('retryFailedReads opens a record whose read failed', async () => {
    const { key, phone, record } = await createPhoneWithRecord();
    const restoreReads = failReads(phone, key);
    const { actions, getState } = await launchStore(phone);

    restoreReads();
    await actions.retryFailedReads();

    expect(getState()).toMatchObject({
        records: { [record.id]: record },
        unrecoverableRecords: [],
    });
});

test('a damaged record that is deleted during a reload is not listed again', async () => {
    const { disk, key, phone, record } = await createPhoneWithRecord({
        steps: [],
    });
    const { addRecord } = await launchStore(phone);

    // A second batch, so that the deletion runs before the results are published.
    for (let index = 0; index < 5; index++) {
        await addRecord({ isPractice: true });
    }

    truncateKey(disk, key);
    truncateCopy(disk, key);
    const restoreReads = failReads(phone, 'records');
    const { actions, getState } = await launchStore(phone);
    restoreReads();
    const resumeRead = deferNextCall(phone.keyValueStorage, 'getItem');

    const reload = actions.retryFailedReads();
    await yieldToEventLoop();
    actions.deleteRecord(record.id);
    resumeRead();
    await reload;

    expect(getState().unrecoverableRecords).toEqual([]);
});

describe.each([
    ['newer_version', ({ disk }, key) => raiseKeyVersion(disk, key)],
    ['read_failed', failReads],
    [
        'damaged',
        ({ disk }, key) => {
            truncateKey(disk, key);
            truncateCopy(disk, key);
        },
    ],
])('a record that is unrecoverable as %s', (reason, injectFault) => {
    async function createPhoneWithFault() {
        const { key, phone, record } = await createPhoneWithRecord({
            steps: [],
        });

        injectFault(phone, key);

        return { id: record.id, phone };
    }

    test('is listed with its reason', async () => {
        const { id, phone } = await createPhoneWithFault();

        const { getState } = await launchStore(phone);

        expect(getState().unrecoverableRecords).toEqual([{ id, reason }]);
    });

    test('is left untouched', async () => {
        const { phone } = await createPhoneWithFault();
        const { 'recent-records': index, ...expectedContents } =
            readDiskContents(phone.disk);

        await launchStore(phone);

        expect(readDiskContents(phone.disk)).toMatchObject(expectedContents);
    });

    test('can be deleted', async () => {
        const { id, phone } = await createPhoneWithFault();
        const { actions, getState } = await launchStore(phone);

        await actions.deleteRecord(id);

        expect(getState().unrecoverableRecords).toEqual([]);
        expect(searchDisk(phone.disk, id)).toEqual([]);
    });
});
