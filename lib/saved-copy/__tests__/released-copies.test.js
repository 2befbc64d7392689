// A fixture is a file as released. Never regenerate one.
import { createFixturePhone } from '../../../test/fixtures/fixture-phone';
import { readSavedCopyFixture } from '../../../test/fixtures/saved-copy-fixture';
import version1 from '../../../test/fixtures/schema-version-1.json';
import { launchStore } from '../../../test/launch-store';
import { readManifest } from '../../../test/saved-copy/edit-copy';
import {
    getPortableFields,
    restoreOnNewPhone,
    saveCopy,
} from '../../../test/saved-copy/transfer';

test.each([1])(
    'a saved copy of format %d opens whole',
    async (formatVersion) => {
        const bytes = readSavedCopyFixture(formatVersion);
        const { schemaVersion, photos, ...fields } = readManifest(bytes).record;

        const record = await restoreOnNewPhone(bytes);

        expect(record).toMatchObject({
            ...getPortableFields(fields),
            photos: photos.map(({ filePath, ...photo }) => photo),
        });
    },
);

test('a record from storage format 1 round-trips through a saved copy', async () => {
    const app = await launchStore(await createFixturePhone(version1));
    const record = Object.values(app.getState().records).find(
        ({ status }) => status === 'complete',
    );

    const restoredRecord = await restoreOnNewPhone(
        await saveCopy(app, record.id),
    );

    expect(getPortableFields(restoredRecord)).toEqual({
        ...getPortableFields(record),
        // Its license photo is left out of the report.
        photos: record.photos.filter((photo) => !photo.isExcluded),
        uncopiedPhotoCount: 1,
    });
});
