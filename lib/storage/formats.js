import { z } from 'zod';
import { draftSchema } from '../domain/draft';
import { photoSchema } from '../domain/photo';
import { profileSchema } from '../domain/profile';
import { recordSchema } from '../domain/record-schema';
import { settingsSchema } from '../domain/settings';

export const SCHEMA_VERSION = 2;

/**
 * One kind of stored value.
 *
 * @typedef {object} Format
 * @property {import('zod').ZodType} schema The value at SCHEMA_VERSION.
 * @property {Record<number, (value: object) => object>} migrations Each
 *     converts a value from the version that is its key to the next one.
 */

/** For a version that only adds fields, which take their schema's defaults. */
function keepValue(value) {
    return value;
}

function addRevision(value) {
    return { ...value, revision: 0 };
}

function removeCaption({ photo: { caption, ...photo }, ...sidecar }) {
    return { ...sidecar, photo };
}

export const RECORD_FORMAT = {
    schema: recordSchema,
    migrations: { 1: keepValue },
};

/** A sidecar holds no typed text, so deleted text cannot remain in one. */
export const SIDECAR_FORMAT = {
    schema: z.strictObject({
        photo: photoSchema.omit({ caption: true }),
        record: recordSchema.pick({
            id: true,
            revision: true,
            isPractice: true,
            createdAt: true,
            utcOffsetMinutes: true,
        }),
    }),
    migrations: { 1: removeCaption },
};

export const PROFILE_FORMAT = {
    schema: profileSchema.extend({ revision: z.int() }),
    migrations: { 1: addRevision },
};

export const SETTINGS_FORMAT = {
    schema: settingsSchema.extend({ revision: z.int() }),
    migrations: { 1: addRevision },
};

export const OPEN_GUIDE_FORMAT = {
    schema: z.strictObject({ recordIds: z.array(z.uuid()).max(1) }),
    migrations: {
        1: ({ recordId }) => ({ recordIds: recordId ? [recordId] : [] }),
    },
};

export const RECENT_RECORDS_FORMAT = {
    schema: z.strictObject({ recordIds: z.array(z.uuid()) }),
    migrations: {},
};

export const DRAFT_FORMAT = { schema: draftSchema, migrations: {} };
