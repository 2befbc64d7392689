import { expect } from '@playwright/test';
import { test } from './support/app-fixture';
import {
    readStoredRecords,
    rejectDialerCalls,
} from './support/stand-in-access';

const FOURTH_PROMPT = "Photograph their driver's license";

async function interruptFourthStep(app, runHelpAction) {
    await app.pressButtons('Help');
    await runHelpAction();
    await app.phone.getByRole('heading', { name: FOURTH_PROMPT }).waitFor();
}

test.beforeEach(({ app }) => app.open('small'));

test('the guide finishes after five interruptions at its fourth step', async ({
    app,
}) => {
    await app.openCamera();
    await app.photographSteps(3);

    await interruptFourthStep(app, async () => {
        await app.pressButtons('Call emergency services');
        await app.page.getByText('tel:112').waitFor();
        await app.pressButtons('Back to photos');
    });
    await interruptFourthStep(app, () =>
        app.pressButtons(/Show my details/, 'Back'),
    );
    await interruptFourthStep(app, () =>
        app.saveForm(/other driver's number/, {
            Name: 'Jordan Reyes',
            Phone: '555 0142',
        }),
    );
    await interruptFourthStep(app, () =>
        app.saveForm(/Add a witness/, { Name: 'Priya Nair' }),
    );
    await interruptFourthStep(app, () =>
        app.saveForm(/Note where you are/, { Location: 'Mill Road' }),
    );
    await app.photographSteps(4);

    await expect(app.getText('7 photos saved')).toBeVisible();
    await expect
        .poll(() => readStoredRecords(app))
        .toMatchObject([
            {
                status: 'needs_details',
                safety: { callTapped: true },
                otherDriver: { name: 'Jordan Reyes', phone: '555 0142' },
                witnesses: [{ name: 'Priya Nair' }],
                locationText: 'Mill Road',
            },
        ]);
});

test('the Help sheet fits without scrolling', async ({ app }) => {
    await app.openCamera();

    await app.pressButtons('Help');

    await expect(app.getButton('Back to photos')).toBeInViewport({ ratio: 1 });
});

for (const [faultName, buttonName] of [
    ['Camera denied', 'Open settings'],
    ['Camera fails', 'Try again'],
]) {
    test(`the resume banner leaves "${buttonName}" visible`, async ({
        app,
    }) => {
        await app.setFault(faultName);
        await app.openCamera('Practice run');
        await app.getButton(buttonName).waitFor();

        await app.page.reload();

        await expect(app.getButton('Dismiss')).toBeInViewport({ ratio: 1 });
        await expect(app.getButton(buttonName)).toBeInViewport({ ratio: 1 });
    });
}

test('a resumed safety check shows the notice to dial by hand', async ({
    app,
}) => {
    await app.pressButtons('I had an accident', 'Yes');
    await app.open('small');
    await rejectDialerCalls(app);

    await app.pressButtons('Call emergency services');

    await expect(app.getText('dial 112 by hand')).toBeInViewport({ ratio: 1 });
});
