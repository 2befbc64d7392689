import { z } from 'zod';

// Stored schemas check structure only, so that a stricter form rule never makes
// stored data unreadable. A field that an older value lacks takes its default.

export const storedTextSchema = z.string().default('');
export const storedDateSchema = z.iso.date().nullable().default(null);
export const timestampSchema = z.iso.datetime();

/** `choices` maps each value to its label. No choice is null. */
export function createChoiceSchema(choices) {
    return z
        .literal([...choices.keys()])
        .nullable()
        .default(null);
}

/** Adds the ids that each item of a record's list has. */
export function createListItemSchema(fieldsSchema) {
    return fieldsSchema.extend({ id: z.uuid(), recordId: z.uuid() });
}
