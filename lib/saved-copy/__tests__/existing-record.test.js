import { raiseKeyVersion } from '../../../test/fakes/disk-damage';
import { launchStore } from '../../../test/launch-store';
import {
    createSavedCopy,
    getPortableFields,
    readPhotoChecksums,
    restoreCopy,
} from '../../../test/saved-copy/transfer';

let bytes;
let record;

beforeAll(async () => {
    ({ bytes, record } = await createSavedCopy());
});

test('the existing record is unchanged', async () => {
    const source = await createSavedCopy();
    await source.app.actions.updateRecord(source.record.id, {
        notes: 'Newer',
    });
    const expectedRecord = source.app.getRecord(source.record.id);

    await restoreCopy(source.app, source.bytes);

    const app = await source.app.relaunch();
    expect(app.getRecord(source.record.id)).toMatchObject(
        getPortableFields(expectedRecord),
    );
});

test('the second record keeps its photos when the first is deleted', async () => {
    const app = await launchStore();
    await restoreCopy(app, bytes);
    const secondRecord = await restoreCopy(app, bytes);

    await app.actions.deleteRecord(record.id);

    expect(await readPhotoChecksums(app, secondRecord)).toEqual(
        record.photos.map(({ sha256 }) => sha256),
    );
});

test('the id of a record of a newer version is not reused', async () => {
    const app = await launchStore();
    await restoreCopy(app, bytes);
    raiseKeyVersion(app.phone.disk, `record:${record.id}`);

    const { id } = await restoreCopy(await app.relaunch(), bytes);

    expect(id).not.toBe(record.id);
});

test('a deleted record is restored under its own id', async () => {
    const app = await launchStore();
    await restoreCopy(app, bytes);
    await app.actions.deleteRecord(record.id);

    await restoreCopy(app, bytes);

    expect((await app.relaunch()).getRecord(record.id)).toMatchObject(
        getPortableFields(record),
    );
});
