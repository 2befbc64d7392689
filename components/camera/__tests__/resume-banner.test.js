import { screen } from '@testing-library/react-native';
import {
    createPhoneWithRecords,
    pressButtons,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
    returnToApp,
} from '../../../test/render-app';

const TWO_DAYS_SECONDS = 2 * 24 * 3600;

function queryBanner() {
    return screen.queryByText('Start a new record');
}

function returnAfterSeconds(phone, seconds) {
    phone.clock.advanceSeconds(seconds);

    return returnToApp();
}

test.each([
    ['safety', 'Yes'],
    ['plate', 'Take photo'],
    ['plate', 'Skip'],
    ['plate', 'Dismiss'],
])('at step %s, %j hides the banner', async (currentStep, buttonName) => {
    await renderApp(await createPhoneWithRecords({ currentStep }));

    await pressButtons(buttonName);

    expect(queryBanner()).toBeNull();
});

describe.each([
    ['extra-photo', ['Add more photos']],
    ['Retake', ['View photo: Damage', 'Retake', 'Retake photo']],
])('the %s camera', (_, buttonNames) => {
    async function renderCamera() {
        const phone = await renderRecordDetail({ steps: ['damage'] });

        await pressButtons(...buttonNames);

        return phone;
    }

    test('shows the banner after two days in the background', async () => {
        const phone = await renderCamera();

        await returnAfterSeconds(phone, TWO_DAYS_SECONDS);

        expect(queryBanner()).toBeVisible();
    });

    test('shows no banner after a minute in the background', async () => {
        const phone = await renderCamera();

        await returnAfterSeconds(phone, 60);

        expect(queryBanner()).toBeNull();
    });
});

test('a retake inside the guide shows the banner after two days', async () => {
    const phone = await renderFirstCaptureStep();
    await pressButtons('Take photo', 'View photo: Wide view', 'Retake');

    await returnAfterSeconds(phone, TWO_DAYS_SECONDS);

    expect(queryBanner()).toBeVisible();
});
