import { createFixturePhone } from '../../../test/fixtures/fixture-phone';
import version1 from '../../../test/fixtures/schema-version-1.json';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { ImageDecodeError } from '../../domain/errors';
import { isPdfCurrent } from '../../domain/record';

async function launchWithRecord() {
    const app = await launchStore();
    const record = await app.addRecord({ steps: ['damage', 'plate'] });

    return { app, recordId: record.id, secondPhoto: record.photos[1] };
}

async function truncateFile({ fileStorage }, path, byteCount) {
    const bytes = await fileStorage.readBytes(path);

    await fileStorage.writeBytes(path, bytes.slice(0, byteCount));
}

/** Reads of a matching path reject `failureCount` times. */
function failFileReads({ fileStorage }, pathFragment, failureCount = Infinity) {
    let readCount = 0;

    for (const methodName of ['computeFileSha256', 'readBytes']) {
        const readFile = fileStorage[methodName];

        jest.spyOn(fileStorage, methodName).mockImplementation((path) =>
            path.includes(pathFragment) && readCount++ < failureCount
                ? Promise.reject(new Error(`EIO: cannot read path ${path}`))
                : readFile(path),
        );
    }
}

async function buildMissingPhotoNumbers(app, recordId) {
    return (await app.buildReport(recordId)).pdfSummary.missingPhotoNumbers;
}

test.each([0, 100])(
    'a cached PDF of %d bytes is rebuilt',
    async (byteCount) => {
        const { app, recordId } = await launchWithRecord();
        const { pdfPath } = await app.buildReport(recordId);

        await truncateFile(app.phone, pdfPath, byteCount);

        expect((await app.buildReport(recordId)).pdfPath).not.toBe(pdfPath);
    },
);

test('a PDF of storage format 1 is rebuilt', async () => {
    const app = await launchStore(await createFixturePhone(version1));
    const record = Object.values(app.getState().records).find(isPdfCurrent);

    const { pdfPath } = await app.buildReport(record.id);

    expect(pdfPath).not.toBe(record.pdfPath);
});

test('a photo whose read fails once is printed', async () => {
    const { app, recordId, secondPhoto } = await launchWithRecord();

    failFileReads(app.phone, secondPhoto.filePath, 1);

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([]);
});

test('a photo whose read keeps failing is the only one missing', async () => {
    const { app, recordId, secondPhoto } = await launchWithRecord();

    failFileReads(app.phone, secondPhoto.filePath);

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([2]);
});

test('a photo whose decoding fails once is printed', async () => {
    const { app, recordId } = await launchWithRecord();

    jest.spyOn(app.phone.imageResizer, 'saveJpeg').mockRejectedValueOnce(
        new ImageDecodeError(),
    );

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([]);
});

test('a PDF is rebuilt once its missing photo is readable again', async () => {
    const { app, recordId, secondPhoto } = await launchWithRecord();

    failFileReads(app.phone, secondPhoto.filePath);
    await app.buildReport(recordId);
    jest.restoreAllMocks();

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([]);
});

test('a PDF is reused while its missing photo stays lost', async () => {
    const { app, recordId, secondPhoto } = await launchWithRecord();

    await app.phone.fileStorage.remove(secondPhoto.filePath);

    const { pdfPath } = await app.buildReport(recordId);

    expect((await app.buildReport(recordId)).pdfPath).toBe(pdfPath);
});

test('an unreadable reduced copy is made again', async () => {
    const { app, recordId } = await launchWithRecord();

    await app.buildReport(recordId);
    await app.actions.updateRecord(recordId, { notes: 'Wet road' });
    failFileReads(app.phone, 'reduced-');

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([]);
});

test.each([
    ['removed', ({ fileStorage }, path) => fileStorage.remove(path)],
    ['truncated', (phone, path) => truncateFile(phone, path, 10)],
])(
    'an original that is %s after the first build is reported',
    async (_, damageFile) => {
        const { app, recordId, secondPhoto } = await launchWithRecord();

        await app.buildReport(recordId);
        await damageFile(app.phone, secondPhoto.filePath);

        expect(
            await app.actions.findLostPhotoNumbers(
                recordId,
                createExportOptions(),
            ),
        ).toEqual([2]);
    },
);

test('a rebuild prints the reduced copy of a lost original', async () => {
    const { app, recordId, secondPhoto } = await launchWithRecord();

    await app.buildReport(recordId);
    await app.phone.fileStorage.remove(secondPhoto.filePath);
    await app.actions.updateRecord(recordId, { notes: 'Wet road' });

    expect(await buildMissingPhotoNumbers(app, recordId)).toEqual([]);
});
