import {
    createPhoneWithRecords,
    getStoredRecord,
    pressButtons,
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

test('"Use my saved details" copies the profile into a record', async () => {
    const phone = await renderApp(await createPhoneWithRecords({}));

    await saveForm(PROFILE_BUTTON, { Plate: 'KX-481' });
    await pressButtons(
        '8 Jan 2027',
        'Add my vehicle',
        'Use my saved details',
        'Save',
    );

    expect(getStoredRecord(phone).myDetails.plate).toBe('KX-481');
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
