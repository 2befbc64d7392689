import { deferNextCall } from '../../../test/deferred-call';
import { listFilePaths } from '../../../test/fakes/disk';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import {
    createExportOptions,
    launchStore,
    repeatStep,
} from '../../../test/launch-store';
import { CancellationError } from '../../domain/errors';
import { yieldToEventLoop } from '../../domain/event-loop';

function listMediaPaths({ phone }) {
    return listFilePaths(phone.disk).filter((path) => !path.endsWith('.json'));
}

describe('saving', () => {
    test('rejects a truncated JPEG that the resizer reports as saved', async () => {
        const app = await launchStore();
        const { id } = await app.addRecord();

        app.phone.imageResizer.saveJpeg = async ({ outputPath }) => {
            await app.phone.fileStorage.writeBytes(
                outputPath,
                createFakeJpeg('pixels').subarray(0, -3),
            );

            return { width: 40, height: 30 };
        };

        await expect(app.takePhoto(id)).rejects.toThrow(/truncated/);
        expect(app.getRecord(id).photos).toEqual([]);
        expect(listMediaPaths(app)).toEqual([]);
    });

    test('keeps the photo when only its record cannot be written', async () => {
        const app = await launchStore();
        const { id } = await app.addRecord();

        jest.spyOn(app.phone.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('SQLITE_FULL'),
        );

        const photo = await app.takePhoto(id);

        expect((await app.relaunch()).getRecord(id).photos).toEqual([photo]);
    });

    test('rejects a 21st photo of one step', async () => {
        const app = await launchStore();
        const { id } = await app.addRecord({ steps: repeatStep('damage', 20) });

        await expect(app.takePhoto(id, 'damage')).rejects.toThrow(/limit/);
    });
});

describe('retaking', () => {
    test('keeps caption and isExcluded, with a new capturedAt', async () => {
        const app = await launchStore();
        const { id, photos } = await app.addRecord({ steps: ['plate'] });
        const fields = { caption: 'Rear plate', isExcluded: true };

        await app.actions.saveListItem('photos', photos[0], fields);
        app.phone.clock.advanceSeconds(60);
        await app.actions.retakePhoto(
            app.getRecord(id).photos[0],
            app.createShot(),
        );

        expect(app.getRecord(id).photos).toMatchObject([
            { ...fields, step: 'plate', offsetSeconds: 90 },
        ]);
    });

    test('keeps the old photo when the new one cannot be saved', async () => {
        const app = await launchStore();
        const { photos } = await app.addRecord({ steps: ['plate'] });

        app.phone.disk.isFull = true;

        await expect(
            app.actions.retakePhoto(photos[0], app.createShot()),
        ).rejects.toThrow('ENOSPC');
        expect(listMediaPaths(app)).toEqual([photos[0].filePath]);
    });

    test.each([
        [
            'the new photo',
            ({ fileStorage }) => deferNextCall(fileStorage, 'move'),
        ],
        [
            'the record',
            ({ keyValueStorage }) => deferNextCall(keyValueStorage, 'setItem'),
        ],
    ])(
        'keeps only the old photo when aborted while %s is written',
        async (_, deferWrite) => {
            const app = await launchStore();
            const { id, photos } = await app.addRecord({ steps: ['plate'] });
            const controller = new AbortController();
            const resumeWrite = deferWrite(app.phone);

            const retake = app.actions.retakePhoto(photos[0], {
                ...app.createShot(),
                signal: controller.signal,
            });

            await yieldToEventLoop();
            controller.abort();
            resumeWrite();

            await expect(retake).rejects.toThrow(CancellationError);
            expect(app.getRecord(id).photos).toEqual(photos);
            expect(listMediaPaths(app)).toEqual([photos[0].filePath]);
        },
    );

    test('keeps both photos when the record cannot be written', async () => {
        const app = await launchStore();
        const { id, photos } = await app.addRecord({ steps: ['plate'] });

        jest.spyOn(app.phone.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('SQLITE_FULL'),
        );

        const newPhoto = await app.actions.retakePhoto(
            photos[0],
            app.createShot(),
        );

        expect(app.getRecord(id).photos).toEqual([photos[0], newPhoto]);
    });

    test('works at the step limit', async () => {
        const app = await launchStore();
        const { id, photos } = await app.addRecord({
            steps: repeatStep('damage', 20),
        });

        const newPhoto = await app.actions.retakePhoto(
            photos[0],
            app.createShot(),
        );

        expect(app.getRecord(id).photos).toEqual([
            ...photos.slice(1),
            newPhoto,
        ]);
    });
});

describe.each([
    ['a photo', (actions, record) => actions.deletePhoto(record.photos[0])],
    ['a record', (actions, record) => actions.deleteRecord(record.id)],
])('deleting %s', (_, deleteTarget) => {
    test('removes its reduced copies, PDFs and ZIPs at once', async () => {
        const app = await launchStore();
        const record = await app.addRecord({ steps: ['damage'] });

        await app.buildReport(record.id);
        await app.actions.prepareArchive(record.id, createExportOptions());
        await deleteTarget(app.actions, record);

        expect(listMediaPaths(app)).toEqual([]);
    });

    test("clears the native libraries' caches", async () => {
        const app = await launchStore();
        const record = await app.addRecord({ steps: ['damage'] });
        const clearCaches = jest.spyOn(app.phone.fileStorage, 'clearCaches');

        await deleteTarget(app.actions, record);

        expect(clearCaches).toHaveBeenCalled();
    });

    test('is permanent on a full disk', async () => {
        const app = await launchStore();
        const record = await app.addRecord({ steps: ['damage'] });

        app.phone.disk.isFull = true;
        await deleteTarget(app.actions, record);

        const { records } = (await launchStore(app.phone)).getState();

        expect(Object.values(records).flatMap(({ photos }) => photos)).toEqual(
            [],
        );
        expect(listMediaPaths(app)).toEqual([]);
    });
});

test('deleting a record frees its files first when removing its key needs space', async () => {
    const app = await launchStore();
    const { id } = await app.addRecord({ steps: ['damage'] });
    const { keyValueStorage } = app.phone;
    const { removeItem } = keyValueStorage;

    keyValueStorage.removeItem = (key) =>
        listMediaPaths(app).length > 0
            ? Promise.reject(new Error('SQLITE_FULL'))
            : removeItem(key);
    await app.actions.deleteRecord(id);

    expect(await keyValueStorage.getItem(`record:${id}`)).toBeNull();
});
