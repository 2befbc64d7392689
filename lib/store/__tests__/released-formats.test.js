// A fixture is data as released. Never regenerate one: add a migration.
import { readDiskContents, searchDisk } from '../../../test/fakes/disk';
import { removeCopy, resetKeys } from '../../../test/fakes/disk-damage';
import { createFakePhone } from '../../../test/fakes/phone';
import { injectStorageFault } from '../../../test/fakes/storage-faults';
import { createFixturePhone } from '../../../test/fixtures/fixture-phone';
import version1 from '../../../test/fixtures/schema-version-1.json';
import version2 from '../../../test/fixtures/schema-version-2.json';
import { launchStore } from '../../../test/launch-store';
import { NO_PDF } from '../../domain/record';
import { SCHEMA_VERSION } from '../../storage/formats';
import { createAppStore } from '../create-app-store';

const FIXTURES = [
    [1, version1],
    [2, version2],
];

function omitFields(value, names) {
    return Object.fromEntries(
        Object.entries(value).filter(([name]) => !names.includes(name)),
    );
}

/** Later formats add fields, so compare it with toMatchObject. */
function getExpectedState({ keyValues }, omittedRecordFields = []) {
    const records = Object.entries(keyValues)
        .filter(([key]) => key.startsWith('record:'))
        .map(([, value]) => [
            value.id,
            omitFields(value, ['schemaVersion', ...omittedRecordFields]),
        ]);
    const drafts = Object.entries(keyValues)
        .filter(([key]) => key.startsWith('draft:'))
        .map(([key, value]) => [
            key.replace('draft:', ''),
            omitFields(value, ['schemaVersion']),
        ]);

    return {
        drafts: Object.fromEntries(drafts),
        records: Object.fromEntries(records),
        profile: omitFields(keyValues.profile, ['schemaVersion', 'revision']),
        settings: omitFields(keyValues.settings, ['schemaVersion', 'revision']),
        unrecoverableRecords: [],
    };
}

describe.each(FIXTURES)('data of format %d', (_, fixture) => {
    const expectedState = getExpectedState(fixture);
    const records = Object.values(expectedState.records);
    const completeRecord = records.find(({ status }) => status === 'complete');
    const openRecord = records.find(({ status }) => status === 'capturing');

    test('opens whole', async () => {
        const app = await launchStore(await createFixturePhone(fixture));

        expect(app.getState()).toMatchObject(expectedState);
    });

    test('has every key in the current format after one launch', async () => {
        const { phone } = await launchStore(await createFixturePhone(fixture));

        const versions = [...phone.disk.keyValues.values()].map(
            (json) => JSON.parse(json).schemaVersion,
        );

        expect(new Set(versions)).toEqual(new Set([SCHEMA_VERSION]));
    });

    test('opens whole on a full disk', async () => {
        const phone = await createFixturePhone(fixture);

        phone.disk.isFull = true;

        expect((await launchStore(phone)).getState()).toMatchObject(
            expectedState,
        );
    });

    test.each(['terminationDuringCall', 'terminationAfterCall'])(
        'opens whole after a %s at any write of the first launch',
        async (type) => {
            let hasFaultOccurred = true;

            for (let callIndex = 0; hasFaultOccurred; callIndex++) {
                const phone = await createFixturePhone(fixture);
                const outcome = injectStorageFault(phone, { type, callIndex });

                await launchStore(phone);
                hasFaultOccurred = outcome.hasOccurred;

                const app = await launchStore(createFakePhone(phone.disk));

                expect(app.getState()).toMatchObject(expectedState);
            }
        },
    );

    test('loads only its open record before the first screen', async () => {
        const store = createAppStore(await createFixturePhone(fixture));

        await store.getState().actions.loadLaunchState();

        expect(Object.keys(store.getState().records)).toEqual([openRecord.id]);
    });

    test('is restored from its copies, except for PDFs and drafts', async () => {
        const phone = await createFixturePhone(fixture);

        resetKeys(phone.disk);

        expect((await launchStore(phone)).getState()).toMatchObject({
            ...getExpectedState(fixture, Object.keys(NO_PDF)),
            drafts: {},
        });
    });

    test('has its photos restored from their sidecars', async () => {
        const phone = await createFixturePhone(fixture);
        const { id, photos } = completeRecord;

        resetKeys(phone.disk);
        removeCopy(phone.disk, `record:${id}`);

        expect((await launchStore(phone)).getRecord(id).photos).toMatchObject(
            photos.map(({ capturedAt, sha256 }) => ({ capturedAt, sha256 })),
        );
    });

    test('has every photo in a rebuilt report', async () => {
        const app = await launchStore(await createFixturePhone(fixture));

        await app.actions.updateRecord(completeRecord.id, { notes: 'Changed' });

        const { pdfSummary } = await app.buildReport(completeRecord.id);

        expect(pdfSummary.missingPhotoNumbers).toEqual([]);
    });
});

test('the first launch copies isExcluded to the sidecars of format 1', async () => {
    const app = await launchStore(await createFixturePhone(version1));
    const { id, photos } = Object.values(app.getState().records).find(
        (record) => record.photos.some((photo) => photo.isExcluded),
    );

    resetKeys(app.phone.disk);
    removeCopy(app.phone.disk, `record:${id}`);

    expect((await app.relaunch()).getRecord(id).photos).toMatchObject(
        photos.map(({ isExcluded }) => ({ isExcluded })),
    );
});

describe('a cleared caption in a sidecar of format 1', () => {
    const CAPTION = 'Cleared caption';

    async function createPhoneWithCaptionedSidecar() {
        const phone = await createFixturePhone(version1);
        const [path] = searchDisk(phone.disk, 'photo.json');
        const sidecar = JSON.parse(readDiskContents(phone.disk)[path]);

        sidecar.photo.caption = CAPTION;
        phone.disk.entries.set(path, Buffer.from(JSON.stringify(sidecar)));

        return phone;
    }

    test('is removed at the first launch', async () => {
        const phone = await createPhoneWithCaptionedSidecar();

        await launchStore(phone);

        expect(searchDisk(phone.disk, CAPTION)).toEqual([]);
    });

    test('is removed by the first save after a launch on a full disk', async () => {
        const phone = await createPhoneWithCaptionedSidecar();
        const recordId = searchDisk(phone.disk, CAPTION)[0].split('/')[1];

        phone.disk.isFull = true;

        const { actions } = await launchStore(phone);

        phone.disk.isFull = false;
        await actions.updateRecord(recordId, { notes: 'Changed' });

        expect(searchDisk(phone.disk, CAPTION)).toEqual([]);
    });
});
