import { z } from 'zod';
import { CONTACT_LABELS } from './contact';
import { createFacts } from './facts';
import { longTextSchema, phoneSchema, shortTextSchema } from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const DRIVER_TITLE = 'Driver and policy';
export const OTHER_DRIVER_TITLE = 'Other driver';

export const DRIVER_LABELS = {
    ...CONTACT_LABELS,
    address: 'Address',
    licenseNumber: 'License number',
    insurer: 'Insurer',
    policyNumber: 'Policy number',
};

export const driverSchema = z.strictObject({
    name: storedTextSchema,
    phone: storedTextSchema,
    address: storedTextSchema,
    licenseNumber: storedTextSchema,
    insurer: storedTextSchema,
    policyNumber: storedTextSchema,
});

export const EMPTY_DRIVER = driverSchema.parse({});

export const driverFormSchema = z.object({
    name: shortTextSchema,
    phone: phoneSchema,
    address: longTextSchema,
    licenseNumber: shortTextSchema,
    insurer: shortTextSchema,
    policyNumber: shortTextSchema,
});

export function getDriverFacts(driver) {
    return createFacts(DRIVER_LABELS, driver);
}
