import { z } from 'zod';
import { createDriverFormSchema, driverSchema } from './driver';
import { findFact } from './facts';
import { getPartyFacts } from './party';
import { timestampSchema } from './stored-fields';
import { vehicleFormSchema, vehicleSchema } from './vehicle';

// The profile holds a driver's and a vehicle's fields in one flat object.

export const PROFILE_TITLE = 'My vehicle and policy';
export const MY_DETAILS_TITLE = 'My details';
export const MY_VEHICLE_TITLE = 'My vehicle';

const RENAMED_FIELDS = {
    name: 'fullName',
    make: 'vehicleMake',
    model: 'vehicleModel',
    color: 'vehicleColor',
};

/** `fieldName` is a driver's or a vehicle's. */
export function toProfileFieldName(fieldName) {
    return RENAMED_FIELDS[fieldName] ?? fieldName;
}

function toProfileShape(...schemas) {
    return Object.fromEntries(
        schemas
            .flatMap(({ shape }) => Object.entries(shape))
            .map(([name, schema]) => [toProfileFieldName(name), schema]),
    );
}

const profileFieldsSchema = z.strictObject(
    toProfileShape(driverSchema, vehicleSchema),
);

export const profileSchema = profileFieldsSchema.extend({
    updatedAt: timestampSchema,
});

export const EMPTY_PROFILE = profileFieldsSchema.parse({});

export function createProfileFormSchema(clock) {
    return z.object(
        toProfileShape(createDriverFormSchema(clock), vehicleFormSchema),
    );
}

export function toParty(profile) {
    function pickFields({ shape }) {
        return Object.fromEntries(
            Object.keys(shape).map((name) => [
                name,
                profile[toProfileFieldName(name)],
            ]),
        );
    }

    return {
        driver: pickFields(driverSchema),
        vehicle: pickFields(vehicleSchema),
    };
}

/** Unlike another driver's policy expiry, my own is always shown. */
export function getProfileFacts(profile) {
    return getPartyFacts(toParty(profile)).map((fact) =>
        fact.name === 'policyExpiry'
            ? { ...fact, isSupplementary: false }
            : fact,
    );
}

/** Ignores updatedAt. */
export function areProfilesEqual(firstProfile, secondProfile) {
    return Object.keys(EMPTY_PROFILE).every(
        (fieldName) => firstProfile[fieldName] === secondProfile[fieldName],
    );
}

/** The facts of `profile` that `newProfile` changes or clears. */
export function listReplacedFacts(profile, newProfile) {
    const newFacts = getProfileFacts(newProfile);

    return getProfileFacts(profile).filter(
        ({ name, value }) =>
            value !== '' && value !== findFact(newFacts, name).value,
    );
}
