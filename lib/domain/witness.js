import { z } from 'zod';
import { CONTACT_LABELS } from './contact';
import { createFacts } from './facts';
import {
    createMultilineSchema,
    phoneSchema,
    shortTextSchema,
} from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const WITNESS_TITLE = 'Witness';
export const WITNESSES_TITLE = 'Witnesses';

export const MAX_STATEMENT_LENGTH = 2000;

export const WITNESS_LABELS = { ...CONTACT_LABELS, statement: 'Statement' };

export const witnessSchema = z.strictObject({
    name: storedTextSchema,
    phone: storedTextSchema,
    statement: storedTextSchema,
});

export const EMPTY_WITNESS = witnessSchema.parse({});

export const witnessFormSchema = z.object({
    name: shortTextSchema,
    phone: phoneSchema,
    statement: createMultilineSchema(MAX_STATEMENT_LENGTH),
});

export function getWitnessFacts(witness) {
    return createFacts(WITNESS_LABELS, witness);
}
