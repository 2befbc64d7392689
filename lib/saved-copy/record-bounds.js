import { z } from 'zod';
import { LIST_LIMITS } from '../domain/list-limits';
import { hasConsistentTimes } from '../domain/photo';
import { getAllListItems } from '../domain/record';
import { timestampSchema } from '../domain/stored-fields';
import { MAX_PHOTO_EDGE } from './limits';

// The stored schema checks structure only. These are the further bounds that
// every record created by the app satisfies.

// Above LIST_LIMITS, which storage format 1 did not have.
const MAX_LIST_LENGTH = 250;

// No time zone has ever been further from UTC.
const MAX_UTC_OFFSET_MINUTES = 16 * 60;

const counterSchema = z.int().min(0).max(1_000_000);
const photoEdgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE);

// An id names a directory, and a file system can ignore case.
const directoryIdSchema = z.uuid().lowercase();

/** A date picker can reach the year 1. */
export const boundedTimestampSchema = timestampSchema
    .max('YYYY-MM-DDTHH:MM:SS.sssZ'.length)
    .refine((timestamp) => timestamp > '0001' && timestamp < '3000');

export const photoSizeSchema = z.object({
    width: photoEdgeSchema,
    height: photoEdgeSchema,
});

function areUnique(values) {
    return new Set(values).size === values.length;
}

function haveUniqueIds(items) {
    return areUnique(items.map(({ id }) => id));
}

function hasUniqueItemIds(record) {
    return haveUniqueIds(getAllListItems(record));
}

function hasBoundedLists(record) {
    return Object.keys(LIST_LIMITS).every(
        (listName) => record[listName].length <= MAX_LIST_LENGTH,
    );
}

const photoBoundsSchema = z
    .looseObject({
        ...photoSizeSchema.shape,
        id: directoryIdSchema,
        capturedAt: boundedTimestampSchema.nullable(),
        importedAt: boundedTimestampSchema.nullable(),
        fileDate: z.string().length('YYYY-MM-DDTHH:MM:SS'.length).nullable(),
    })
    .refine(hasConsistentTimes);

const sketchBoundsSchema = z.object({
    items: z.array(z.object({ id: counterSchema })).refine(haveUniqueIds),
});

export const recordBoundsSchema = z
    .looseObject({
        id: directoryIdSchema,
        accidentAt: boundedTimestampSchema,
        accidentAtEdited: z
            .object({ original: boundedTimestampSchema })
            .nullable(),
        createdAt: boundedTimestampSchema,
        updatedAt: boundedTimestampSchema,
        utcOffsetMinutes: z
            .int()
            .min(-MAX_UTC_OFFSET_MINUTES)
            .max(MAX_UTC_OFFSET_MINUTES),
        uncopiedPhotoCount: counterSchema,
        damage: z.record(
            z.string(),
            z.object({ zones: z.array(z.string()).refine(areUnique) }),
        ),
        sketch: sketchBoundsSchema.nullable(),
        // One entry for each photo, so that the ZIP's limits bound the photos.
        photos: z
            .array(photoBoundsSchema)
            .refine((photos) =>
                areUnique(photos.map((photo) => photo.filePath)),
            ),
    })
    .refine(hasUniqueItemIds)
    .refine(hasBoundedLists);
