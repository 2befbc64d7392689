import { screen } from '@testing-library/react-native';
import { interceptStorageCalls } from '../../../test/fakes/phone';
import {
    advanceTimers,
    createPhoneWithRecords,
    getStoredRecord,
    pressButtons,
    relaunchApp,
    renderApp,
    saveForm,
} from '../../../test/render-app';

const PROFILE_BUTTON = 'My vehicle and policy';

function getStoredProfile(phone) {
    return JSON.parse(phone.disk.keyValues.get('profile'));
}

test('the call button dials the saved emergency number', async () => {
    const phone = await renderApp();

    await pressButtons('Settings');
    await saveForm('Emergency number', { 'Emergency number': '000' });
    await pressButtons(
        'Back',
        'I had an accident',
        'Yes',
        'Call emergency services',
    );

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:000');
});

test('a profile change does not alter an existing record', async () => {
    const phone = await renderApp(await createPhoneWithRecords({}));

    await saveForm(PROFILE_BUTTON, { Plate: 'KX-481' });

    expect(getStoredRecord(phone).myDetails.plate).toBe('');
});

describe('the policy expiry', () => {
    async function savePastExpiry() {
        const phone = await renderApp();

        await pressButtons(PROFILE_BUTTON);
        await saveForm(/^Policy expiry/, {
            'Policy expiry picker': '2020-02-29',
        });

        return phone;
    }

    test('can be in the past', async () => {
        expect(getStoredProfile(await savePastExpiry()).policyExpiry).toBe(
            '2020-02-29',
        );
    });

    test('can be cleared', async () => {
        const phone = await savePastExpiry();

        await pressButtons(PROFILE_BUTTON, 'Clear Policy expiry', 'Save');

        expect(getStoredProfile(phone).policyExpiry).toBeNull();
    });
});

describe('with reads that take 6 seconds', () => {
    async function openProfileDuringRead() {
        const phone = await renderApp();

        await saveForm(PROFILE_BUTTON, { Plate: 'KX-481' });

        const delay = new Promise((resolve) => setTimeout(resolve, 6000));

        interceptStorageCalls(phone, (_, args, method) =>
            delay.then(() => method(...args)),
        );
        await relaunchApp(phone);
        await advanceTimers(3000);
        await pressButtons(PROFILE_BUTTON);
    }

    test('the profile has no form before it has loaded', async () => {
        await openProfileDuringRead();

        expect(screen.getByLabelText('Loading saved details')).toBeVisible();
        expect(screen.queryByText('Save')).toBeNull();
    });

    test('the profile form opens with the loaded values', async () => {
        await openProfileDuringRead();

        await advanceTimers(3000);

        expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KX-481');
    });
});

test('the privacy policy opens inside the app', async () => {
    await renderApp();

    await pressButtons('Settings', 'Privacy');

    expect(screen.getByText(/Scenekeep collects no data/)).toBeVisible();
});

test('says to save a copy before changing phones', async () => {
    await renderApp();

    await pressButtons('Settings');

    expect(screen.getByText(/Before you change phones/)).toBeOnTheScreen();
});
