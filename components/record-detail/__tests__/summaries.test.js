import { screen } from '@testing-library/react-native';
import { EMPTY_MOVEMENT } from '../../../lib/domain/movement';
import {
    getTexts,
    pressButtons,
    renderRecordDetail,
    saveForm,
} from '../../../test/render-app';

test.each([
    ['witnesses', 'Add a witness', 'Statement'],
    ['passengers and others', 'Passenger or other person', 'Phone'],
    ['more vehicles', 'Another vehicle', 'Policy number'],
    ['what happened', /^Describe it/, 'In your own words'],
])(
    '"All details" of %s shows selectable values',
    async (sectionName, addButtonName, label) => {
        await renderRecordDetail();
        await saveForm(addButtonName, { [label]: '555 0126' });

        await pressButtons(`All details of ${sectionName}`);

        expect(screen.getAllByText('555 0126').at(-1)).toHaveProp(
            'selectable',
            true,
        );
    },
);

test('without an account, the summary names the vehicle of each movement', async () => {
    await renderRecordDetail({
        movements: {
            mine: { ...EMPTY_MOVEMENT, maneuver: 'parked' },
            other: {
                ...EMPTY_MOVEMENT,
                maneuver: 'passing',
                direction: 'west',
            },
        },
    });

    expect(getTexts(/Parked/)).toEqual([
        'My car: Parked\nOther car: Passing · West',
    ]);
});

test("a vehicle's plate and its driver's name are on separate lines", async () => {
    await renderRecordDetail();

    await saveForm('Another vehicle', { Plate: 'AB 123', Name: 'Lee' });

    expect(getTexts(/AB 123/)).toEqual(['AB 123\nLee']);
});
