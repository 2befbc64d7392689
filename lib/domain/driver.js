import { z } from 'zod';
import { ADDRESS_LABEL, CONTACT_LABELS } from './contact';
import { createFacts, createSupplementaryFacts } from './facts';
import {
    createPastDateSchema,
    dateSchema,
    longTextSchema,
    phoneSchema,
    shortTextSchema,
} from './field-schemas';
import { formatDate } from './local-time';
import { storedDateSchema, storedTextSchema } from './stored-fields';

export const DRIVER_TITLE = 'Driver and policy';
export const OTHER_DRIVER_TITLE = 'Other driver';

export const DRIVER_LABELS = {
    ...CONTACT_LABELS,
    address: ADDRESS_LABEL,
    licenseNumber: 'License number',
    insurer: 'Insurer',
    policyNumber: 'Policy number',
};

export const MORE_DRIVER_LABELS = {
    email: 'Email',
    birthDate: 'Date of birth',
    licenseRegion: 'License state or country',
    policyholder: 'Policyholder, if not the driver',
    policyStart: 'Policy start',
    policyExpiry: 'Policy expiry',
    insurerCode: 'Insurer code or green card number',
};

export const driverSchema = z.strictObject({
    name: storedTextSchema,
    phone: storedTextSchema,
    address: storedTextSchema,
    licenseNumber: storedTextSchema,
    insurer: storedTextSchema,
    policyNumber: storedTextSchema,
    email: storedTextSchema,
    birthDate: storedDateSchema,
    licenseRegion: storedTextSchema,
    policyholder: storedTextSchema,
    policyStart: storedDateSchema,
    policyExpiry: storedDateSchema,
    insurerCode: storedTextSchema,
});

export const EMPTY_DRIVER = driverSchema.parse({});

export function createDriverFormSchema(clock) {
    return z.object({
        name: shortTextSchema,
        phone: phoneSchema,
        address: longTextSchema,
        licenseNumber: shortTextSchema,
        insurer: shortTextSchema,
        policyNumber: shortTextSchema,
        email: shortTextSchema,
        birthDate: createPastDateSchema(clock).nullable(),
        licenseRegion: shortTextSchema,
        policyholder: shortTextSchema,
        policyStart: dateSchema.nullable(),
        policyExpiry: dateSchema.nullable(),
        insurerCode: shortTextSchema,
    });
}

export function getDriverFacts(driver) {
    return [
        ...createFacts(DRIVER_LABELS, driver),
        ...createSupplementaryFacts(MORE_DRIVER_LABELS, driver, {
            birthDate: formatDate,
            policyStart: formatDate,
            policyExpiry: formatDate,
        }),
    ];
}
