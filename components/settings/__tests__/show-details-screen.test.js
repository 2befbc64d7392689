import { screen } from '@testing-library/react-native';
import { EMPTY_PROFILE } from '../../../lib/domain/profile';
import { applyTextDirection } from '../../../lib/domain/text-direction';
import { launchStore } from '../../../test/launch-store';
import {
    createPhone,
    getStoredRecord,
    getTexts,
    pressButtons,
    renderApp,
    saveForm,
} from '../../../test/render-app';

const PROFILE = {
    fullName: 'Own name',
    insurer: 'Own insurer',
    address: 'Own address',
    licenseNumber: 'Own license',
};
const FINISH_GUIDE = ['I had an accident', 'Close', 'Finish now'];

async function renderWithProfile() {
    const { actions, phone } = await launchStore(createPhone());

    await actions.saveProfile({ ...EMPTY_PROFILE, ...PROFILE });

    return renderApp(phone);
}

async function readProfile(phone) {
    return (await launchStore(phone)).getState().profile;
}

test.each([[['My vehicle and policy']], [FINISH_GUIDE]])(
    'after %j, omits the address and the license number',
    async (buttonNames) => {
        await renderWithProfile();

        await pressButtons(...buttonNames, 'Show my details');

        expect(getTexts(/^Own/)).toEqual(['Own name', 'Own insurer']);
    },
);

test('shows the address and the license number after a tap', async () => {
    await renderWithProfile();
    await pressButtons(...FINISH_GUIDE, 'Show my details');

    await pressButtons('Show address and license number');

    expect(getTexts(/^Own/)).toEqual(Object.values(PROFILE));
});

test("from Record detail, shows the record's details after a profile change", async () => {
    await renderWithProfile();
    await pressButtons(...FINISH_GUIDE, 'Done for now');
    await saveForm('My vehicle and policy', { Insurer: 'Later insurer' });

    await pressButtons(/8 Jan 2027/, 'Show my details');

    expect(getTexts(/ insurer$/)).toEqual(['Own insurer']);
});

test('"Different car?" changes this record and not the profile', async () => {
    const phone = await renderWithProfile();
    await pressButtons(...FINISH_GUIDE, 'Show my details');

    await saveForm('Different car?', { Insurer: 'Rental insurer' });

    expect(screen.getByText('Rental insurer')).toBeVisible();
    expect(await readProfile(phone)).toMatchObject(PROFILE);
});

test('the first details are saved in the record and as the profile', async () => {
    const phone = await renderApp();
    await pressButtons(...FINISH_GUIDE, 'Show my details');

    await saveForm('Add my details', { Plate: 'KX-481' });

    expect(getStoredRecord(phone).myDetails.plate).toBe('KX-481');
    expect((await readProfile(phone)).plate).toBe('KX-481');
});

test.each(['Show my details', 'Add details now'])(
    '%j keeps the groups of an Arabic-Indic phone number in order',
    async (buttonName) => {
        const phoneNumber = '٠٢٠٢ ٥٥٥ ٠١٤٣';
        await renderApp();
        await saveForm('My vehicle and policy', { Phone: phoneNumber });

        await pressButtons(...FINISH_GUIDE, buttonName);

        expect(getTexts(/٥٥٥/)).toEqual([applyTextDirection(phoneNumber)]);
    },
);
