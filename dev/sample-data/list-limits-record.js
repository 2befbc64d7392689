import { getAllVehicles } from '../../lib/domain/involved-vehicles';
import { LIST_LIMITS } from '../../lib/domain/list-limits';
import { MAX_SKETCH_ITEM_COUNT } from '../../lib/domain/sketch';
import { addItem, createSketch } from '../../lib/domain/sketch-edits';
import { LONGEST_DETAILS, LONGEST_LIST_ITEMS } from './longest-details';
import { createRecordBuilder } from './record-builder';

function createFullLists(recordId) {
    return Object.fromEntries(
        Object.entries(LIST_LIMITS).map(([listName, length]) => [
            listName,
            Array.from({ length }, () => ({
                ...LONGEST_LIST_ITEMS[listName],
                id: crypto.randomUUID(),
                recordId,
            })),
        ]),
    );
}

function createFullSketch(vehicleIds) {
    return Array(MAX_SKETCH_ITEM_COUNT - vehicleIds.length)
        .fill({ type: 'arrow' })
        .reduce(addItem, createSketch(vehicleIds));
}

/** Adds a record whose lists and sketch all have their maximum length. */
export async function loadListLimits() {
    const { actions, addRecord } = await createRecordBuilder();
    const record = await addRecord({ ageHours: 4, photoCount: 7 });
    const lists = createFullLists(record.id);
    const vehicleIds = getAllVehicles({ ...record, ...lists }).map(
        ({ id }) => id,
    );

    function mapVehicleIdsTo(value) {
        return Object.fromEntries(vehicleIds.map((id) => [id, value]));
    }

    await actions.updateRecord(record.id, {
        ...LONGEST_DETAILS,
        ...lists,
        damage: mapVehicleIdsTo(LONGEST_DETAILS.damage.mine),
        movements: mapVehicleIdsTo(LONGEST_DETAILS.movements.mine),
        sketch: createFullSketch(vehicleIds),
    });
}
