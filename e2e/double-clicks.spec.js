import { expect } from '@playwright/test';
import { test } from './support/app-fixture';

test.beforeEach(({ app }) => app.open());

test('"Delete record" does not confirm its own sheet', async ({ app }) => {
    await app.openEmptyRecord();

    await app.pressTwice('Delete record');

    await expect(app.getText('Delete this record?')).toBeVisible();
});

test('Skip moves one step', async ({ app }) => {
    await app.openCamera();

    await app.pressTwice('Skip');

    await expect(app.getText(/^Photograph the other car$/)).toBeVisible();
});

test('Help does not close its sheet through the backdrop', async ({ app }) => {
    await app.openCamera();

    await app.pressTwice('Help');

    await expect(app.getButton('Call emergency services')).toBeVisible();
});

test('a closing sheet ignores clicks', async ({ app }) => {
    await app.pressButtons('I had an accident', 'Close');
    const finishButton = await app.getButton('Finish now').elementHandle();

    await app.pressButtons('Keep going');
    await finishButton.evaluate((button) => button.click());

    await app.getText('Finish the guide?').waitFor({ state: 'hidden' });
    await expect(app.getButton('Not sure')).toBeVisible();
});

test('a row does not focus a field of the editor that it opens', async ({
    app,
}) => {
    await app.openEmptyRecord();

    await app.pressTwice('Driver left, or no other vehicle?');

    await expect(
        app.phone.getByRole('textbox', { name: 'In your own words' }),
    ).not.toBeFocused();
});
