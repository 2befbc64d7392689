import { z } from 'zod';
import {
    createLineSchema,
    createMultilineSchema,
    emergencyNumberSchema,
    phoneSchema,
    plateSchema,
} from './field-schemas';
import {
    formatIsoDate,
    formatTime,
    getAccidentLocalTime,
    toLocalTime,
} from './local-time';
import { injuryAnswerSchema, positionSchema } from './stored-schemas';

export const MAX_LENGTHS = {
    caption: 200,
    location: 500,
    notes: 5000,
    reason: 200,
    statement: 2000,
};

const shortText = createLineSchema(100);
const address = createLineSchema(200);

export const profileFormSchema = z.object({
    fullName: shortText,
    phone: phoneSchema,
    address,
    licenseNumber: shortText,
    plate: plateSchema,
    vehicleMake: shortText,
    vehicleModel: shortText,
    vehicleColor: shortText,
    insurer: shortText,
    policyNumber: shortText,
    policyExpiry: z.iso.date('Choose a valid date.').nullable(),
});

export const driverFormSchema = z.object({
    name: shortText,
    phone: phoneSchema,
    address,
    licenseNumber: shortText,
    insurer: shortText,
    policyNumber: shortText,
});

export const vehicleFormSchema = z.object({
    plate: plateSchema,
    make: shortText,
    model: shortText,
    color: shortText,
});

export const partyFormSchema = vehicleFormSchema
    .extend(driverFormSchema.shape)
    .transform((values) => ({
        driver: driverFormSchema.parse(values),
        vehicle: vehicleFormSchema.parse(values),
    }));

export const witnessFormSchema = z.object({
    name: shortText,
    phone: phoneSchema,
    statement: createMultilineSchema(MAX_LENGTHS.statement),
});

export const personFormSchema = z.object({
    name: shortText,
    phone: phoneSchema,
    position: positionSchema,
    injured: injuryAnswerSchema,
});

export const policeFormSchema = z.object({
    agency: shortText,
    reportNumber: shortText,
    officerName: shortText,
    badgeNumber: shortText,
});

export const safetyFormSchema = z.object({
    injured: injuryAnswerSchema,
    safePlace: z.boolean().nullable(),
});

export const photoFormSchema = z.object({
    // One line, so that it fits the fixed caption band of a photo page.
    caption: createLineSchema(MAX_LENGTHS.caption),
    isExcluded: z.boolean(),
});

export const locationFormSchema = z.object({
    locationText: createLineSchema(MAX_LENGTHS.location),
});

export const notesFormSchema = z.object({
    notes: createMultilineSchema(MAX_LENGTHS.notes),
});

export const emergencyNumberFormSchema = z.object({
    emergencyNumber: emergencyNumberSchema,
});

export function isAccidentTimeChanged(record, { date, time }) {
    return !getAccidentLocalTime(record).startsWith(`${date}T${time}`);
}

export function createAccidentTimeFormSchema(record, clock) {
    function getCurrentLocalTime() {
        return toLocalTime(clock.getTimestamp(), record);
    }

    function isFutureDate({ date }) {
        return date > formatIsoDate(getCurrentLocalTime());
    }

    function isLaterToday({ date, time }) {
        const now = getCurrentLocalTime();

        return date === formatIsoDate(now) && time > formatTime(now);
    }

    return z
        .object({
            date: z.iso.date('Choose a valid date.'),
            time: z.iso.time('Choose a valid time.'),
            reason: createLineSchema(MAX_LENGTHS.reason),
        })
        .superRefine((values, context) => {
            function addError(fieldName, message) {
                context.addIssue({
                    code: 'custom',
                    path: [fieldName],
                    message,
                });
            }

            if (!isAccidentTimeChanged(record, values)) {
                return;
            }

            if (isFutureDate(values)) {
                addError('date', 'This date is in the future.');
            }

            if (isLaterToday(values)) {
                addError('time', 'This time is in the future.');
            }

            if (values.reason === '') {
                addError('reason', 'Give a reason for the change.');
            }
        });
}
