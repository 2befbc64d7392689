import { screen } from '@testing-library/react-native';
import {
    createPhoneWithRecords,
    fillFields,
    getStoredRecord,
    pressButtons,
    renderApp,
    saveForm,
} from '../../../test/render-app';

async function renderMyVehicleEditor(valuesByLabel = {}) {
    const phone = await renderApp(await createPhoneWithRecords({}));

    await saveForm('My vehicle and policy', { Plate: 'KX-481' });
    await pressButtons('8 Jan 2027', 'Add my vehicle');
    await fillFields(valuesByLabel);

    return phone;
}

test('fills an empty form without a confirmation', async () => {
    const phone = await renderMyVehicleEditor();

    await pressButtons('Use my saved details', 'Save');

    expect(getStoredRecord(phone).myDetails.plate).toBe('KX-481');
});

test('names the fields that it would replace or clear', async () => {
    await renderMyVehicleEditor({ Insurer: 'Rental', Plate: 'R 1' });

    await pressButtons('Use my saved details');

    expect(
        screen.getByText(/replace or clear: Insurer; Plate\./),
    ).toBeOnTheScreen();
});

test.each([
    ['Cancel', 'Rental'],
    ['Replace details', ''],
])(
    'after %j, a typed field has the value %j',
    async (buttonName, expectedValue) => {
        await renderMyVehicleEditor({ Insurer: 'Rental' });

        await pressButtons('Use my saved details', buttonName);

        expect(screen.getByLabelText('Insurer')).toHaveDisplayValue(
            expectedValue,
        );
    },
);
