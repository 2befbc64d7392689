import { MAX_REASON_LENGTH } from '../../lib/domain/accident-time';
import { MAX_ACCOUNT_LENGTH } from '../../lib/domain/circumstances';
import {
    MAX_DAMAGE_DESCRIPTION_LENGTH,
    ZONE_CHOICES,
} from '../../lib/domain/damage';
import { MAX_LOCATION_LENGTH } from '../../lib/domain/location';
import { MAX_NOTES_LENGTH } from '../../lib/domain/notes';
import { MAX_CAPTION_LENGTH } from '../../lib/domain/photo';
import { MAX_STATEMENT_LENGTH } from '../../lib/domain/witness';
import { SAMPLE_CIRCUMSTANCES } from './sample-circumstances';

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

const LONG_TEXT = repeatToLength(SENTENCE, 200);

const moreDriverFields = {
    email: NAME.replaceAll(' ', '.'),
    birthDate: '1984-09-30',
    licenseRegion: NAME,
    policyholder: NAME,
    policyStart: '2026-09-30',
    policyExpiry: '2027-09-30',
    insurerCode: IDENTIFIER,
};
const moreVehicleFields = {
    year: '2020',
    vin: repeatToLength('W', 17),
    plateRegion: NAME,
    owner: ADDRESS,
};

const movement = {
    maneuver: 'changing_lanes',
    direction: 'north',
    driverInjuries: LONG_TEXT,
};
const damage = {
    zones: [...ZONE_CHOICES.keys()],
    firstImpactZone: 'front_right',
    description: repeatToLength(SENTENCE, MAX_DAMAGE_DESCRIPTION_LENGTH),
};

const driver = {
    ...moreDriverFields,
    name: NAME,
    phone: PHONE,
    address: ADDRESS,
    licenseNumber: IDENTIFIER,
    insurer: NAME,
    policyNumber: IDENTIFIER,
};
const vehicle = {
    ...moreVehicleFields,
    make: NAME,
    model: NAME,
    color: NAME,
    plate: PLATE,
};

export const LONGEST_PROFILE = {
    ...moreDriverFields,
    ...moreVehicleFields,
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
    claim: { number: IDENTIFIER, contact: ADDRESS, vehicleLocation: ADDRESS },
    circumstances: {
        ...SAMPLE_CIRCUMSTANCES.circumstances,
        account: repeatToLength(SENTENCE, MAX_ACCOUNT_LENGTH),
        otherVehicleDescription: LONG_TEXT,
        otherProperty: LONG_TEXT,
    },
    movements: { mine: movement, other: movement },
    damage: { mine: damage, other: damage },
    sketch: SAMPLE_CIRCUMSTANCES.sketch,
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
        injuries: LONG_TEXT,
        address: ADDRESS,
    },
    witnesses: {
        name: NAME,
        phone: PHONE,
        address: ADDRESS,
        statement: repeatToLength(SENTENCE, MAX_STATEMENT_LENGTH),
    },
};

export const LONGEST_CAPTION = repeatToLength('W', MAX_CAPTION_LENGTH);
export const LONGEST_REASON = repeatToLength(SENTENCE, MAX_REASON_LENGTH);
