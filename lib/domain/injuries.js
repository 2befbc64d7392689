import { getAllVehicles } from './involved-vehicles';
import { POSITION_CHOICES } from './person';
import { INJURY_CHOICES, INJURY_QUESTION } from './safety';
import { joinNonEmpty } from './text-format';

/**
 * What the record says about one person's injuries.
 *
 * @typedef {object} Injury
 * @property {string} name
 * @property {string} role Such as "Driver of my car"; '' when not recorded.
 * @property {string} description
 * @property {'yes' | 'no' | 'unsure'} injured
 */

export const INJURIES_TITLE = 'Injuries';

const SUMMARIES_BY_SAFETY_ANSWER = {
    yes: 'Reported, with no details',
    no: 'None reported',
    unsure: 'Not sure',
};

// A driverInjuries value that denies an injury. It is printed, but not counted.
const NO_INJURY_PATTERN =
    /^(no|none|nothing|no injur(y|ies)|not (hurt|injured)|n\/?a|-+)\.?$/i;

function toDriverInjury({ title, driver, movement }) {
    return {
        name: driver.name,
        role: `Driver of ${title.toLowerCase()}`,
        description: movement.driverInjuries,
        injured: NO_INJURY_PATTERN.test(movement.driverInjuries) ? 'no' : 'yes',
    };
}

function toPersonInjury(person, vehicles) {
    const vehicle =
        person.position === 'another_car' &&
        vehicles.find(({ id }) => id === person.vehicleId);

    return {
        name: person.name,
        role: vehicle
            ? `In ${vehicle.title.toLowerCase()}`
            : (POSITION_CHOICES.get(person.position) ?? ''),
        description: person.injuries,
        injured: person.injured ?? 'yes',
    };
}

function isPossiblyHurt({ injured, injuries }) {
    return injured === null ? injuries !== '' : injured !== 'no';
}

/** @returns {Injury[]} The drivers, then the other people. */
export function listInjuries(record) {
    const vehicles = getAllVehicles(record);

    return [
        ...vehicles
            .filter(({ movement }) => movement.driverInjuries !== '')
            .map(toDriverInjury),
        ...record.people
            .filter(isPossiblyHurt)
            .map((person) => toPersonInjury(person, vehicles)),
    ];
}

function formatPersonCount(count) {
    return count === 1 ? '1 person' : `${count} people`;
}

function formatInjuryCounts(hurtCount, uncertainCount) {
    if (hurtCount === 0) {
        return `Not sure for ${formatPersonCount(uncertainCount)}`;
    }

    return joinNonEmpty(
        [
            `Recorded for ${formatPersonCount(hurtCount)}`,
            uncertainCount > 0 && `not sure for ${uncertainCount}`,
        ],
        ', ',
    );
}

function describeSafetyAnswer(answer) {
    return `The safety answer to "${INJURY_QUESTION}" was "${INJURY_CHOICES.get(answer)}".`;
}

/**
 * Returns `{ value, note }`, both '' when nothing is recorded. `note` quotes the
 * safety answer when that is the only source, or differs from the injuries.
 */
export function summarizeInjuries(record) {
    const answer = record.safety.injured;
    const note = answer === null ? '' : describeSafetyAnswer(answer);
    const injuries = listInjuries(record).filter(
        ({ injured }) => injured !== 'no',
    );

    if (injuries.length === 0) {
        return { value: SUMMARIES_BY_SAFETY_ANSWER[answer] ?? '', note };
    }

    const hurtCount = injuries.filter(
        ({ injured }) => injured === 'yes',
    ).length;
    const matchingAnswer = hurtCount > 0 ? 'yes' : 'unsure';

    return {
        value: formatInjuryCounts(hurtCount, injuries.length - hurtCount),
        note: answer === matchingAnswer ? '' : note,
    };
}
