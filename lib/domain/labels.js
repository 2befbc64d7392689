import { formatDate } from './local-time';

// Text that both the screens and the report show.

export const NOT_RECORDED = 'Not recorded';

export const STATUS_LABELS = {
    capturing: 'In progress',
    needs_details: 'Needs details',
    complete: 'Complete',
};

export const BOOLEAN_LABELS = new Map([
    [true, 'Yes'],
    [false, 'No'],
]);

export const INJURY_LABELS = new Map([
    ['yes', 'Yes'],
    ['no', 'No'],
    ['unsure', 'Not sure'],
]);

export const POSITION_LABELS = new Map([
    ['my_car', 'In my car'],
    ['another_car', 'In another car'],
    ['on_foot_or_cycling', 'On foot or cycling'],
]);

/** @returns {[label: string, value?: string][]} */
export function getSafetyFacts({ injured, safePlace, callTapped }) {
    return [
        ['Anyone hurt', INJURY_LABELS.get(injured)],
        ['In a safe place', BOOLEAN_LABELS.get(safePlace)],
        // The app cannot know whether a call was made.
        ['Call button tapped', BOOLEAN_LABELS.get(callTapped)],
    ];
}

export function getDriverFacts(driver) {
    return [
        ['Name', driver.name],
        ['Phone', driver.phone],
        ['Address', driver.address],
        ['License number', driver.licenseNumber],
        ['Insurer', driver.insurer],
        ['Policy number', driver.policyNumber],
    ];
}

export function getVehicleFacts(vehicle) {
    return [
        ['Plate', vehicle.plate],
        ['Make', vehicle.make],
        ['Model', vehicle.model],
        ['Color', vehicle.color],
    ];
}

export function getPartyFacts({ driver, vehicle }) {
    return [...getDriverFacts(driver), ...getVehicleFacts(vehicle)];
}

export function getProfileFacts(profile) {
    return [
        ...getDriverFacts({ ...profile, name: profile.fullName }),
        [
            'Policy expiry',
            profile.policyExpiry && formatDate(profile.policyExpiry),
        ],
        ...getVehicleFacts({
            plate: profile.plate,
            make: profile.vehicleMake,
            model: profile.vehicleModel,
            color: profile.vehicleColor,
        }),
    ];
}

export function getPoliceFacts(police) {
    return [
        ['Agency', police.agency],
        ['Report number', police.reportNumber],
        ["Officer's name", police.officerName],
        ['Badge number', police.badgeNumber],
    ];
}

/** otherVehicle is the first other vehicle, so the numbers start at 2. */
export function getPartyTitle(partyIndex) {
    return `Other vehicle ${partyIndex + 2}`;
}

export function formatCount(count, singularNoun) {
    return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function joinNonEmpty(values, separator = ' · ') {
    return values.filter(Boolean).join(separator);
}

export function formatShortId(record) {
    return record.id.slice(0, 8).toUpperCase();
}
