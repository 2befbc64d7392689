import { z } from 'zod';
import { CAPTURE_STEPS } from './capture-steps';
import { createLineSchema } from './field-schemas';
import {
    createListItemSchema,
    storedTextSchema,
    timestampSchema,
} from './stored-fields';

export const MAX_CAPTION_LENGTH = 200;

export const PHOTO_LABELS = {
    caption: 'Caption',
    isExcluded: 'Leave out of the report',
};

export const photoSchema = createListItemSchema(
    z.strictObject({
        step: z.enum(Object.keys(CAPTURE_STEPS)),
        filePath: z.string(),
        capturedAt: timestampSchema,
        offsetSeconds: z.int(),
        caption: storedTextSchema,
        width: z.int(),
        height: z.int(),
        sha256: z.string(),
        isExcluded: z.boolean().default(false),
    }),
);

export const photoFormSchema = z.object({
    // One line, so that it fits the fixed caption band of a photo page.
    caption: createLineSchema(MAX_CAPTION_LENGTH),
    isExcluded: z.boolean(),
});
