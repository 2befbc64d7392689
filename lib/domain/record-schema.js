import { z } from 'zod';
import { accidentTimeEditSchema } from './accident-time';
import { GUIDE_STEPS } from './capture-steps';
import { driverSchema } from './driver';
import { partySchema } from './party';
import { personSchema } from './person';
import { photoSchema } from './photo';
import { policeSchema } from './police';
import { profileSchema } from './profile';
import { safetySchema } from './safety';
import {
    createListItemSchema,
    storedTextSchema,
    timestampSchema,
} from './stored-fields';
import { vehicleSchema } from './vehicle';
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
    safety: safetySchema.prefault({}),
    myDetails: profileSchema,
    otherDriver: driverSchema.prefault({}),
    otherVehicle: vehicleSchema.prefault({}),
    additionalParties: createListSchema(partySchema),
    witnesses: createListSchema(witnessSchema),
    people: createListSchema(personSchema),
    police: policeSchema.prefault({}),
    locationText: storedTextSchema,
    notes: storedTextSchema,
    // Array order is capture order, also when the clock moved backwards.
    photos: z.array(photoSchema).default([]),
    pdfPath: z.string().nullable().default(null),
    pdfBuiltAt: timestampSchema.nullable().default(null),
    pdfSummary: pdfSummarySchema.nullable().default(null),
});
