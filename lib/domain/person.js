import { z } from 'zod';
import { ADDRESS_LABEL, CONTACT_LABELS } from './contact';
import {
    createChoiceFormatter,
    createFacts,
    createSupplementaryFacts,
} from './facts';
import { longTextSchema, phoneSchema, shortTextSchema } from './field-schemas';
import { INJURY_CHOICES } from './safety';
import { createChoiceSchema, storedTextSchema } from './stored-fields';
import { vehicleIdSchema } from './vehicle-ids';

export const PERSON_TITLE = 'Passenger or other person';
export const PEOPLE_TITLE = 'Passengers and others';

export const PERSON_LABELS = {
    ...CONTACT_LABELS,
    position: 'Where they were',
    injured: 'Hurt',
};

export const MORE_PERSON_LABELS = {
    vehicleId: 'Which car',
    injuries: 'Injuries',
    address: ADDRESS_LABEL,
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
    vehicleId: vehicleIdSchema.nullable().default(null),
    injuries: storedTextSchema,
    address: storedTextSchema,
});

export const EMPTY_PERSON = personSchema.parse({});

export const personFormSchema = z.object({
    name: shortTextSchema,
    phone: phoneSchema,
    position: personSchema.shape.position,
    injured: personSchema.shape.injured,
    vehicleId: personSchema.shape.vehicleId,
    injuries: longTextSchema,
    address: longTextSchema,
});

/** `vehicleChoices` comes from getVehicleChoices. */
export function getPersonFacts(person, vehicleChoices) {
    return [
        ...createFacts(PERSON_LABELS, person, {
            position: createChoiceFormatter(POSITION_CHOICES),
            injured: createChoiceFormatter(INJURY_CHOICES),
        }),
        ...createSupplementaryFacts(MORE_PERSON_LABELS, person, {
            // It stays stored after `position` changes, and would contradict it.
            vehicleId: (id) =>
                (person.position === 'another_car' && vehicleChoices.get(id)) ||
                '',
        }),
    ];
}
