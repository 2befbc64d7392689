import { isSectionOmitted } from '../domain/display-status';

const ABSENCE_TEXTS = {
    unknown: {
        otherDriver: 'The other driver left or is unknown.',
        otherVehicle: 'The other vehicle is not identified.',
    },
    none: {
        otherDriver: 'No other vehicle was involved.',
        otherVehicle: 'No other vehicle was involved.',
    },
};

/**
 * The sentence that replaces the empty column of `fieldName`, 'otherDriver' or
 * 'otherVehicle'. Returns null when the column is printed.
 */
export function getAbsenceText(record, fieldName) {
    const { otherPartyStatus } = record.circumstances;
    const isContradicted =
        otherPartyStatus === 'none' && record.additionalParties.length > 0;

    return isSectionOmitted(record, fieldName) && !isContradicted
        ? ABSENCE_TEXTS[otherPartyStatus][fieldName]
        : null;
}
