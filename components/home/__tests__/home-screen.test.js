import { screen } from '@testing-library/react-native';
import {
    createPhone,
    createPhoneWithRecords,
    getButton,
    getTexts,
    pressButtons,
    relaunchApp,
    renderApp,
    saveForm,
} from '../../../test/render-app';

const BANNER_TITLE = 'Add your vehicle and policy';

test('lists the three most recent real records', async () => {
    await renderApp(
        await createPhoneWithRecords({}, {}, {}, {}, { isPractice: true }),
    );

    expect(getTexts(/Jan 2027/)).toEqual([
        '11 Jan 2027',
        '10 Jan 2027',
        '9 Jan 2027',
    ]);
});

test('the profile banner stays dismissed after a relaunch', async () => {
    const phone = await renderApp();

    await pressButtons('Dismiss');
    await relaunchApp(phone);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('the profile banner disappears once a profile is saved', async () => {
    await renderApp();

    await saveForm(BANNER_TITLE, { Name: 'Sam Okafor' });

    expect(getButton('I had an accident')).toBeVisible();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test.each([
    ['record:damaged', /1 record could not be opened/],
    ['settings', /emergency number could not be opened/],
])(
    'tells the user when the key %j is unreadable',
    async (key, expectedMessage) => {
        const phone = createPhone();

        phone.disk.keyValues.set(key, '{');
        await renderApp(phone);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
);

test('does not say "No records yet" when the only record is unreadable', async () => {
    const phone = createPhone();
    phone.disk.keyValues.set('record:damaged', '{');

    await renderApp(phone);

    expect(screen.queryByText('No records yet')).toBeNull();
});
