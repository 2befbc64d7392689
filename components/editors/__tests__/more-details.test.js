import { screen } from '@testing-library/react-native';
import { EMPTY_VEHICLE } from '../../../lib/domain/vehicle';
import {
    chooseOptions,
    fillFields,
    pressButtons,
    renderRecordDetail,
    saveForm,
} from '../../../test/render-app';

const RECORD_WITH_YEAR = { otherVehicle: { ...EMPTY_VEHICLE, year: '2018' } };

test('"More details" is collapsed in a form that has none', async () => {
    await renderRecordDetail();

    await pressButtons('Add the other vehicle');

    expect(screen.queryByLabelText('VIN')).toBeNull();
});

test('"More details" stays expanded while its only value is cleared', async () => {
    await renderRecordDetail(RECORD_WITH_YEAR);
    await pressButtons('Edit other vehicle');

    await fillFields({ Year: '' });

    expect(screen.getByLabelText('Year')).toBeVisible();
});

test('"More details" is collapsed on Record detail', async () => {
    await renderRecordDetail(RECORD_WITH_YEAR);

    expect(screen.queryByText('2018')).toBeNull();
});

test('a value on Record detail can be selected', async () => {
    await renderRecordDetail(RECORD_WITH_YEAR);

    await pressButtons('More details');

    expect(screen.getByText('2018')).toHaveProp('selectable', true);
});

test('"Which car" is not asked when there is one other vehicle', async () => {
    await renderRecordDetail();
    await pressButtons('Passenger or other person');

    await chooseOptions('In another car');

    expect(screen.queryByText('Which car')).toBeNull();
});

test('"Which car" is asked when there are two other vehicles', async () => {
    await renderRecordDetail();
    await saveForm('Another vehicle', { Plate: 'AB 123' });
    await pressButtons('Passenger or other person');

    await chooseOptions('In another car');

    expect(
        screen.getByRole('radio', { name: 'Other vehicle 2' }),
    ).toBeVisible();
});

test("a witness's row shows the start of the statement", async () => {
    await renderRecordDetail();

    await saveForm('Add a witness', { Statement: 'I was at\nthe bus stop.' });

    expect(screen.getByText('I was at the bus stop.')).toHaveProp(
        'numberOfLines',
        2,
    );
});
