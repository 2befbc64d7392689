import { z } from 'zod';
import { NO_PDF } from '../domain/record';
import { RECORD_FORMAT } from '../storage/formats';
import { parseValue, serializeValue } from '../storage/serialization';
import { boundedTimestampSchema } from './record-bounds';
import { sanitizeRecord } from './sanitize-record';
import { SavedCopyError } from './saved-copy-error';

export const MANIFEST_FILE_NAME = 'record.json';

const FORMAT_NAME = 'scenekeep.saved-copy';

// The version of the ZIP's layout. The record has its own schemaVersion.
const FORMAT_VERSION = 1;

const manifestSchema = z.strictObject({
    format: z.literal(FORMAT_NAME),
    formatVersion: z.literal(FORMAT_VERSION),
    savedAt: boundedTimestampSchema,
    record: z.looseObject({}),
});

/** The filePath of each of the record's photos is the name of its ZIP entry. */
export function serializeManifest({ record, savedAt }) {
    const recordJson = serializeValue({ ...record, ...NO_PDF }, RECORD_FORMAT);
    const manifest = {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        savedAt,
        record: JSON.parse(recordJson),
    };

    return JSON.stringify(manifest, null, 2);
}

/** Also true for a manifest that is damaged elsewhere. */
export function isManifestText(text) {
    return text.includes(FORMAT_NAME);
}

function parseUntrustedManifest(json) {
    const manifest = JSON.parse(json);
    const { error, status, value } = parseValue(
        JSON.stringify(manifest.record),
        RECORD_FORMAT,
    );

    if (manifest.formatVersion > FORMAT_VERSION || status === 'newer_version') {
        throw new SavedCopyError(
            'newer_version',
            'formatVersion or record.schemaVersion is above the supported one',
        );
    }

    if (status === 'damaged') {
        throw error;
    }

    const { savedAt } = manifestSchema.parse(manifest);

    return { record: sanitizeRecord(value), savedAt };
}

/** Returns `{ record, savedAt }`, or throws SavedCopyError. */
export function parseManifest(json) {
    try {
        return parseUntrustedManifest(json);
    } catch (cause) {
        if (cause instanceof SavedCopyError) {
            throw cause;
        }

        throw new SavedCopyError(
            'invalid_record',
            `${MANIFEST_FILE_NAME} does not match its schema`,
            { cause },
        );
    }
}
