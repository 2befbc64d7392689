import { deferNextCall } from '../../../test/deferred-call';
import { interceptStorageCalls } from '../../../test/fakes/phone';
import { CancellationError, StorageWriteError } from '../../domain/errors';
import { launchWithPhotos } from './archive-setup';

const STEPS = ['plate', 'damage'];

/** Resolves after the first photo. The next write waits for resumeBuild. */
function startPausedBuild({ buildArchive, phone }, options) {
    return new Promise((resolve) => {
        const build = buildArchive({ ...options, onProgress: handleProgress });

        function handleProgress({ completedCount }) {
            if (completedCount === 1) {
                resolve({
                    build,
                    resumeBuild: deferNextCall(
                        phone.fileStorage,
                        'appendBytes',
                    ),
                });
            }
        }
    });
}

test('writes each photo before it reads the next', async () => {
    const { buildArchive, phone } = await launchWithPhotos(STEPS);
    const methodNames = [];
    interceptStorageCalls(phone, (methodName, args, method) => {
        methodNames.push(methodName);

        return method(...args);
    });

    await buildArchive();

    expect(methodNames.join()).toMatch(
        /readBytes,appendBytes.*readBytes,appendBytes/,
    );
});

describe('a new ZIP', () => {
    test("replaces the record's previous one", async () => {
        const app = await launchWithPhotos(STEPS);
        await app.buildArchive();

        const { path } = await app.buildArchive();

        expect(app.listArchivePaths()).toEqual([path]);
    });

    test('replaces that of another record', async () => {
        const app = await launchWithPhotos(STEPS);
        const otherRecord = await app.addRecord({ steps: STEPS });
        await app.buildArchive({ recordId: otherRecord.id });

        const { path } = await app.buildArchive();

        expect(app.listArchivePaths()).toEqual([path]);
    });

    test('keeps the PDF', async () => {
        const app = await launchWithPhotos(STEPS);
        const { pdfPath } = await app.buildReport(app.record.id);

        await app.buildArchive();

        expect(await app.phone.fileStorage.exists(pdfPath)).toBe(true);
    });
});

describe('during a build', () => {
    test('a photo is saved without waiting for the ZIP', async () => {
        const app = await launchWithPhotos(STEPS);
        const { build, resumeBuild } = await startPausedBuild(app);

        const newRecord = await app.addRecord({ steps: ['scene_wide'] });
        resumeBuild();
        await build;

        expect(newRecord.photos).toHaveLength(1);
    });

    test('a full disk leaves no partial file', async () => {
        const app = await launchWithPhotos(STEPS);
        const { build, resumeBuild } = await startPausedBuild(app);

        app.phone.disk.isFull = true;
        resumeBuild();

        await expect(build).rejects.toThrow(StorageWriteError);
        expect(app.listArchivePaths()).toEqual([]);
    });

    test('cancellation leaves no partial file', async () => {
        const app = await launchWithPhotos(STEPS);
        const controller = new AbortController();
        const { build, resumeBuild } = await startPausedBuild(app, {
            signal: controller.signal,
        });

        controller.abort();
        resumeBuild();

        await expect(build).rejects.toThrow(CancellationError);
        expect(app.listArchivePaths()).toEqual([]);
    });

    test.each([
        ['a photo', (app) => app.actions.deletePhoto(app.record.photos[0])],
        ['the record', (app) => app.actions.deleteRecord(app.record.id)],
    ])('deleting %s leaves no ZIP that holds it', async (_, runDeletion) => {
        const app = await launchWithPhotos(STEPS);
        const { build, resumeBuild } = await startPausedBuild(app);

        await runDeletion(app);
        resumeBuild();

        await expect(build).rejects.toThrow(CancellationError);
        expect(app.listArchivePaths()).toEqual([]);
    });
});
