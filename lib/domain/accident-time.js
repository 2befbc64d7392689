import { z } from 'zod';
import {
    createLineSchema,
    dateSchema,
    FUTURE_DATE_MESSAGE,
} from './field-schemas';
import {
    formatIsoDate,
    formatTime,
    getAccidentLocalTime,
    toLocalTime,
    toTimestamp,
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

// In any zone, a local time occurs between its instants at these two offsets.
const EXTREME_UTC_OFFSETS_MINUTES = [14 * 60, -12 * 60];

function createReading(localTime, utcOffsetMinutes) {
    return {
        accidentAt: toTimestamp(localTime, { utcOffsetMinutes }),
        utcOffsetMinutes,
    };
}

/** Earliest first. A repeated hour has two readings, and a skipped hour none. */
function listReadings(record, { date, time }, clock) {
    const localTime = `${date}T${time}:00`;
    const hasChangedZone =
        clock.getUtcOffsetMinutes(record.createdAt) !== record.utcOffsetMinutes;

    if (hasChangedZone) {
        return [createReading(localTime, record.utcOffsetMinutes)];
    }

    const zoneOffsets = EXTREME_UTC_OFFSETS_MINUTES.map((utcOffsetMinutes) =>
        clock.getUtcOffsetMinutes(toTimestamp(localTime, { utcOffsetMinutes })),
    );

    return [...new Set(zoneOffsets)]
        .map((utcOffsetMinutes) => createReading(localTime, utcOffsetMinutes))
        .filter(
            ({ accidentAt, utcOffsetMinutes }) =>
                clock.getUtcOffsetMinutes(accidentAt) === utcOffsetMinutes,
        );
}

/**
 * Returns the latest reading of the form's `date` and `time` that is not in the
 * future.
 *
 * @returns {{ accidentAt: string, utcOffsetMinutes: number } | undefined}
 */
export function resolveAccidentTime(record, values, clock) {
    const currentTime = Date.parse(clock.getTimestamp());

    return listReadings(record, values, clock).findLast(
        ({ accidentAt }) => Date.parse(accidentAt) <= currentTime,
    );
}

export function getAccidentTimeValues(record) {
    const localTime = getAccidentLocalTime(record);

    return {
        date: formatIsoDate(localTime),
        time: formatTime(localTime),
        reason: record.accidentAtEdited?.reason ?? '',
    };
}

function getDateTimeErrors(record, values, clock) {
    if (record.accidentAtEdited !== null) {
        return { time: 'The time has already been changed once.' };
    }

    if (resolveAccidentTime(record, values, clock)) {
        return {};
    }

    const today = formatIsoDate(toLocalTime(clock.getTimestamp(), record));

    if (values.date > today) {
        return { date: FUTURE_DATE_MESSAGE };
    }

    return listReadings(record, values, clock).length > 0
        ? { time: 'This time is in the future.' }
        : { time: 'The clocks went forward that day and skipped this time.' };
}

/** Returns the error messages by field name. */
function getErrors(record, values, clock) {
    const { date, time, reason } = getAccidentTimeValues(record);

    if (values.date === date && values.time === time) {
        return values.reason === reason
            ? {}
            : { reason: 'Change the date or time too, or clear the reason.' };
    }

    return {
        ...getDateTimeErrors(record, values, clock),
        ...(values.reason === '' && {
            reason: 'Give a reason for the change.',
        }),
    };
}

const dateTimeSchema = z.object({
    date: dateSchema,
    time: z.iso.time({ precision: -1, error: 'Choose a valid time.' }),
});

export function createAccidentTimeFormSchema(record, clock) {
    return dateTimeSchema
        .extend({ reason: createLineSchema(MAX_REASON_LENGTH) })
        .superRefine((values, context) => {
            // zod also runs a refinement after a format error.
            if (!dateTimeSchema.safeParse(values).success) {
                return;
            }

            const errors = getErrors(record, values, clock);

            for (const [name, message] of Object.entries(errors)) {
                context.addIssue({ code: 'custom', path: [name], message });
            }
        });
}
