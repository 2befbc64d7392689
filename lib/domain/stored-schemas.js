import { z } from 'zod';
import { CAPTURE_STEPS, GUIDE_STEPS } from './capture-steps';

// These schemas check structure only. The rules for typed text are in
// form-schemas.js, so that a stricter rule never makes stored data unreadable.
const text = z.string();
const timestamp = z.iso.datetime();

export const injuryAnswerSchema = z.enum(['yes', 'no', 'unsure']).nullable();

export const positionSchema = z
    .enum(['my_car', 'another_car', 'on_foot_or_cycling'])
    .nullable();

export const profileSchema = z.object({
    fullName: text,
    phone: text,
    address: text,
    licenseNumber: text,
    vehicleMake: text,
    vehicleModel: text,
    vehicleColor: text,
    plate: text,
    insurer: text,
    policyNumber: text,
    policyExpiry: z.iso.date().nullable(),
    updatedAt: timestamp,
});

export const settingsSchema = z.object({
    emergencyNumber: z.string().regex(/^\d+$/),
    profileBannerDismissed: z.boolean(),
});

const photoSchema = z.object({
    id: z.uuid(),
    recordId: z.uuid(),
    step: z.enum(Object.keys(CAPTURE_STEPS)),
    filePath: text,
    capturedAt: timestamp,
    offsetSeconds: z.int(),
    caption: text,
    width: z.int(),
    height: z.int(),
    sha256: text,
    isExcluded: z.boolean(),
});

const driverSchema = z.object({
    name: text,
    phone: text,
    address: text,
    licenseNumber: text,
    insurer: text,
    policyNumber: text,
});

const vehicleSchema = z.object({
    make: text,
    model: text,
    color: text,
    plate: text,
});

const listItemSchema = z.object({ id: z.uuid(), recordId: z.uuid() });

const witnessSchema = listItemSchema.extend({
    name: text,
    phone: text,
    statement: text,
});

const personSchema = listItemSchema.extend({
    name: text,
    phone: text,
    position: positionSchema,
    injured: injuryAnswerSchema,
});

const partySchema = listItemSchema.extend({
    driver: driverSchema,
    vehicle: vehicleSchema,
});

export const recordSchema = z.object({
    id: z.uuid(),
    revision: z.int(),
    isPractice: z.boolean(),
    status: z.enum(['capturing', 'needs_details', 'complete']),
    currentStep: z.enum(GUIDE_STEPS).nullable(),
    accidentAt: timestamp,
    accidentAtEdited: z
        .object({ original: timestamp, reason: text })
        .nullable(),
    utcOffsetMinutes: z.int(),
    createdAt: timestamp,
    updatedAt: timestamp,
    safety: z.object({
        injured: injuryAnswerSchema,
        safePlace: z.boolean().nullable(),
        callTapped: z.boolean(),
    }),
    myDetails: profileSchema,
    otherDriver: driverSchema,
    otherVehicle: vehicleSchema,
    additionalParties: z.array(partySchema),
    witnesses: z.array(witnessSchema),
    people: z.array(personSchema),
    police: z.object({
        agency: text,
        reportNumber: text,
        officerName: text,
        badgeNumber: text,
    }),
    locationText: text,
    notes: text,
    // Array order is capture order, whatever the clock did.
    photos: z.array(photoSchema),
    pdfPath: text.nullable(),
    pdfBuiltAt: timestamp.nullable(),
    pdfSummary: z
        .object({
            revision: z.int(),
            pageCount: z.int(),
            byteCount: z.int(),
            missingPhotoNumbers: z.array(z.int()),
        })
        .nullable(),
});

/** Stored beside each photo, so that the photo outlives its record's JSON. */
export const photoSidecarSchema = z.object({
    photo: photoSchema,
    record: recordSchema.pick({
        id: true,
        revision: true,
        isPractice: true,
        createdAt: true,
        utcOffsetMinutes: true,
    }),
});
