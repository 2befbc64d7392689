import { deferNextCall } from '../../../test/deferred-call';
import { readDiskContents, searchDisk } from '../../../test/fakes/disk';
import { removeCopy, resetKeys } from '../../../test/fakes/disk-damage';
import { createFakePickedFile } from '../../../test/fakes/file-picker';
import { createFakePhone } from '../../../test/fakes/phone';
import { injectStorageFault } from '../../../test/fakes/storage-faults';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import {
    createSavedCopy,
    getPortableFields,
    readPhotoChecksums,
    restoreCopy,
    saveCopy,
    stageCopy,
} from '../../../test/saved-copy/transfer';
import {
    CancellationError,
    OperationalError,
    StorageWriteError,
} from '../../domain/errors';
import { createAppStore } from '../../store/create-app-store';

let bytes;
let record;

beforeAll(async () => {
    ({ bytes, record } = await createSavedCopy());
});

test('sets restoredAt when the record is added', async () => {
    const app = await launchStore();
    const stagedCopy = await stageCopy(app, bytes);
    app.phone.clock.setTimestamp('2027-02-21T09:14:02.000Z');

    await app.actions.addStagedCopy(stagedCopy);

    expect(app.getRecord(record.id).restoredAt).toBe(
        '2027-02-21T09:14:02.000Z',
    );
});

test('leaves no temporary file', async () => {
    const app = await launchStore();

    await restoreCopy(app, bytes);

    expect(searchDisk(app.phone.disk, 'temporary')).toEqual([]);
});

test("releases the picker's file, also after a refusal", async () => {
    const { actions, phone } = await launchStore();
    const pickedFile = createFakePickedFile(phone, Buffer.from('Not a ZIP'));
    jest.spyOn(pickedFile, 'release');

    await expect(
        actions.stageSavedCopy(pickedFile, createExportOptions()),
    ).rejects.toThrow();

    expect(pickedFile.release).toHaveBeenCalled();
});

test('a discarded copy leaves nothing', async () => {
    const app = await launchStore();
    const expectedContents = readDiskContents(app.phone.disk);

    await app.actions.discardStagedCopy(await stageCopy(app, bytes));

    expect(readDiskContents(app.phone.disk)).toEqual(expectedContents);
});

test('canceling after the first photo leaves nothing', async () => {
    const app = await launchStore();
    const expectedContents = readDiskContents(app.phone.disk);
    const controller = new AbortController();

    const staging = stageCopy(app, bytes, {
        signal: controller.signal,
        onProgress: ({ completedCount }) =>
            completedCount > 0 && controller.abort(),
    });

    await expect(staging).rejects.toThrow(CancellationError);
    expect(readDiskContents(app.phone.disk)).toEqual(expectedContents);
});

test('a photo is saved while the read of a copy is pending', async () => {
    const app = await launchStore();
    const { id } = await app.addRecord();
    const resumeRead = deferNextCall(app.phone.fileStorage, 'readByteRange');
    const staging = stageCopy(app, bytes);

    await app.takePhoto(id);

    expect(app.getRecord(id).photos).toHaveLength(1);
    resumeRead();
    await staging;
});

test('a slow launch does not remove the photos of a staged copy', async () => {
    const phone = createFakePhone();
    const { actions } = createAppStore(phone).getState();
    await actions.loadLaunchState();
    const stagedCopy = await stageCopy({ actions, phone }, bytes);

    await actions.loadRemainingState();
    await actions.addStagedCopy(stagedCopy);

    expect(await readPhotoChecksums({ phone }, record)).toEqual(
        record.photos.map(({ sha256 }) => sha256),
    );
});

test('adding can be repeated after a full disk', async () => {
    const app = await launchStore();
    const stagedCopy = await stageCopy(app, bytes);
    app.phone.disk.isFull = true;
    await expect(app.actions.addStagedCopy(stagedCopy)).rejects.toThrow(
        StorageWriteError,
    );
    app.phone.disk.isFull = false;

    await app.actions.addStagedCopy(stagedCopy);

    expect(app.getRecord(record.id)).toMatchObject(getPortableFields(record));
});

test('adding a copy twice gives one record', async () => {
    const app = await launchStore();
    const stagedCopy = await stageCopy(app, bytes);
    await app.actions.addStagedCopy(stagedCopy);

    await app.actions.addStagedCopy(stagedCopy);

    expect(Object.keys(app.getState().records)).toEqual([record.id]);
});

test.each([
    'diskFull',
    'failedWrite',
    'terminationDuringCall',
    'terminationAfterCall',
])('a %s at any write leaves the whole record or nothing', async (type) => {
    let hasFaultOccurred = true;

    for (let callIndex = 0; hasFaultOccurred; callIndex++) {
        const firstApp = await launchStore();
        const outcome = injectStorageFault(firstApp.phone, { type, callIndex });

        await restoreCopy(firstApp, bytes).catch((error) =>
            expect(error).toBeInstanceOf(OperationalError),
        );
        hasFaultOccurred = outcome.hasOccurred;

        const app = await launchStore(createFakePhone(firstApp.phone.disk));
        const restoredRecord = app.getRecord(record.id);

        if (restoredRecord) {
            expect(restoredRecord).toMatchObject(getPortableFields(record));
            expect(await readPhotoChecksums(app, record)).toEqual(
                record.photos.map(({ sha256 }) => sha256),
            );
        } else {
            expect(searchDisk(app.phone.disk, record.id)).toEqual([]);
        }
    }
});

test('sidecars keep the capture order after the clock moved backwards', async () => {
    const source = await createSavedCopy({ steps: ['plate'] });
    source.app.phone.clock.advanceSeconds(-3600);
    await source.app.takePhoto(source.record.id, 'damage');
    const app = await launchStore();
    const { id } = await restoreCopy(
        app,
        await saveCopy(source.app, source.record.id),
    );

    resetKeys(app.phone.disk);
    removeCopy(app.phone.disk, `record:${id}`);

    expect((await app.relaunch()).getRecord(id).photos).toMatchObject([
        { step: 'plate' },
        { step: 'damage' },
    ]);
});
