import { z } from 'zod';
import { ADDRESS_LABEL, CONTACT_LABELS } from './contact';
import { createFacts, createSupplementaryFacts } from './facts';
import {
    createMultilineSchema,
    longTextSchema,
    phoneSchema,
    shortTextSchema,
} from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const WITNESS_TITLE = 'Witness';
export const WITNESSES_TITLE = 'Witnesses';

export const MAX_STATEMENT_LENGTH = 2000;

export const WITNESS_LABELS = { ...CONTACT_LABELS, statement: 'Statement' };

export const MORE_WITNESS_LABELS = { address: ADDRESS_LABEL };

export const witnessSchema = z.strictObject({
    name: storedTextSchema,
    phone: storedTextSchema,
    statement: storedTextSchema,
    address: storedTextSchema,
});

export const EMPTY_WITNESS = witnessSchema.parse({});

export const witnessFormSchema = z.object({
    name: shortTextSchema,
    phone: phoneSchema,
    statement: createMultilineSchema(MAX_STATEMENT_LENGTH),
    address: longTextSchema,
});

export function getWitnessFacts(witness) {
    return [
        ...createFacts(WITNESS_LABELS, witness),
        ...createSupplementaryFacts(MORE_WITNESS_LABELS, witness),
    ];
}
