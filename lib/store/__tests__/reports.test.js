import { listFilePaths } from '../../../test/fakes/disk';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { launchStore, repeatStep } from '../../../test/launch-store';
import { CancellationError } from '../../domain/errors';
import { isPdfCurrent } from '../../domain/record';

async function launchWithRecord(options) {
    const app = await launchStore();

    return {
        app,
        record: await app.addRecord({
            steps: repeatStep('damage', 3),
            ...options,
        }),
    };
}

function listOutputPaths({ phone }) {
    return listFilePaths(phone.disk).filter((path) =>
        /\.pdf$|^temporary/.test(path),
    );
}

test.each([
    [false, 'accident-report-2027-01-08-1742.pdf'],
    [true, 'practice-report-2027-01-08-1742.pdf'],
])(
    'with isPractice %s, the file is named %s',
    async (isPractice, expectedName) => {
        const { app, record } = await launchWithRecord({ isPractice });

        const { pdfPath } = await app.buildReport(record.id);

        expect(pdfPath.split('/').at(-1)).toBe(expectedName);
    },
);

test('a change made during a build reaches the PDF', async () => {
    const { app, record } = await launchWithRecord();
    const renderPdf = jest.spyOn(app.phone.printer, 'renderPdf');
    const onProgress = jest.fn().mockImplementationOnce(() =>
        app.actions.saveListItem('photos', record.photos[0], {
            caption: 'Late caption',
        }),
    );

    await app.buildReport(record.id, { onProgress });

    expect(renderPdf.mock.lastCall[0].html).toContain('Late caption');
    expect(listOutputPaths(app)).toHaveLength(1);
});

test('progress counts the photo pages', async () => {
    const { app, record } = await launchWithRecord();
    const onProgress = jest.fn();

    await app.buildReport(record.id, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
        { completedCount: 0, totalCount: 2 },
        { completedCount: 1, totalCount: 2 },
        { completedCount: 2, totalCount: 2 },
    ]);
});

test.each([
    ['is canceled', ({ controller }) => controller.abort()],
    ['runs out of space', ({ disk }) => Object.assign(disk, { isFull: true })],
])(
    'a build that %s leaves no file and no current PDF',
    async (_, interruptBuild) => {
        const { app, record } = await launchWithRecord({ steps: ['damage'] });
        const controller = new AbortController();

        const build = app.buildReport(record.id, {
            signal: controller.signal,
            onProgress: () =>
                interruptBuild({ controller, disk: app.phone.disk }),
        });

        await expect(build).rejects.toThrow();
        expect(listOutputPaths(app)).toEqual([]);
        expect(isPdfCurrent(app.getRecord(record.id))).toBe(false);
    },
);

test('a build that is canceled during a pending print leaves no file', async () => {
    const { app, record } = await launchWithRecord();
    const controller = new AbortController();
    let finishPrint;

    app.phone.printer.renderPdf = () =>
        new Promise((resolve) => {
            finishPrint = resolve;
            controller.abort();
        });

    const build = app.buildReport(record.id, { signal: controller.signal });

    await expect(build).rejects.toThrow(CancellationError);
    expect(listOutputPaths(app)).toEqual([]);

    finishPrint();
});

test('a build reads no original into memory', async () => {
    const { app, record } = await launchWithRecord();
    const readBytes = jest.spyOn(app.phone.fileStorage, 'readBytes');

    await app.buildReport(record.id);

    expect(readBytes).not.toHaveBeenCalledWith(record.photos[0].filePath);
});

test('a build fails when the printer adds a page', async () => {
    const { app, record } = await launchWithRecord();
    const { renderPdf } = app.phone.printer;

    app.phone.printer.renderPdf = (request) =>
        renderPdf({ ...request, html: `${request.html}<section>` });

    await expect(app.buildReport(record.id)).rejects.toThrow(
        'Expected pageCount 3, got 4',
    );
});

// The resizer is what removes metadata, such as a GPS position.
test("the PDF holds the resizer's output, never a stored original", async () => {
    const { app, record } = await launchWithRecord({ steps: ['damage'] });
    const { readBytes } = app.phone.fileStorage;
    const { filePath } = record.photos[0];

    const { pdfPath } = await app.buildReport(record.id);
    const pdfBytes = Buffer.from(await readBytes(pdfPath));

    expect(pdfBytes.includes(createFakeJpeg(filePath))).toBe(true);
    expect(pdfBytes.includes(await readBytes(filePath))).toBe(false);
});
