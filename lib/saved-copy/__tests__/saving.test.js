import { listFilePaths } from '../../../test/fakes/disk';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { readZipEntries } from '../../../test/read-zip';
import {
    readEntryText,
    readManifest,
} from '../../../test/saved-copy/edit-copy';
import {
    createSavedCopy,
    restoreCopy,
    restoreOnNewPhone,
    saveCopy,
} from '../../../test/saved-copy/transfer';
import { computeSha256 } from '../../../test/sha256';
import { StorageWriteError } from '../../domain/errors';
import { getCopyContents, getCopyPhotos } from '../copy-contents';

function listEntryNames(bytes) {
    return readZipEntries(bytes).map(({ name }) => name);
}

/** The record's first photo is left out, and its second is printed. */
async function launchWithExcludedPhoto(step, fields) {
    const app = await launchStore();
    const { id, photos } = await app.addRecord({
        steps: [step, 'scene_wide'],
        images: [{ content: 'Private pixels' }],
    });
    const photo = await app.editPhoto(photos[0], {
        caption: 'Private caption',
        isExcluded: true,
        ...fields,
    });

    return { app, photo, recordId: id };
}

test('holds the report, the photos, the record and the checksums', async () => {
    const { bytes } = await createSavedCopy({
        steps: ['plate', 'other_license'],
    });

    expect(listEntryNames(bytes)).toEqual([
        'accident-report-2027-01-08-1742.pdf',
        'photo-001-license-plate.jpg',
        'photo-002-drivers-license.jpg',
        'record.json',
        'SHA256SUMS',
    ]);
});

test('lists the checksum of every other file', async () => {
    const { bytes } = await createSavedCopy();

    const expectedLines = readZipEntries(bytes)
        .slice(0, -1)
        .map((entry) => `${computeSha256(entry.bytes)}  ${entry.name}\n`);

    expect(readEntryText(bytes, 'SHA256SUMS')).toBe(expectedLines.join(''));
});

test('rebuilds a stale report first', async () => {
    const { app, record } = await createSavedCopy();
    await app.takePhoto(record.id);

    const [reportEntry] = readZipEntries(await saveCopy(app, record.id));

    const { pdfSummary, revision } = app.getRecord(record.id);
    expect(pdfSummary).toMatchObject({
        revision,
        byteCount: reportEntry.bytes.length,
    });
});

test('holds no draft', async () => {
    const { app, record } = await createSavedCopy();
    const target = { editorName: 'Notes', recordId: record.id, itemId: null };
    app.actions.saveDraft(target, 'Unsaved notes');

    const bytes = await saveCopy(app, record.id);

    expect(Buffer.from(bytes).includes('Unsaved notes')).toBe(false);
});

test('leaves no partial file on a full disk', async () => {
    const { app, record } = await createSavedCopy();
    app.phone.disk.isFull = true;

    await expect(saveCopy(app, record.id)).rejects.toThrow(StorageWriteError);

    expect(listFilePaths(app.phone.disk).join()).not.toMatch(/temporary|zip/);
});

describe('a photo that is left out of the report', () => {
    test.each([
        ['other_license', null],
        ['other_insurance', null],
        ['extra', null],
        ['damage', 'other_license'],
        ['damage', 'paperwork'],
    ])(
        'has no data in the copy with step %s and subject %s',
        async (step, subject) => {
            const { app, photo, recordId } = await launchWithExcludedPhoto(
                step,
                {
                    subject,
                },
            );

            const contents = Buffer.from(await saveCopy(app, recordId));

            const values = [
                'Private',
                photo.id,
                photo.sha256,
                photo.capturedAt,
            ];
            expect(values.filter((value) => contents.includes(value))).toEqual(
                [],
            );
        },
    );

    test('is copied when it cannot show a document', async () => {
        const { app, recordId } = await launchWithExcludedPhoto('damage');

        const bytes = await saveCopy(app, recordId);

        expect(listEntryNames(bytes)).toContain('left-out-001-damage.jpg');
    });

    test('is still counted in a copy of the restored record', async () => {
        const { app, recordId } = await launchWithExcludedPhoto('extra');
        const secondApp = await launchStore();
        await restoreCopy(secondApp, await saveCopy(app, recordId));

        const record = await restoreOnNewPhone(
            await saveCopy(secondApp, recordId),
        );

        expect(record.uncopiedPhotoCount).toBe(1);
    });

    test('is counted as an omitted document, not as missing', async () => {
        const { app, recordId } = await launchWithExcludedPhoto('extra');

        const contents = getCopyContents(
            await app.buildReport(recordId),
            await app.actions.measurePhotos(recordId, createExportOptions()),
        );

        expect(contents).toMatchObject({
            photoCount: 1,
            omittedDocumentCount: 1,
            missingPhotoCount: 0,
        });
    });
});

describe('a missing photo', () => {
    async function saveWithoutFirstPhoto() {
        const { app, record } = await createSavedCopy();

        await app.phone.fileStorage.remove(record.photos[0].filePath);

        return saveCopy(app, record.id);
    }

    test('is counted and not listed', async () => {
        const { record } = readManifest(await saveWithoutFirstPhoto());

        expect(record).toMatchObject({
            photos: [{ filePath: 'photo-002-damage.jpg' }],
            uncopiedPhotoCount: 1,
        });
    });

    test("is not missing from the restored record's report", async () => {
        const app = await launchStore();
        const { id } = await restoreCopy(app, await saveWithoutFirstPhoto());

        const { pdfSummary } = await app.buildReport(id);

        expect(pdfSummary.missingPhotoNumbers).toEqual([]);
    });
});

test('omits a document that the PDF could not print', () => {
    const record = {
        photos: [{ step: 'other_license' }, { step: 'damage' }],
        pdfSummary: { missingPhotoNumbers: [1, 2] },
    };

    expect(getCopyPhotos(record)).toMatchObject([{ step: 'damage' }]);
});

test('a report above the limit for an entry makes the copy too large', () => {
    const record = {
        photos: [],
        pdfSummary: { byteCount: 64_000_001, missingPhotoNumbers: [] },
    };

    expect(getCopyContents(record, {}).isTooLarge).toBe(true);
});
