import { MAX_REASON_LENGTH } from '../../lib/domain/accident-time';
import { MAX_LOCATION_LENGTH } from '../../lib/domain/location';
import { MAX_NOTES_LENGTH } from '../../lib/domain/notes';
import { MAX_CAPTION_LENGTH } from '../../lib/domain/photo';
import { MAX_STATEMENT_LENGTH } from '../../lib/domain/witness';

// Every field at its maximum length, for checking layouts.

function repeatToLength(text, length) {
    return ''.padEnd(length, text);
}

const NAME = repeatToLength(
    'Maximiliana Wolfeschlegelsteinhausenbergerdorff ',
    100,
);
const IDENTIFIER = repeatToLength('WX0123456789', 100);
const ADDRESS = repeatToLength('1600 Old North Riverside Parkway, ', 200);
const PHONE = '+44 (0)20 7946 01234';
const PLATE = 'WWWWWWWWWWWW';
const SENTENCE = 'The car in front slowed for the crossing and then stopped. ';

const driver = {
    name: NAME,
    phone: PHONE,
    address: ADDRESS,
    licenseNumber: IDENTIFIER,
    insurer: NAME,
    policyNumber: IDENTIFIER,
};
const vehicle = { make: NAME, model: NAME, color: NAME, plate: PLATE };

export const LONGEST_PROFILE = {
    fullName: NAME,
    phone: PHONE,
    address: ADDRESS,
    licenseNumber: IDENTIFIER,
    vehicleMake: NAME,
    vehicleModel: NAME,
    vehicleColor: NAME,
    plate: PLATE,
    insurer: NAME,
    policyNumber: IDENTIFIER,
    policyExpiry: '2027-09-30',
};

export const LONGEST_DETAILS = {
    otherDriver: driver,
    otherVehicle: vehicle,
    police: {
        agency: NAME,
        reportNumber: IDENTIFIER,
        officerName: NAME,
        badgeNumber: IDENTIFIER,
    },
    locationText: repeatToLength(SENTENCE, MAX_LOCATION_LENGTH),
    notes: repeatToLength(SENTENCE, MAX_NOTES_LENGTH),
};

export const LONGEST_LIST_ITEMS = {
    additionalParties: { driver, vehicle },
    people: {
        name: NAME,
        phone: PHONE,
        position: 'on_foot_or_cycling',
        injured: 'unsure',
    },
    witnesses: {
        name: NAME,
        phone: PHONE,
        statement: repeatToLength(SENTENCE, MAX_STATEMENT_LENGTH),
    },
};

export const LONGEST_CAPTION = repeatToLength('W', MAX_CAPTION_LENGTH);
export const LONGEST_REASON = repeatToLength(SENTENCE, MAX_REASON_LENGTH);
