// Behavior that needs real layout, focus or pointer events.
import { expect } from '@playwright/test';
import { test } from './support/app-fixture';

function getField(app, name) {
    return app.phone.getByRole('textbox', { name, exact: true });
}

test.beforeEach(({ app }) => app.open());

test('swiping a record reveals Delete', async ({ app }) => {
    await app.pressButtons(
        'I had an accident',
        'Close',
        'Finish now',
        'Done for now',
        'All records',
    );

    await app.swipeLeft(/0 photos/);
    await app.pressButtons('Delete', 'Delete record');

    await expect(app.getText('No records yet')).toBeVisible();
});

test('a double tap zooms the photo viewer', async ({ app }) => {
    const photo = app.phone.getByRole('img', { name: 'Photo: Wide view' });

    await app.openCamera();
    await app.pressButtons('Take photo', 'View photo: Wide view');

    // The gallery's gesture layer covers the image.
    await photo.dblclick({ force: true });

    await expect
        .poll(async () => (await photo.boundingBox()).width)
        .toBeGreaterThan(800);
});

test('Return moves to the next field', async ({ app }) => {
    await app.pressButtons('My vehicle and policy');

    await getField(app, 'Name').press('Enter');

    await expect(getField(app, 'Phone')).toBeFocused();
});

test('a failed save scrolls to the first error', async ({ app }) => {
    await app.pressButtons('My vehicle and policy');
    await app.fillFields({ Phone: 'none', Plate: '@', Color: 'Silver' });

    await app.pressButtons('Save');

    await expect(app.getText('Use only digits')).toBeInViewport();
    await expect(getField(app, 'Phone')).toBeFocused();
});

test("a failed save shows the last field's error above Save", async ({
    app,
}) => {
    await app.open('small');
    await app.openEmptyRecord();
    await app.pressButtons(/^Add a witness/, 'More details');
    await app.fillFields({ Address: 'a'.repeat(201) });

    await app.pressButtons('Save');

    await expect(app.getText('Use at most 200')).toBeInViewport({ ratio: 1 });
});

test('a reload resumes the guide with its photos', async ({ app }) => {
    await app.openCamera();
    await app.takePhoto();

    await app.page.reload();

    await expect(app.getThumbnails().locator('img')).toHaveJSProperty(
        'naturalHeight',
        2048,
    );
});
