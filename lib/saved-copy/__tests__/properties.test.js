import * as fc from 'fast-check';
import { readDiskContents } from '../../../test/fakes/disk';
import { readSavedCopyFixture } from '../../../test/fixtures/saved-copy-fixture';
import { launchStore } from '../../../test/launch-store';
import {
    editManifest,
    listValues,
    readManifest,
} from '../../../test/saved-copy/edit-copy';
import {
    addGeneratedRecord,
    recordInputArbitrary,
} from '../../../test/saved-copy/generated-record';
import {
    getPortableFields,
    readPhotoChecksums,
    restoreCopy,
    restoreOnNewPhone,
    saveCopy,
} from '../../../test/saved-copy/transfer';
import { canShowDocument } from '../../domain/photo-subjects';
import { SavedCopyError } from '../saved-copy-error';

const SEED = 20270108;

// The end of the file holds the ZIP's directory.
const DIRECTORY_BYTES = 700;

const EXTREME_VALUES = [
    undefined,
    null,
    true,
    -1,
    0,
    1e15,
    '',
    'mine',
    '../..',
    '__proto__',
    '0001-01-01T00:00:00.000Z',
    '2999-12-31T23:59:59.999Z',
    '0000-01-01',
    [],
    {},
];

const fixtureBytes = readSavedCopyFixture(1);

async function expectIntactPhotos(app, record) {
    expect(await readPhotoChecksums(app, record)).toEqual(
        record.photos.map(({ sha256 }) => sha256),
    );
}

/** Resolves with the record, or with null after a refusal that left nothing. */
async function restoreOrRefuse(app, bytes) {
    const expectedContents = readDiskContents(app.phone.disk);

    try {
        return await restoreCopy(app, bytes);
    } catch (error) {
        expect(error).toBeInstanceOf(SavedCopyError);
        expect(readDiskContents(app.phone.disk)).toEqual(expectedContents);

        return null;
    }
}

function assertProperty(arbitrary, numRuns, checkValue) {
    return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
        numRuns,
        seed: SEED,
    });
}

test('a generated record round-trips to a phone in another time zone', () =>
    assertProperty(recordInputArbitrary, 40, async (input) => {
        const oldApp = await launchStore();
        const record = await addGeneratedRecord(oldApp, input);
        const photos = record.photos.filter(
            (photo) => !(photo.isExcluded && canShowDocument(photo)),
        );
        const newApp = await launchStore();
        newApp.phone.clock.setUtcOffsetMinutes(345);

        await restoreCopy(newApp, await saveCopy(oldApp, record.id));

        const restoredRecord = (await newApp.relaunch()).getRecord(record.id);
        expect(getPortableFields(restoredRecord)).toEqual({
            ...getPortableFields(record),
            photos,
            uncopiedPhotoCount: record.photos.length - photos.length,
        });
        await expectIntactPhotos(newApp, restoredRecord);
    }));

test('a copy with changed bytes is refused or restores the same record', async () => {
    const expectedRecord = await restoreOnNewPhone(fixtureBytes);
    const max = fixtureBytes.length - 1;
    const spliceArbitrary = fc.record({
        start: fc.oneof(
            fc.nat(max),
            fc.integer({ min: max - DIRECTORY_BYTES, max }),
        ),
        removedCount: fc.constantFrom(0, 1, 1, 1, 100, Infinity),
        insertedByte: fc.nat(255),
    });

    await assertProperty(
        spliceArbitrary,
        300,
        async ({ start, removedCount, insertedByte }) => {
            const app = await launchStore();
            const bytes = Buffer.concat([
                fixtureBytes.subarray(0, start),
                Buffer.of(insertedByte),
                fixtureBytes.subarray(start + removedCount),
            ]);

            const record = await restoreOrRefuse(app, bytes);

            if (record) {
                expect(record).toEqual(expectedRecord);
                await expectIntactPhotos(app, record);
            }
        },
    );
});

test('a copy with a forged value is refused or gives a record that prints', () => {
    const paths = listValues(readManifest(fixtureBytes)).map(([path]) => path);
    const editArbitrary = fc.tuple(
        fc.constantFrom(...paths),
        fc.constantFrom(...EXTREME_VALUES),
    );

    return assertProperty(editArbitrary, 200, async ([path, value]) => {
        const app = await launchStore();
        const bytes = await editManifest(fixtureBytes, { [path]: value });

        const record = await restoreOrRefuse(app, bytes);

        if (record) {
            const { pdfSummary } = await (
                await app.relaunch()
            ).buildReport(record.id);

            expect(pdfSummary.missingPhotoNumbers).toEqual([]);
        }
    });
});
