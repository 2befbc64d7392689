import { deferNextCall } from '../../../test/deferred-call';
import { listFilePaths } from '../../../test/fakes/disk';
import { removeCopy, resetKeys } from '../../../test/fakes/disk-damage';
import { createFakePhone } from '../../../test/fakes/phone';
import {
    createPickedPhoto,
    createPickedPhotos,
} from '../../../test/fakes/photo-picker';
import { injectStorageFault } from '../../../test/fakes/storage-faults';
import { launchStore } from '../../../test/launch-store';
import { StorageWriteError, SystemDialogError } from '../../domain/errors';
import { yieldToEventLoop } from '../../domain/event-loop';
import { setUpImport } from './import-setup';

/** Returns an onProgress that calls `callback` just before the second photo. */
function callAtSecondPhoto(callback) {
    return ({ completedCount }) => completedCount === 1 && callback();
}

/** Cancels an import with its picker open. The result settles that picker. */
async function abandonPicker(app) {
    const controller = new AbortController();
    const resumePicker = deferNextCall(app.phone.photoPicker, 'pickPhotos');
    const importing = app.importPhotos({ signal: controller.signal });

    await yieldToEventLoop();
    controller.abort();

    return function settlePicker() {
        resumePicker();

        return importing;
    };
}

test('stopping finishes the current photo and starts no other', async () => {
    const app = await setUpImport(createPickedPhotos(4));
    const controller = new AbortController();

    await app.importPhotos({
        signal: controller.signal,
        onProgress: callAtSecondPhoto(() => controller.abort()),
    });

    expect(app.getPhotos()).toHaveLength(2);
});

test('a full disk ends the import and keeps the saved photos', async () => {
    const app = await setUpImport(createPickedPhotos(3));

    const result = await app.importPhotos({
        onProgress: callAtSecondPhoto(() => {
            app.phone.disk.isFull = true;
        }),
    });

    expect(result.error).toBeInstanceOf(StorageWriteError);
    expect((await app.relaunch()).getRecord(app.recordId).photos).toHaveLength(
        1,
    );
});

describe('a rejected selection', () => {
    const cause = new Error('Cannot read the second file');

    async function importRejectedSelection() {
        const app = await setUpImport([]);
        const { photoPicker } = app.phone;

        photoPicker.cachedPhotos = createPickedPhotos(1);
        jest.spyOn(photoPicker, 'pickPhotos').mockRejectedValue(cause);

        return { photoPicker, result: await app.importPhotos() };
    }

    test('ends with a SystemDialogError that has its cause', async () => {
        const { result } = await importRejectedSelection();

        expect(result.error).toBeInstanceOf(SystemDialogError);
        expect(result.error.cause).toBe(cause);
    });

    test('leaves no copy in the cache', async () => {
        const { photoPicker } = await importRejectedSelection();

        expect(photoPicker.cachedPhotos).toEqual([]);
    });
});

describe('an abandoned picker', () => {
    test('does not block the next import while it is pending', async () => {
        const app = await setUpImport(createPickedPhotos(1));

        await abandonPicker(app);
        await app.importPhotos();

        expect(app.getPhotos()).toHaveLength(1);
    });

    test('leaves no photo and no copy when it settles', async () => {
        const app = await setUpImport(createPickedPhotos(1));
        const settlePicker = await abandonPicker(app);

        await settlePicker();

        expect(app.getPhotos()).toEqual([]);
        expect(app.phone.photoPicker.cachedPhotos).toEqual([]);
    });

    test("does not remove a running import's copies when it settles", async () => {
        const app = await setUpImport(createPickedPhotos(1));
        const clearCache = jest.spyOn(app.phone.photoPicker, 'clearCache');
        const settlePicker = await abandonPicker(app);

        deferNextCall(app.phone.photoPicker, 'pickPhotos');
        app.importPhotos();
        await settlePicker();

        expect(clearCache).not.toHaveBeenCalled();
    });
});

test('imported photos are restored from their sidecars', async () => {
    const app = await setUpImport(
        [
            createPickedPhoto({ fileDate: '2027-01-08T17:47:03' }),
            createPickedPhoto(),
        ],
        { steps: ['damage'] },
    );

    await app.importPhotos();
    resetKeys(app.phone.disk);
    removeCopy(app.phone.disk, `record:${app.recordId}`);

    expect((await app.relaunch()).getRecord(app.recordId).photos).toEqual(
        app.getPhotos(),
    );
});

test.each([...Array(12).keys()])(
    'after a process death at write %i, the stored JPEGs are the listed ones',
    async (callIndex) => {
        const app = await setUpImport(createPickedPhotos(2));
        const { disk } = app.phone;
        const fault = injectStorageFault(app.phone, {
            type: 'terminationDuringCall',
            callIndex,
        });

        await app.importPhotos();

        const { getRecord } = await launchStore(createFakePhone(disk));

        expect(fault.hasOccurred).toBe(true);
        expect(
            listFilePaths(disk).filter((path) => path.endsWith('.jpg')),
        ).toEqual(
            getRecord(app.recordId).photos.map(({ filePath }) => filePath),
        );
    },
);
