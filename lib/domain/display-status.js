import { hasAnyValue } from './facts';

export const STATUS_LABELS = {
    capturing: 'In progress',
    needs_details: 'Needs details',
    driver_unknown: 'Driver unknown',
    no_other_vehicle: 'No other vehicle',
    complete: 'Complete',
};

const STATUSES_BY_OTHER_PARTY = {
    unknown: 'driver_unknown',
    none: 'no_other_vehicle',
};

/** The record's status, except that unobtainable details are not asked for. */
export function getDisplayStatus({ status, circumstances }) {
    if (status !== 'needs_details') {
        return status;
    }

    return STATUSES_BY_OTHER_PARTY[circumstances.otherPartyStatus] ?? status;
}

/**
 * True when the user says that the other party is unknown or absent, and
 * `fieldName`, 'otherDriver' or 'otherVehicle', has no value.
 */
export function isSectionOmitted(record, fieldName) {
    return (
        record.circumstances.otherPartyStatus in STATUSES_BY_OTHER_PARTY &&
        !hasAnyValue(record[fieldName])
    );
}
