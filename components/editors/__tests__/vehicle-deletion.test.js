import { screen, userEvent } from '@testing-library/react-native';
import { searchDisk } from '../../../test/fakes/disk';
import {
    chooseOptions,
    fillFields,
    getStoredRecord,
    pressButtons,
    renderRecordDetail,
    saveForm,
} from '../../../test/render-app';

const VEHICLE_TITLE = 'Other vehicle 2';

async function renderThreeVehicleRecord() {
    const phone = await renderRecordDetail();

    await saveForm('Another vehicle', { Plate: 'AB 123' });

    return phone;
}

async function typeDamage(description) {
    await pressButtons(/^Mark the damage/);
    await chooseOptions(VEHICLE_TITLE);
    await fillFields({ 'Visible damage': description });
}

function keepDraftAndDeleteVehicle() {
    return pressButtons(
        'Back',
        'Go back and finish later',
        'AB 123',
        'Delete vehicle',
        'Delete vehicle',
    );
}

test("removes the vehicle's text from a damage draft", async () => {
    const phone = await renderThreeVehicleRecord();
    await typeDamage('Cracked mirror');

    await keepDraftAndDeleteVehicle();

    expect(searchDisk(phone.disk, 'Cracked mirror')).toEqual([]);
});

test("removes only the vehicle's text from a description draft", async () => {
    const phone = await renderThreeVehicleRecord();
    await pressButtons(/^Describe it/);
    await fillFields({ 'In your own words': 'I had stopped' });
    await userEvent.paste(
        screen.getAllByLabelText("Driver's injuries").at(-1),
        'Broken wrist',
    );

    await keepDraftAndDeleteVehicle();

    expect(searchDisk(phone.disk, 'Broken wrist')).toEqual([]);
    expect(searchDisk(phone.disk, 'I had stopped')).not.toEqual([]);
});

test("removes the vehicle from a person's draft", async () => {
    const phone = await renderThreeVehicleRecord();
    await pressButtons('Passenger or other person');
    await chooseOptions('In another car', VEHICLE_TITLE);

    await keepDraftAndDeleteVehicle();
    await pressButtons(/Unsaved changes/, 'Save');

    expect(getStoredRecord(phone).people).toMatchObject([
        { position: 'another_car', vehicleId: null },
    ]);
});

test('removes the vehicle from a sketch draft', async () => {
    const phone = await renderThreeVehicleRecord();
    await pressButtons(/^Sketch the scene/, 'Add bicycle');

    await keepDraftAndDeleteVehicle();
    await pressButtons(/Unsaved changes/, 'Save');

    expect(getStoredRecord(phone).sketch.items).toMatchObject([
        { vehicleId: 'mine' },
        { vehicleId: 'other' },
        { type: 'bicycle' },
    ]);
});

test('clearing the fields of a vehicle that has damage needs a confirmation', async () => {
    const phone = await renderThreeVehicleRecord();
    await typeDamage('Cracked mirror');
    await pressButtons('Save');

    await saveForm('AB 123', { Plate: '' });

    expect(screen.getByText('Delete this vehicle?')).toBeVisible();
    expect(getStoredRecord(phone).additionalParties).toHaveLength(1);
});
