import { z } from 'zod';
import { createMultilineSchema } from './field-schemas';

export const NOTES_LABEL = 'Notes';

export const MAX_NOTES_LENGTH = 5000;

export const notesFormSchema = z.object({
    notes: createMultilineSchema(MAX_NOTES_LENGTH),
});
