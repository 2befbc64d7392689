// The fixture is data as released. Never regenerate it: add a migration.
import { createFakePhone } from '../../../test/fakes/phone';
import fixture from '../../../test/fixtures/schema-version-1.json';
import { launchStore } from '../../../test/launch-store';
import { NO_PDF } from '../../domain/record';

function omitVersion({ schemaVersion, ...value }) {
    return value;
}

const EXPECTED_RECORDS = Object.entries(fixture.keyValues)
    .filter(([key]) => key.startsWith('record:'))
    .map(([, value]) => omitVersion(value));

async function createFixturePhone() {
    const phone = createFakePhone();

    for (const [key, value] of Object.entries(fixture.keyValues)) {
        await phone.keyValueStorage.setItem(key, JSON.stringify(value));
    }

    for (const [path, base64] of Object.entries(fixture.files)) {
        await phone.fileStorage.writeBytes(path, Buffer.from(base64, 'base64'));
    }

    return phone;
}

test('version 1 data opens whole', async () => {
    const app = await launchStore(await createFixturePhone());

    const { records, profile, settings } = app.getState();

    expect(EXPECTED_RECORDS.map(({ id }) => records[id])).toEqual(
        EXPECTED_RECORDS,
    );
    expect(profile).toEqual(omitVersion(fixture.keyValues.profile));
    expect(settings).toEqual(omitVersion(fixture.keyValues.settings));
});

test('version 1 files alone restore everything but the built PDF', async () => {
    const phone = await createFixturePhone();

    phone.disk.keyValues.clear();

    const { getRecord } = await launchStore(phone);

    expect(EXPECTED_RECORDS.map(({ id }) => getRecord(id))).toEqual(
        EXPECTED_RECORDS.map((record) => ({ ...record, ...NO_PDF })),
    );
});

test('every version 1 photo reaches a rebuilt report', async () => {
    const app = await launchStore(await createFixturePhone());
    const { id } = EXPECTED_RECORDS.find(({ status }) => status === 'complete');

    await app.actions.updateRecord(id, { notes: 'Changed' });

    expect((await app.buildReport(id)).pdfSummary).toMatchObject({
        pageCount: 4,
        missingPhotoNumbers: [],
    });
});
