import { z } from 'zod';
import { accidentTimeEditSchema } from './accident-time';
import { GUIDE_STEPS } from './capture-steps';
import { circumstancesSchema } from './circumstances';
import { claimSchema } from './claim';
import { damageSchema } from './damage';
import { driverSchema } from './driver';
import { movementSchema } from './movement';
import { partySchema } from './party';
import { personSchema } from './person';
import { photoSchema } from './photo';
import { policeSchema } from './police';
import { profileSchema } from './profile';
import { safetySchema } from './safety';
import { sketchSchema } from './sketch';
import {
    createListItemSchema,
    storedTextSchema,
    timestampSchema,
} from './stored-fields';
import { vehicleSchema } from './vehicle';
import { vehicleIdSchema } from './vehicle-ids';
import { witnessSchema } from './witness';

function createListSchema(fieldsSchema) {
    return z.array(createListItemSchema(fieldsSchema)).default([]);
}

const pdfSummarySchema = z.strictObject({
    revision: z.int(),
    pageCount: z.int(),
    byteCount: z.int(),
    missingPhotoNumbers: z.array(z.int()),
});

export const recordSchema = z.strictObject({
    id: z.uuid(),
    revision: z.int(),
    isPractice: z.boolean(),
    status: z.enum(['capturing', 'needs_details', 'complete']),
    currentStep: z.enum(GUIDE_STEPS).nullable(),
    accidentAt: timestampSchema,
    accidentAtEdited: accidentTimeEditSchema.nullable().default(null),
    utcOffsetMinutes: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    // When the record was last added to a phone from a saved copy.
    restoredAt: timestampSchema.nullable().default(null),
    // Photos of the original record that its saved copy did not hold.
    uncopiedPhotoCount: z.int().default(0),
    // Set when the record is rebuilt from sidecars, until the user dismisses it.
    hasLostDetails: z.boolean().default(false),
    safety: safetySchema.prefault({}),
    myDetails: profileSchema,
    otherDriver: driverSchema.prefault({}),
    otherVehicle: vehicleSchema.prefault({}),
    additionalParties: createListSchema(partySchema),
    witnesses: createListSchema(witnessSchema),
    people: createListSchema(personSchema),
    police: policeSchema.prefault({}),
    claim: claimSchema.prefault({}),
    circumstances: circumstancesSchema.prefault({}),
    movements: z.record(vehicleIdSchema, movementSchema).default({}),
    damage: z.record(vehicleIdSchema, damageSchema).default({}),
    sketch: sketchSchema.nullable().default(null),
    locationText: storedTextSchema,
    notes: storedTextSchema,
    // Array order is capture order, also when the clock moved backwards.
    photos: z.array(photoSchema).default([]),
    pdfPath: z.string().nullable().default(null),
    pdfBuiltAt: timestampSchema.nullable().default(null),
    pdfSummary: pdfSummarySchema.nullable().default(null),
});
