import { randomUUID } from 'node:crypto';
import { launchStore } from '../../../test/launch-store';
import { EMPTY_DAMAGE } from '../../domain/damage';
import { EMPTY_MOVEMENT } from '../../domain/movement';
import { createSketch } from '../../domain/sketch-edits';

const damage = { ...EMPTY_DAMAGE, zones: ['front'] };
const movement = { ...EMPTY_MOVEMENT, maneuver: 'parked' };

let record;

beforeEach(async () => {
    const { actions, addRecord, phone } = await launchStore();
    const { id: recordId } = await addRecord();
    const party = { recordId, id: randomUUID() };

    await actions.saveListItem('additionalParties', party, {
        vehicle: { plate: 'AB 123' },
    });
    await actions.saveListItem(
        'people',
        { recordId, id: randomUUID() },
        { name: 'Ada', vehicleId: party.id },
    );
    await actions.updateRecord(recordId, {
        damage: { mine: damage, [party.id]: damage },
        movements: { mine: movement, [party.id]: movement },
        sketch: createSketch(['mine', party.id]),
    });

    await actions.deleteListItem('additionalParties', party);

    record = (await launchStore(phone)).getRecord(recordId);
});

test('deleting a vehicle removes its damage', () => {
    expect(record.damage).toEqual({ mine: damage });
});

test('deleting a vehicle removes its movement', () => {
    expect(record.movements).toEqual({ mine: movement });
});

test('deleting a vehicle removes its sketch item', () => {
    expect(record.sketch.items).toMatchObject([{ vehicleId: 'mine' }]);
});

test('deleting a vehicle keeps its passenger, without the reference', () => {
    expect(record.people).toMatchObject([{ name: 'Ada', vehicleId: null }]);
});
