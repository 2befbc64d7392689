import { z } from 'zod';
import { createFacts } from './facts';
import { longTextSchema, shortTextSchema } from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const CLAIM_TITLE = 'Claim';

export const CLAIM_LABELS = {
    number: 'Claim number',
    contact: 'Claim contact',
    vehicleLocation: 'Where my car is now',
};

export const claimSchema = z.strictObject({
    number: storedTextSchema,
    contact: storedTextSchema,
    vehicleLocation: storedTextSchema,
});

export const claimFormSchema = z.object({
    number: shortTextSchema,
    contact: longTextSchema,
    vehicleLocation: longTextSchema,
});

export function getClaimFacts(claim) {
    return createFacts(CLAIM_LABELS, claim);
}
