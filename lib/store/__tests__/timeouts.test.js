import { deferAllCalls } from '../../../test/deferred-call';
import { readStoredRecords, searchDisk } from '../../../test/fakes/disk';
import { launchStore } from '../../../test/launch-store';
import { StorageTimeoutError } from '../../domain/errors';
import { STORAGE_TIMEOUT_MS } from '../../storage/storage-timeout';
import { runUntilTimeout } from './timeout-setup';

let app;
let record;

beforeEach(async () => {
    jest.useFakeTimers();
    app = await launchStore();
    record = await app.addRecord({ steps: ['scene_wide'] });
});

function listSteps({ getRecord }) {
    return getRecord(record.id).photos.map(({ step }) => step);
}

describe.each([
    'imageResizer.saveJpeg',
    'fileStorage.readBytes',
    'fileStorage.move',
])('when %s of a photo times out', (callName) => {
    function takePhotoUntilTimeout() {
        return runUntilTimeout(app, callName, () =>
            app.takePhoto(record.id, 'plate'),
        );
    }

    test('the next photo is saved', async () => {
        await takePhotoUntilTimeout();

        await app.takePhoto(record.id, 'damage');

        expect(listSteps(app)).toEqual(['scene_wide', 'damage']);
    });

    test('its late completion lists the photo in capture order', async () => {
        const completeCall = await takePhotoUntilTimeout();

        app.phone.clock.advanceSeconds(-3600);
        await app.takePhoto(record.id, 'damage');
        await completeCall();

        expect(listSteps(app)).toEqual(['scene_wide', 'plate', 'damage']);
    });

    test('its late completion does not restore a deleted record', async () => {
        const completeCall = await takePhotoUntilTimeout();

        await app.actions.deleteRecord(record.id);
        await completeCall();

        expect(searchDisk(app.phone.disk, record.id)).toEqual([]);
    });
});

test('a retake that completes late keeps the old photo too', async () => {
    const completeCall = await runUntilTimeout(app, 'fileStorage.move', () =>
        app.actions.retakePhoto(record.photos[0], app.createShot()),
    );

    await completeCall();

    expect(listSteps(app)).toEqual(['scene_wide', 'scene_wide']);
});

test.each([
    [
        'photo',
        () => record.photos[0].id,
        () => app.actions.deletePhoto(record.photos[0]),
    ],
    ['record', () => record.id, () => app.actions.deleteRecord(record.id)],
])(
    'a deletion of a %s that completes late is finished',
    async (_, getId, runAction) => {
        const completeCall = await runUntilTimeout(
            app,
            'fileStorage.move',
            runAction,
        );

        await completeCall();

        expect(JSON.stringify(app.getState().records)).not.toContain(getId());
        expect(searchDisk(app.phone.disk, getId())).toEqual([]);
    },
);

test('a late sidecar write does not restore a deleted photo', async () => {
    const [photo] = record.photos;
    const { fileStorage } = app.phone;
    const { move } = fileStorage;
    const resumeMoves = deferAllCalls(fileStorage, 'move');

    app.editPhoto(photo, { isExcluded: true });
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
    fileStorage.move = move;
    await app.actions.deletePhoto(photo);
    resumeMoves();
    await jest.advanceTimersByTimeAsync(0);

    expect(listSteps(await app.relaunch())).toEqual([]);
});

describe('a save whose setItem completes late', () => {
    function saveNotesUntilTimeout() {
        return runUntilTimeout(app, 'keyValueStorage.setItem', () =>
            app.actions.updateRecord(record.id, { notes: 'Older' }),
        );
    }

    test('does not replace a later save', async () => {
        const completeCall = await saveNotesUntilTimeout();

        await app.actions.updateRecord(record.id, { notes: 'Newer' });
        await completeCall();

        expect(readStoredRecords(app.phone.disk)).toMatchObject([
            { notes: 'Newer' },
        ]);
    });

    test('does not restore a deleted record', async () => {
        const completeCall = await saveNotesUntilTimeout();

        await app.actions.deleteRecord(record.id);
        await completeCall();

        expect(searchDisk(app.phone.disk, record.id)).toEqual([]);
    });

    test('does not replace later settings', async () => {
        const completeCall = await runUntilTimeout(
            app,
            'keyValueStorage.setItem',
            () => app.actions.updateSettings({ emergencyNumber: '000' }),
        );

        await app.actions.updateSettings({ emergencyNumber: '911' });
        await completeCall();

        const { settings } = (await app.relaunch()).getState();

        expect(settings.emergencyNumber).toBe('911');
    });
});

describe('when no setItem ever settles', () => {
    async function takePhotoWithoutKeyWrite() {
        jest.spyOn(app.phone.keyValueStorage, 'setItem').mockReturnValue(
            new Promise(() => {}),
        );

        await Promise.all([
            app.takePhoto(record.id, 'damage'),
            jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS),
        ]);
    }

    test('photos are still saved', async () => {
        await takePhotoWithoutKeyWrite();
        await takePhotoWithoutKeyWrite();
        app.phone.keyValueStorage.setItem.mockRestore();

        expect(listSteps(await app.relaunch())).toEqual([
            'scene_wide',
            'damage',
            'damage',
        ]);
    });

    test('the record has a save error', async () => {
        await takePhotoWithoutKeyWrite();

        expect(app.getState().recordSaveErrors[record.id]).toBeInstanceOf(
            StorageTimeoutError,
        );
    });
});
