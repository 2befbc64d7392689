import { listFilePaths } from '../../../test/fakes/disk';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { UnreadableValueError } from '../../domain/errors';
import { EMPTY_PROFILE } from '../../domain/profile';

function findCopyPath(disk) {
    return listFilePaths(disk).find((path) => /record-\d+\.json$/.test(path));
}

describe('after AsyncStorage resets itself', () => {
    function relaunchAfterReset({ phone }) {
        phone.disk.keyValues.clear();

        return launchStore(phone);
    }

    test('a record comes back from its directory', async () => {
        const app = await launchStore();
        const record = await app.addRecord({
            steps: ['plate'],
            notes: 'Wet road',
        });

        expect((await relaunchAfterReset(app)).getRecord(record.id)).toEqual(
            record,
        );
    });

    test('a photo newer than the copy of its record comes back too', async () => {
        const app = await launchStore();
        const { entries } = app.phone.disk;
        const { id } = await app.addRecord({ steps: ['plate'] });
        const staleCopy = entries.get(findCopyPath(app.phone.disk));

        await app.takePhoto(id);
        entries.set(findCopyPath(app.phone.disk), staleCopy);

        expect((await relaunchAfterReset(app)).getRecord(id).photos).toEqual(
            app.getRecord(id).photos,
        );
    });

    test('a record with no copy is rebuilt around its photos', async () => {
        const app = await launchStore();
        const { id, accidentAt, photos } = await app.addRecord({
            steps: ['plate', 'damage'],
        });

        app.phone.disk.entries.delete(findCopyPath(app.phone.disk));

        expect((await relaunchAfterReset(app)).getRecord(id)).toMatchObject({
            accidentAt,
            photos,
        });
    });

    test('the profile and the settings come back', async () => {
        const app = await launchStore();

        await app.actions.saveProfile({ ...EMPTY_PROFILE, plate: 'KX-481' });
        await app.actions.updateSettings({ emergencyNumber: '000' });

        expect((await relaunchAfterReset(app)).getState()).toMatchObject({
            profile: { plate: 'KX-481' },
            settings: { emergencyNumber: '000' },
        });
    });
});

describe.each([
    ['malformed', (json) => json.slice(0, 20)],
    [
        'of a newer schemaVersion',
        (json) => json.replace('"schemaVersion":1', '"schemaVersion":2'),
    ],
])('a stored value that is %s', (_, changeJson) => {
    async function createPhoneWithUnreadableRecord() {
        const { addRecord, phone } = await launchStore();
        const key = `record:${(await addRecord({ steps: ['plate'] })).id}`;
        const readableRecord = await addRecord();

        phone.disk.keyValues.set(
            key,
            changeJson(phone.disk.keyValues.get(key)),
        );

        return { phone, readableRecord };
    }

    test('does not hide the other records', async () => {
        const { phone, readableRecord } =
            await createPhoneWithUnreadableRecord();

        const { records, unreadableRecordCount } = (
            await launchStore(phone)
        ).getState();

        expect(Object.values(records)).toEqual([readableRecord]);
        expect(unreadableRecordCount).toBe(1);
    });

    test('is kept with all its files', async () => {
        const { phone } = await createPhoneWithUnreadableRecord();
        const expectedPaths = listFilePaths(phone.disk);
        const expectedValues = [...phone.disk.keyValues];

        await launchStore(phone);

        expect(listFilePaths(phone.disk)).toEqual(expectedPaths);
        expect([...phone.disk.keyValues]).toEqual(expectedValues);
    });

    test('is not overwritten by saving a profile', async () => {
        const { actions, phone } = await launchStore();

        await actions.saveProfile(EMPTY_PROFILE);
        phone.disk.keyValues.set(
            'profile',
            changeJson(phone.disk.keyValues.get('profile')),
        );

        const app = await launchStore(phone);

        await expect(app.actions.saveProfile(EMPTY_PROFILE)).rejects.toThrow(
            UnreadableValueError,
        );
    });
});

test('a launch removes temporary files, ZIPs and superseded PDFs only', async () => {
    const { actions, addRecord, buildReport, phone } = await launchStore();
    const { id } = await addRecord({ steps: ['damage'] });
    const { pdfPath } = await buildReport(id);
    const archive = await actions.prepareArchive(id, createExportOptions());

    await actions.updateRecord(id, { notes: 'Wet road' });
    await buildReport(id);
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

test('of two unfinished guides, only the one started last resumes', async () => {
    const { actions, phone } = await launchStore();
    const olderId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();

    const unfinishedJson = phone.disk.keyValues.get(`record:${olderId}`);

    phone.clock.advanceSeconds(-3600);

    const newerId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();
    phone.disk.keyValues.set(`record:${olderId}`, unfinishedJson);

    expect((await launchStore(phone)).getState().records).toMatchObject({
        [olderId]: { status: 'needs_details' },
        [newerId]: { status: 'capturing' },
    });
});
