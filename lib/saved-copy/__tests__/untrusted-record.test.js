import { searchDisk } from '../../../test/fakes/disk';
import { readSavedCopyFixture } from '../../../test/fixtures/saved-copy-fixture';
import { launchStore } from '../../../test/launch-store';
import { readZipEntries } from '../../../test/read-zip';
import {
    createZip,
    editManifest,
    listValues,
    readManifest,
} from '../../../test/saved-copy/edit-copy';
import {
    restoreCopy,
    restoreOnNewPhone,
} from '../../../test/saved-copy/transfer';
import { LIST_LIMITS } from '../../domain/list-limits';
import { recordSchema } from '../../domain/record-schema';

const UNKNOWN_ID = '0b9f6c1e-53a4-4d0e-9a57-2f1c8e7d6b40';

const bytes = readSavedCopyFixture(1);
const { schemaVersion, ...record } = readManifest(bytes).record;

async function restoreWithValue(path, value) {
    return restoreOnNewPhone(
        await editManifest(bytes, { [`record.${path}`]: value }),
    );
}

test.each([
    ['id', '../settings'],
    ['id', UNKNOWN_ID.toUpperCase()],
    ['accidentAt', '9999-12-31T23:59:59.000Z'],
    ['accidentAtEdited.original', '0000-01-01T00:00:00.000Z'],
    ['utcOffsetMinutes', 1e12],
    ['uncopiedPhotoCount', -1],
    ['otherVehicle.plate', '@@@'],
    ['damage.mine.zones', ['rear', 'rear']],
    ['sketch.items.1.id', record.sketch.items[0].id],
    ['sketch.items.0.x', 100_000],
    ['witnesses.0.id', record.people[0].id],
    ['photos.1.id', record.photos[0].id],
    ['photos.1', { ...record.photos[0], id: UNKNOWN_ID }],
    ['photos.0.width', 0],
    ['photos.0.height', 100_000],
    ['photos.0.capturedAt', null],
    ['photos.0.importedAt', record.createdAt],
    ['unknownField', true],
])('refuses an invalid %s', async (path, value) => {
    await expect(restoreWithValue(path, value)).rejects.toMatchObject({
        code: 'invalid_record',
    });
});

describe.each(['additionalParties', 'people', 'witnesses'])(
    '%s',
    (listName) => {
        function restoreWithItems(length) {
            return restoreWithValue(
                listName,
                Array.from({ length }, () => ({
                    ...record[listName][0],
                    id: crypto.randomUUID(),
                })),
            );
        }

        test('can exceed its limit for adding, as in storage format 1', async () => {
            const length = LIST_LIMITS[listName] + 1;

            expect((await restoreWithItems(length))[listName]).toHaveLength(
                length,
            );
        });

        test('is refused above 250 items', async () => {
            await expect(restoreWithItems(251)).rejects.toMatchObject({
                code: 'invalid_record',
            });
        });
    },
);

// The schema adds each newer field to the fixture's record.
test('refuses overlong text in every field', async () => {
    const acceptedPaths = [];

    for (const [path, value] of listValues(recordSchema.parse(record))) {
        if (typeof value === 'string') {
            await restoreWithValue(path, 'x'.repeat(5001)).then(
                () => acceptedPaths.push(path),
                (error) => expect(error.name).toBe('SavedCopyError'),
            );
        }
    }

    expect(acceptedPaths).toEqual([]);
});

test.each([
    ['padded', `Mill${' '.repeat(9000)}Road`, 'Mill Road'],
    ['long invisible', '\u200b'.repeat(9000), ''],
])('normalizes %s text as its form does', async (_, text, expectedText) => {
    const { locationText } = await restoreWithValue('locationText', text);

    expect(locationText).toBe(expectedText);
});

test('keeps the invisible text that format 1 could store', async () => {
    const { otherDriver } = await restoreWithValue(
        'otherDriver.name',
        '\u200b',
    );

    expect(otherDriver.name).toBe('\u200b');
});

test("keeps a date of birth that is in the future by this phone's clock", async () => {
    const { otherDriver } = await restoreWithValue(
        'otherDriver.birthDate',
        '2030-01-01',
    );

    expect(otherDriver.birthDate).toBe('2030-01-01');
});

test('finishes an unfinished guide', async () => {
    const editedBytes = await editManifest(bytes, {
        'record.currentStep': 'plate',
        'record.status': 'capturing',
    });

    expect(await restoreOnNewPhone(editedBytes)).toMatchObject({
        currentStep: null,
        status: 'complete',
    });
});

test("computes a photo's offset from its times", async () => {
    const { photos } = await restoreWithValue('photos.0.offsetSeconds', 1e15);

    expect(photos[0].offsetSeconds).toBe(record.photos[0].offsetSeconds);
});

test.each([
    ['sketch.items.0.vehicleId', UNKNOWN_ID],
    ['people.0.vehicleId', UNKNOWN_ID],
    [`damage.${UNKNOWN_ID}`, record.damage.mine],
    [`movements.${UNKNOWN_ID}`, record.movements.mine],
    ['photos.0.recordId', UNKNOWN_ID],
    ['witnesses.0.recordId', UNKNOWN_ID],
    ['pdfPath', `records/${UNKNOWN_ID}/report.pdf`],
])('drops the foreign reference in %s', async (path, value) => {
    const restoredRecord = await restoreWithValue(path, value);

    expect(JSON.stringify(restoredRecord)).not.toContain(UNKNOWN_ID);
});

test("an entry's name does not reach the disk", async () => {
    const app = await launchStore();
    const name = '../../escaped.jpg';
    const renamedBytes = await createZip(
        readZipEntries(bytes).map((entry) =>
            entry.name === record.photos[0].filePath
                ? { ...entry, name }
                : entry,
        ),
    );

    await restoreCopy(
        app,
        await editManifest(renamedBytes, { 'record.photos.0.filePath': name }),
    );

    expect(searchDisk(app.phone.disk, 'escaped')).toEqual([]);
});
