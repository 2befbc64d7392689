import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from './support/app-fixture';
import {
    createDatedPhoto,
    importPhotos,
    readSamplePhotos,
} from './support/photo-files';
import { readStoredRecords } from './support/stand-in-access';

const KEYBOARD_HEIGHT = 290;
const FIELD_HEIGHT = 120;

async function readStoredFile({ page }, filePath) {
    const bytes = await page.evaluate(
        (path) => window.scenekeepServices.fileStorage.readBytes(path),
        filePath,
    );

    return Buffer.from(bytes);
}

function getPhoto(app, label) {
    return app.phone.getByRole('img', { name: `Photo: ${label}` });
}

async function openViewer(app) {
    await app.open();
    await app.openCamera();
    await app.photographSteps(2);
    await app.pressButtons('View photo: Wide view');
}

async function dragLeft({ page, phone }) {
    const { x, y } = await phone.boundingBox();

    await page.mouse.move(x + 340, y + 400);
    await page.mouse.down();
    await page.mouse.move(x + 40, y + 400, { steps: 10 });
    await page.mouse.up();
}

test('an import is stored upright and reduced, with only its date kept', async ({
    app,
}) => {
    await app.open();
    await app.openCamera();
    await app.finishGuideEarly();

    await importPhotos(app, [await createDatedPhoto()]);

    const [{ photos }] = await readStoredRecords(app);
    const { width, height, exif } = await sharp(
        await readStoredFile(app, photos[0].filePath),
    ).metadata();

    expect({ width, height, exif, fileDate: photos[0].fileDate }).toEqual({
        width: 1920,
        height: 2560,
        exif: undefined,
        fileDate: '2027-01-08T17:47:03',
    });
});

test('a swipe shows the next photo', async ({ app }) => {
    await openViewer(app);

    await dragLeft(app);

    await expect(getPhoto(app, 'Other car')).toBeInViewport({ ratio: 0.99 });
});

test('a swipe pans a zoomed photo instead of leaving it', async ({ app }) => {
    const photo = getPhoto(app, 'Wide view');

    await openViewer(app);
    // The gallery's gesture layer covers the image.
    await photo.dblclick({ force: true });
    await expect
        .poll(async () => (await photo.boundingBox()).width)
        .toBe(6 * 390);

    const { x: initialX } = await photo.boundingBox();

    await dragLeft(app);

    await expect
        .poll(async () => (await photo.boundingBox()).x)
        .toBeLessThan(initialX - 200);
    await expect(app.getText('Photo 1')).toBeVisible();
});

test.describe('the reference photo on the smallest phone', () => {
    test.beforeEach(async ({ app }) => {
        await app.open('small');
        await app.openCamera();
        await app.finishGuideEarly();
        await importPhotos(app, readSamplePhotos('other-license'));
        await app.pressButtons('Add details now', 'Another vehicle');
        await app.fillFields({ 'Policy number': 'HX-55' });
    });

    test('stays in view, and leaves a field above the keyboard', async ({
        app,
    }) => {
        const phoneBox = await app.phone.boundingBox();
        const { y, height } = await app
            .getButton('View full screen')
            .locator('..')
            .boundingBox();
        const keyboardTop = phoneBox.y + phoneBox.height - KEYBOARD_HEIGHT;

        await expect(getPhoto(app, 'Imported photo')).toBeInViewport();
        expect(keyboardTop - (y + height)).toBeGreaterThanOrEqual(FIELD_HEIGHT);
    });

    test('is not covered by its buttons', async ({ app }) => {
        const photoBox = await getPhoto(app, 'Imported photo').boundingBox();
        const buttonBox = await app.getButton('View full screen').boundingBox();

        expect(buttonBox.x).toBeGreaterThanOrEqual(photoBox.x + photoBox.width);
    });
});
