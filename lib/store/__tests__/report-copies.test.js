import { deferNextCall } from '../../../test/deferred-call';
import { listFilePaths } from '../../../test/fakes/disk';
import { launchStore, repeatStep } from '../../../test/launch-store';
import { IDLE_DELAY_MS, RESERVED_DISK_BYTES } from '../report-copy-scheduler';

jest.useFakeTimers();

function waitForIdleWork() {
    return jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 500);
}

/** Resolves just after a camera has closed on a record with `photoCount` photos. */
async function launchAfterCamera(photoCount = 3) {
    const app = await launchStore();
    const record = await app.addRecord({
        steps: repeatStep('extra', photoCount),
    });
    const resumeCopies = app.actions.pauseReportCopies(record.id);

    resumeCopies();

    return { app, record };
}

/** Resolves while the first copy is being resized. */
async function launchDuringResize() {
    const { app, record } = await launchAfterCamera();
    const finishResize = deferNextCall(app.phone.imageResizer, 'saveJpeg');

    await waitForIdleWork();

    return { app, record, finishResize };
}

function countFiles({ phone }, pathFragment) {
    return listFilePaths(phone.disk).filter((path) =>
        path.includes(pathFragment),
    ).length;
}

afterEach(() => jest.clearAllTimers());

test.each([1, 7, 41])(
    'after idle time, the first build of %d photos resizes nothing',
    async (photoCount) => {
        const { app, record } = await launchAfterCamera(photoCount);

        await waitForIdleWork();

        const saveJpeg = jest.spyOn(app.phone.imageResizer, 'saveJpeg');

        await Promise.all([app.buildReport(record.id), waitForIdleWork()]);

        expect(saveJpeg).not.toHaveBeenCalled();
    },
);

test('no copy is made while one of two pauses remains', async () => {
    const { app, record } = await launchAfterCamera();
    const resumeCopies = app.actions.pauseReportCopies(record.id);

    app.actions.pauseReportCopies(record.id);
    resumeCopies();
    await waitForIdleWork();

    expect(countFiles(app, 'reduced-')).toBe(0);
});

test('no idle copy uses the disk space reserved for photos', async () => {
    const { app } = await launchAfterCamera();

    app.phone.fileStorage.getAvailableByteCount = async () =>
        RESERVED_DISK_BYTES - 1;
    await waitForIdleWork();

    expect(countFiles(app, 'reduced-')).toBe(0);
});

test('a pause stops after the copy in progress', async () => {
    const { app, record, finishResize } = await launchDuringResize();

    app.actions.pauseReportCopies(record.id);
    finishResize();
    await waitForIdleWork();

    expect(countFiles(app, 'reduced-')).toBe(1);
});

test("an interrupted record continues after another record's camera closes", async () => {
    const { app, finishResize } = await launchDuringResize();
    const resumeCopies = app.actions.pauseReportCopies('discarded-record-id');

    finishResize();
    resumeCopies();
    await waitForIdleWork();

    expect(countFiles(app, 'reduced-')).toBe(3);
});

test('a photo is saved without waiting for the copy in progress', async () => {
    const { app, record } = await launchDuringResize();

    await app.takePhoto(record.id);

    expect(app.getRecord(record.id).photos).toHaveLength(4);
});

test('no resize starts while a save is pending', async () => {
    const { app, record } = await launchAfterCamera();
    const saveJpeg = jest.spyOn(app.phone.imageResizer, 'saveJpeg');

    deferNextCall(app.phone.keyValueStorage, 'setItem');
    app.actions.updateRecord(record.id, { notes: 'Wet road' });
    await waitForIdleWork();

    expect(saveJpeg).not.toHaveBeenCalled();
});

test('a photo deleted during its resize leaves no copy', async () => {
    const { app, record, finishResize } = await launchDuringResize();

    await app.actions.deletePhoto(record.photos[0]);
    finishResize();
    await waitForIdleWork();

    expect(countFiles(app, record.photos[0].id)).toBe(0);
    expect(countFiles(app, 'temporary')).toBe(0);
});

test('no print starts while a copy of another record is being resized', async () => {
    const { app } = await launchDuringResize();
    const renderPdf = jest.spyOn(app.phone.printer, 'renderPdf');

    app.buildReport((await app.addRecord()).id);
    await waitForIdleWork();

    expect(renderPdf).not.toHaveBeenCalled();
});

test('no resize starts while a print is in progress', async () => {
    const { app } = await launchAfterCamera();
    const saveJpeg = jest.spyOn(app.phone.imageResizer, 'saveJpeg');

    deferNextCall(app.phone.printer, 'renderPdf');
    app.buildReport((await app.addRecord()).id);
    await waitForIdleWork();

    expect(saveJpeg).not.toHaveBeenCalled();
});
