import { z } from 'zod';
import { createChoiceFormatter, createFacts } from './facts';
import { createChoiceSchema } from './stored-fields';

export const SAFETY_TITLE = 'Safety answers';

export const INJURY_QUESTION = 'Is anyone hurt?';

export const SAFETY_LABELS = {
    injured: 'Anyone hurt',
    safePlace: 'In a safe place',
    // The app cannot know whether a call was made.
    callTapped: 'Call button tapped',
};

export const BOOLEAN_CHOICES = new Map([
    [true, 'Yes'],
    [false, 'No'],
]);

export const INJURY_CHOICES = new Map([
    ['yes', 'Yes'],
    ['no', 'No'],
    ['unsure', 'Not sure'],
]);

export const safetySchema = z.strictObject({
    injured: createChoiceSchema(INJURY_CHOICES),
    safePlace: createChoiceSchema(BOOLEAN_CHOICES),
    // Null only in a record that was rebuilt from sidecars, where it is unknown.
    callTapped: z.boolean().nullable().default(false),
});

export const safetyFormSchema = z.object({
    injured: safetySchema.shape.injured,
    safePlace: safetySchema.shape.safePlace,
});

export function getSafetyFacts(safety) {
    return createFacts(SAFETY_LABELS, safety, {
        injured: createChoiceFormatter(INJURY_CHOICES),
        safePlace: createChoiceFormatter(BOOLEAN_CHOICES),
        callTapped: createChoiceFormatter(BOOLEAN_CHOICES),
    });
}
