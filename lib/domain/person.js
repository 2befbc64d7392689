import { z } from 'zod';
import { CONTACT_LABELS } from './contact';
import { createChoiceFormatter, createFacts } from './facts';
import { phoneSchema, shortTextSchema } from './field-schemas';
import { INJURY_CHOICES } from './safety';
import { createChoiceSchema, storedTextSchema } from './stored-fields';

export const PERSON_TITLE = 'Passenger or other person';
export const PEOPLE_TITLE = 'Passengers and others';

export const PERSON_LABELS = {
    ...CONTACT_LABELS,
    position: 'Where they were',
    injured: 'Hurt',
};

export const POSITION_CHOICES = new Map([
    ['my_car', 'In my car'],
    ['another_car', 'In another car'],
    ['on_foot_or_cycling', 'On foot or cycling'],
]);

export const personSchema = z.strictObject({
    name: storedTextSchema,
    phone: storedTextSchema,
    position: createChoiceSchema(POSITION_CHOICES),
    injured: createChoiceSchema(INJURY_CHOICES),
});

export const EMPTY_PERSON = personSchema.parse({});

export const personFormSchema = z.object({
    name: shortTextSchema,
    phone: phoneSchema,
    position: personSchema.shape.position,
    injured: personSchema.shape.injured,
});

export function getPersonFacts(person) {
    return createFacts(PERSON_LABELS, person, {
        position: createChoiceFormatter(POSITION_CHOICES),
        injured: createChoiceFormatter(INJURY_CHOICES),
    });
}
