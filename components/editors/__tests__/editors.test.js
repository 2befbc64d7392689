import { screen, userEvent } from '@testing-library/react-native';
import { partySchema } from '../../../lib/domain/party';
import { launchStore } from '../../../test/launch-store';
import {
    chooseOptions,
    createPhone,
    getStoredRecord,
    getTexts,
    pressButtons,
    renderApp,
    renderRecordDetail,
    saveForm,
} from '../../../test/render-app';

test.each([
    [
        'Add the other driver',
        { Phone: '202.555.0126' },
        { otherDriver: { phone: '202 555 0126' } },
    ],
    [
        'Add the other vehicle',
        { Plate: '7trw - 204' },
        { otherVehicle: { plate: '7TRW-204' } },
    ],
    [
        'Add the location',
        { Location: 'Mill Road' },
        { locationText: 'Mill Road' },
    ],
    ['Add notes', { Notes: 'Wet\nroad' }, { notes: 'Wet\nroad' }],
    [
        'Add my vehicle',
        { Address: '4 Birch Lane' },
        { myDetails: { address: '4 Birch Lane' } },
    ],
    [
        'Add a caption',
        { Caption: 'Rear door' },
        { photos: [{ caption: 'Rear door' }] },
    ],
    [
        'Police',
        { 'Report number': '27-114' },
        { police: { reportNumber: '27-114' } },
    ],
    [
        'Another vehicle',
        { Plate: 'ab 1', Name: 'Lee' },
        {
            additionalParties: [
                { vehicle: { plate: 'AB 1' }, driver: { name: 'Lee' } },
            ],
            status: 'needs_details',
        },
    ],
])('%j saves %j', async (buttonName, values, expectedFields) => {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    await saveForm(buttonName, values);

    const { getRecord } = await launchStore(phone);

    expect(getRecord(getStoredRecord(phone).id)).toMatchObject(expectedFields);
});

describe.each([
    ['witness', 'Add a witness', 'witnesses'],
    ['person', 'Passenger or other person', 'people'],
    ['vehicle', 'Another vehicle', 'additionalParties'],
])('a %s', (noun, addButtonName, listName) => {
    test('can be edited', async () => {
        await renderRecordDetail();
        await saveForm(addButtonName, { Name: 'Priya' });

        await saveForm('Priya', { Name: 'Priya Nair' });

        expect(getTexts(/Priya/)).toEqual(['Priya Nair']);
    });

    test('can be deleted without affecting another', async () => {
        await renderRecordDetail();
        await saveForm(addButtonName, { Name: 'Priya' });
        await saveForm(`Add a ${noun}`, { Name: 'Lee' });

        await pressButtons('Priya', `Delete ${noun}`, `Delete ${noun}`);

        expect(getTexts(/Priya|Lee/)).toEqual(['Lee']);
    });

    test('is not added when every field is blank', async () => {
        const phone = await renderRecordDetail();

        await saveForm(addButtonName, { Name: '  ' });

        expect(getStoredRecord(phone)[listName]).toEqual([]);
    });

    test('is removed when every field is cleared', async () => {
        const phone = await renderRecordDetail();
        await saveForm(addButtonName, { Name: 'Priya' });

        await saveForm('Priya', { Name: '' });

        expect(getStoredRecord(phone)[listName]).toEqual([]);
    });
});

test('a person has a position and an injury answer', async () => {
    const phone = await renderRecordDetail();

    await pressButtons('Passenger or other person');
    await chooseOptions('In my car');
    await chooseOptions('Yes');
    await pressButtons('Save');

    expect(getStoredRecord(phone).people).toMatchObject([
        { position: 'my_car', injured: 'yes' },
    ]);
});

test('editing the safety answers keeps callTapped', async () => {
    const phone = await renderRecordDetail({
        safety: { injured: 'yes', safePlace: null, callTapped: true },
    });

    await pressButtons('Edit safety answers');
    await chooseOptions('Not sure');
    await pressButtons('Save');

    expect(getStoredRecord(phone).safety).toMatchObject({
        injured: 'unsure',
        callTapped: true,
    });
});

test('the timeline marks a photo that is left out', async () => {
    await renderRecordDetail({ steps: ['other_license'] });

    await pressButtons('Add a caption');
    await userEvent.press(
        screen.getByRole('switch', { name: 'Leave out of the report' }),
    );
    await pressButtons('Save');

    expect(screen.getByText('left out of report')).toBeVisible();
});

test.each([
    [['Add the other vehicle'], 'License plate'],
    [['Add the other driver'], "Driver's license"],
    [['Add the other driver', 'Next photo, showing 1 of 2'], 'Insurance card'],
])('%j shows the %s photo to type from', async (buttonNames, stepLabel) => {
    await renderRecordDetail({
        steps: ['damage', 'plate', 'other_license', 'other_insurance'],
    });

    await pressButtons(...buttonNames);

    expect(screen.getByLabelText(`Photo: ${stepLabel}`)).toBeOnTheScreen();
});

test('a full list shows its limit instead of a form', async () => {
    const { actions, addRecord, phone } = await launchStore(createPhone());
    const record = await addRecord();
    for (let index = 0; index < 20; index++) {
        await actions.saveListItem(
            'additionalParties',
            { recordId: record.id, id: phone.crypto.createId() },
            partySchema.parse({ vehicle: { plate: `AB ${index}` } }),
        );
    }
    await renderApp(phone);

    await pressButtons('8 Jan 2027', 'Add a vehicle');

    expect(screen.getByText(/up to 20 vehicles/)).toBeVisible();
    expect(screen.queryByLabelText('Plate')).toBeNull();
});

test('a zero-width space as the name does not complete a record', async () => {
    const phone = await renderRecordDetail();
    await saveForm('Add the other vehicle', { Plate: 'AB 1' });

    await saveForm('Add the other driver', { Name: '\u200b' });

    expect(getStoredRecord(phone).status).toBe('needs_details');
});
