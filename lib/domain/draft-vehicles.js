import { getAllVehicles } from './involved-vehicles';
import { retainVehicles } from './sketch-edits';
import { vehicleIdSchema } from './vehicle-ids';

/**
 * Returns a draft's changes without those of a vehicle that `record` no longer
 * has: its damage and movement, a person's `vehicleId` and its sketch item.
 *
 * @param {import('./field-changes').FieldChange[]} changes
 */
export function pruneVehicleChanges(changes, record) {
    const vehicleIds = getAllVehicles(record).map(({ id }) => id);

    function isDeletedVehicleId(value) {
        return (
            !vehicleIds.includes(value) &&
            vehicleIdSchema.safeParse(value).success
        );
    }

    function hasDeletedVehicle({ path, value }) {
        return path[0] === 'vehicleId'
            ? isDeletedVehicleId(value)
            : path.some(isDeletedVehicleId);
    }

    return changes
        .filter((change) => !hasDeletedVehicle(change))
        .map((change) =>
            change.path[0] === 'sketch'
                ? { ...change, value: retainVehicles(change.value, vehicleIds) }
                : change,
        );
}
