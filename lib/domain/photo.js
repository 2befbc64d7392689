import { z } from 'zod';
import { CAPTURE_STEPS } from './capture-steps';
import { createLineSchema } from './field-schemas';
import { isImported, SUBJECT_CHOICES } from './photo-subjects';
import {
    createChoiceSchema,
    createListItemSchema,
    storedTextSchema,
    timestampSchema,
} from './stored-fields';

export const PHOTOS_TITLE = 'Photos';
export const IMPORTED_PHOTOS_TITLE = 'Imported photos';

export const MAX_CAPTION_LENGTH = 200;

export const PHOTO_LABELS = {
    subject: 'What does it show?',
    caption: 'Caption',
    isExcluded: 'Leave out of the report',
};

const subjectSchema = createChoiceSchema(SUBJECT_CHOICES);

/** A local time, since a photo file seldom names its time zone. */
export const fileDateSchema = z.iso.datetime({ local: true, precision: 0 });

export const photoSchema = createListItemSchema(
    z.strictObject({
        step: z.enum(Object.keys(CAPTURE_STEPS)),
        subject: subjectSchema,
        filePath: z.string(),
        // Null for an imported photo, whose shutter press the app did not see.
        capturedAt: timestampSchema.nullable(),
        offsetSeconds: z.int().nullable(),
        // Null for a camera photo.
        importedAt: timestampSchema.nullable().default(null),
        fileDate: fileDateSchema.nullable().default(null),
        caption: storedTextSchema,
        width: z.int(),
        height: z.int(),
        sha256: z.string(),
        isExcluded: z.boolean().default(false),
    }),
);

export const photoFormSchema = z.object({
    subject: subjectSchema,
    // One line, so that it fits the fixed caption band of a photo page.
    caption: createLineSchema(MAX_CAPTION_LENGTH),
    isExcluded: z.boolean(),
});

/** True when a photo has the times of a capture or of an import, not a mix. */
export function hasConsistentTimes(photo) {
    const { capturedAt, fileDate, offsetSeconds } = photo;

    return isImported(photo)
        ? capturedAt === null && offsetSeconds === null
        : capturedAt !== null && offsetSeconds !== null && fileDate === null;
}
