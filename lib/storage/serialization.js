import { reportUnexpectedError } from '../domain/errors';
import { readText } from './file-operations';
import { SCHEMA_VERSION } from './formats';

/**
 * @typedef {object} ReadResult
 * @property {import('../domain/read-status').ReadStatus} status
 * @property {object | null} value Null when it is absent or unreadable.
 * @property {string | null} json The stored text; null when there is none.
 * @property {Error} [error] The cause of `damaged` or `read_failed`.
 */

/** Throws when `value` is invalid or has an unknown key. */
export function serializeValue(value, { schema }) {
    return JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        ...schema.parse(value),
    });
}

function migrateValue(value, version, migrations) {
    return version === SCHEMA_VERSION
        ? value
        : migrateValue(migrations[version](value), version + 1, migrations);
}

/** @returns {ReadResult} */
export function parseValue(json, { schema, migrations }) {
    if (json === null) {
        return { status: 'loaded', value: null, json };
    }

    try {
        const { schemaVersion, ...fields } = JSON.parse(json);

        if (schemaVersion > SCHEMA_VERSION) {
            return { status: 'newer_version', value: null, json };
        }

        const value = migrateValue(fields, schemaVersion, migrations);

        return { status: 'loaded', value: schema.parse(value), json };
    } catch (error) {
        return { status: 'damaged', value: null, json, error };
    }
}

/** @returns {ReadResult} */
export function handleFailedRead(services, error) {
    reportUnexpectedError(services, error);

    return { status: 'read_failed', value: null, json: null, error };
}

/** Resolves with a ReadResult, and never rejects. */
export async function readKeyValue(services, key, format) {
    try {
        return parseValue(await services.keyValueStorage.getItem(key), format);
    } catch (error) {
        return handleFailedRead(services, error);
    }
}

/**
 * Resolves with a ReadResult, and never rejects. A file with the same text as
 * `knownResult` is not parsed again.
 */
export async function readFileValue(services, path, format, knownResult) {
    try {
        const json = await readText(services.fileStorage, path);

        return json === knownResult?.json
            ? knownResult
            : parseValue(json, format);
    } catch (error) {
        return handleFailedRead(services, error);
    }
}
