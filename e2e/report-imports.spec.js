import { expect } from '@playwright/test';
import { createImages, getImageSize, test } from './support/report-app';

/** Resolves with the id of a record with a camera photo and an imported one. */
async function addRecordWithImport(app, { fileDate, subject = null } = {}) {
    const [importedImage, cameraImage] = await createImages(2);
    const { id } = await app.addRecord({
        steps: ['damage'],
        images: [cameraImage],
    });
    const photo = await app.importPhoto(id, { image: importedImage, fileDate });

    await app.editPhoto(photo, { subject });

    return id;
}

test('the timeline counts an imported photo and gives it no row', async ({
    app,
}) => {
    const recordId = await addRecordWithImport(app);

    const timelinePage = (await app.readReport(recordId)).pages[2];

    expect(timelinePage.text).toContain('1 photo was imported.');
    expect(timelinePage.text).not.toContain('Photo 2');
});

for (const [title, fields, expectedText] of [
    [
        'no subject and no date',
        {},
        'Photo 2 · Imported photo Imported 8 Jan 2027, 17:42:40 File has no date',
    ],
    [
        'a subject and a date',
        { subject: 'my_damage', fileDate: '2027-01-08T09:15:00' },
        'Photo 2 · Damage to my car · imported Imported 8 Jan 2027, 17:42:40 File dated 8 Jan 2027, 09:15:00',
    ],
]) {
    test(`an imported photo with ${title} is marked as imported`, async ({
        app,
    }) => {
        const recordId = await addRecordWithImport(app, fields);

        expect((await app.readReport(recordId)).pages[3].text).toContain(
            expectedText,
        );
    });
}

test('the cover photo follows the subject', async ({ app }) => {
    const recordId = await addRecordWithImport(app, { subject: 'scene_wide' });

    const [cover] = (await app.readReport(recordId)).pages;

    expect(cover.images).toMatchObject([{ pixelWidth: getImageSize(0).width }]);
});

test('paperwork fills a page of its own, after the photo pages', async ({
    app,
}) => {
    const recordId = await addRecordWithImport(app, { subject: 'paperwork' });

    const { images, text } = (await app.readReport(recordId)).pages[4];

    expect(text).toContain('Photo 2 · Paperwork');
    expect(images[0].top - images[0].bottom).toBeGreaterThan(600);
});

test('the timeline counts the photos that a saved copy did not hold', async ({
    app,
}) => {
    const { id } = await app.addRecord({ uncopiedPhotoCount: 2 });

    expect((await app.readReport(id)).pages[2].text).toContain(
        'Evidence timeline 2 photos were not in the saved copy',
    );
});
