import { screen } from '@testing-library/react-native';
import {
    createPhoneWithRecords,
    pressButtons,
    renderApp,
    returnToApp,
} from '../../test/render-app';

test.each([
    ['Home', [], /^17:42 · 0 photos/],
    ['Record detail', [/8 Jan 2027/], 'Fri 8 Jan 2027, 17:42'],
    ['the time editor', [/8 Jan 2027/, 'Edit accident time'], '17:42'],
])('%s follows the 24-hour setting', async (_, buttonNames, expectedText) => {
    const phone = await createPhoneWithRecords({});

    phone.region.uses24HourClock = () => true;
    await renderApp(phone);
    await pressButtons(...buttonNames);

    expect(screen.getByText(expectedText)).toBeVisible();
});

test('a changed hour setting applies on return to the app', async () => {
    const phone = await renderApp(await createPhoneWithRecords({}));

    phone.region.uses24HourClock = () => true;
    await returnToApp();

    expect(screen.getByText(/^17:42/)).toBeVisible();
});
