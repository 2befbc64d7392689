import { z } from 'zod';
import { createLineSchema, dateSchema } from './field-schemas';
import {
    formatIsoDate,
    formatTime,
    getAccidentLocalTime,
    toLocalTime,
} from './local-time';
import { timestampSchema } from './stored-fields';

export const ACCIDENT_TIME_TITLE = 'Accident time';

export const MAX_REASON_LENGTH = 200;

export const ACCIDENT_TIME_LABELS = {
    date: 'Date',
    time: 'Time',
    reason: 'Reason',
};

export const accidentTimeEditSchema = z.strictObject({
    original: timestampSchema,
    reason: z.string(),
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
            date: dateSchema,
            time: z.iso.time('Choose a valid time.'),
            reason: createLineSchema(MAX_REASON_LENGTH),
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
