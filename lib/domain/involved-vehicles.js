import { EMPTY_DAMAGE } from './damage';
import { hasAnyValue } from './facts';
import { EMPTY_MOVEMENT } from './movement';
import { getPartyTitle } from './party';
import { toParty } from './profile';
import { retainVehicles } from './sketch-edits';
import { joinNonEmpty } from './text-format';
import { MY_VEHICLE_ID, OTHER_VEHICLE_ID } from './vehicle-ids';

/**
 * Everything that a record holds about one vehicle.
 *
 * @typedef {object} InvolvedVehicle
 * @property {string} id
 * @property {string} title
 * @property {string} shortTitle Its text in the sketch.
 * @property {object} driver
 * @property {object} vehicle
 * @property {object} movement
 * @property {object} damage
 */

/** @returns {InvolvedVehicle[]} Mine, the other one, then any further ones. */
export function getAllVehicles(record) {
    return [
        {
            id: MY_VEHICLE_ID,
            title: 'My car',
            shortTitle: 'Me',
            ...toParty(record.myDetails),
        },
        {
            id: OTHER_VEHICLE_ID,
            title: 'Other car',
            shortTitle: '1',
            driver: record.otherDriver,
            vehicle: record.otherVehicle,
        },
        ...record.additionalParties.map(({ id, driver, vehicle }, index) => ({
            id,
            title: getPartyTitle(index),
            shortTitle: String(index + 2),
            driver,
            vehicle,
        })),
    ].map((party) => ({
        ...party,
        movement: record.movements[party.id] ?? EMPTY_MOVEMENT,
        damage: record.damage[party.id] ?? EMPTY_DAMAGE,
    }));
}

/** True when the vehicle has a movement, damage or an item in the sketch. */
export function hasCircumstances({ movements, damage, sketch }, vehicleId) {
    return (
        hasAnyValue({ ...movements[vehicleId], ...damage[vehicleId] }) ||
        Boolean(sketch?.items.some((item) => item.vehicleId === vehicleId))
    );
}

/**
 * Omits the other car when the user says that there was none, unless the record
 * holds a value for it.
 *
 * @returns {InvolvedVehicle[]}
 */
export function getInvolvedVehicles(record) {
    const hasOtherVehicle =
        record.circumstances.otherPartyStatus !== 'none' ||
        hasAnyValue([record.otherDriver, record.otherVehicle]) ||
        hasCircumstances(record, OTHER_VEHICLE_ID);

    return getAllVehicles(record).filter(
        ({ id }) => id !== OTHER_VEHICLE_ID || hasOtherVehicle,
    );
}

/** My car, KX-481 */
export function formatVehicleName({ title, vehicle }) {
    return joinNonEmpty([title, vehicle.plate], ', ');
}

export function getVehicleChoices(vehicles) {
    return new Map(vehicles.map(({ id, title }) => [id, title]));
}

/** Returns the changes that remove each reference to a deleted vehicle. */
export function pruneVehicleReferences(record) {
    const vehicleIds = getAllVehicles(record).map(({ id }) => id);

    function pruneEntries(valuesByVehicleId) {
        return Object.fromEntries(
            Object.entries(valuesByVehicleId).filter(([vehicleId]) =>
                vehicleIds.includes(vehicleId),
            ),
        );
    }

    return {
        movements: pruneEntries(record.movements),
        damage: pruneEntries(record.damage),
        sketch: record.sketch && retainVehicles(record.sketch, vehicleIds),
        people: record.people.map((person) =>
            vehicleIds.includes(person.vehicleId)
                ? person
                : { ...person, vehicleId: null },
        ),
    };
}
