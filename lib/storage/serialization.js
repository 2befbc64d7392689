import { z } from 'zod';

const SCHEMA_VERSION = 1;

const versionSchema = z.literal(SCHEMA_VERSION);

export function serializeValue(value) {
    return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Throws when `json` is malformed, of another version or not of `schema`. */
export function parseValue(json, schema) {
    const { schemaVersion, ...value } = JSON.parse(json);

    versionSchema.parse(schemaVersion);

    return schema.parse(value);
}
