import { z } from 'zod';
import { MAX_REASON_LENGTH } from '../domain/accident-time';
import { circumstancesFormSchema } from '../domain/circumstances';
import { claimFormSchema } from '../domain/claim';
import { damageFormSchema } from '../domain/damage';
import { createDriverFormSchema } from '../domain/driver';
import { createLineSchema } from '../domain/field-schemas';
import { locationFormSchema } from '../domain/location';
import { movementFormSchema } from '../domain/movement';
import { clearInvisibleText } from '../domain/normalization';
import { notesFormSchema } from '../domain/notes';
import { personFormSchema } from '../domain/person';
import { photoFormSchema } from '../domain/photo';
import { policeFormSchema } from '../domain/police';
import { createProfileFormSchema } from '../domain/profile';
import { sketchFormSchema } from '../domain/sketch';
import { vehicleFormSchema } from '../domain/vehicle';
import { witnessFormSchema } from '../domain/witness';

const MAX_INVISIBLE_TEXT_LENGTH = 100;

// A date of birth stays valid on a phone whose clock is behind.
const FAR_FUTURE_CLOCK = {
    getTimestamp: () => '9999-12-31T00:00:00.000Z',
    getUtcOffsetMinutes: () => 0,
};

/**
 * A form changes two kinds of text that the app has stored: invisible text,
 * which format 1 kept, and a plate whose upper case is decomposed.
 */
function isEquivalentText(storedValue, formValue) {
    if (typeof storedValue !== 'string') {
        return false;
    }

    return clearInvisibleText(storedValue) === ''
        ? storedValue.length <= MAX_INVISIBLE_TEXT_LENGTH
        : storedValue.normalize() === formValue.normalize();
}

/**
 * Accepts a section that its form would accept. Text is normalized as by the
 * form, since the form's length limits apply only to normalized text.
 */
function createSectionSchema(formSchema) {
    return z.looseObject({}).transform((storedValues) => {
        const changedEntries = Object.entries(
            formSchema.parse(storedValues),
        ).filter(
            ([name, value]) => !isEquivalentText(storedValues[name], value),
        );

        return { ...storedValues, ...Object.fromEntries(changedEntries) };
    });
}

const driverSchema = createSectionSchema(
    createDriverFormSchema(FAR_FUTURE_CLOCK),
);
const vehicleSchema = createSectionSchema(vehicleFormSchema);

const recordTextSchema = z
    .looseObject({
        accidentAtEdited: createSectionSchema(
            z.object({ reason: createLineSchema(MAX_REASON_LENGTH) }),
        ).nullable(),
        myDetails: createSectionSchema(
            createProfileFormSchema(FAR_FUTURE_CLOCK),
        ),
        otherDriver: driverSchema,
        otherVehicle: vehicleSchema,
        additionalParties: z.array(
            z.looseObject({ driver: driverSchema, vehicle: vehicleSchema }),
        ),
        witnesses: z.array(createSectionSchema(witnessFormSchema)),
        people: z.array(createSectionSchema(personFormSchema)),
        police: createSectionSchema(policeFormSchema),
        claim: createSectionSchema(claimFormSchema),
        circumstances: createSectionSchema(circumstancesFormSchema),
        movements: z.record(
            z.string(),
            createSectionSchema(movementFormSchema),
        ),
        damage: z.record(z.string(), createSectionSchema(damageFormSchema)),
        sketch: createSectionSchema(sketchFormSchema).nullable(),
        photos: z.array(createSectionSchema(photoFormSchema)),
    })
    .pipe(createSectionSchema(locationFormSchema))
    .pipe(createSectionSchema(notesFormSchema));

/** Applies each section's form schema. Throws ZodError when one rejects. */
export function sanitizeText(record) {
    return recordTextSchema.parse(record);
}
