import { parseValue, readKeyValue, serializeValue } from './serialization';

/**
 * A list of record ids, derived from the records, that tells a launch which
 * ones to read first. A lost index is rebuilt, so it has no copy.
 */
export function createRecordIndex(services, key, format) {
    const { keyValueStorage } = services;

    /** Resolves with null when the index is missing or unreadable. */
    async function readRecordIds() {
        const { value } = await readKeyValue(services, key, format);

        return value?.recordIds ?? null;
    }

    async function writeRecordIds(recordIds) {
        const json = serializeValue({ recordIds }, format);
        const oldJson = await keyValueStorage.getItem(key);
        const { status } = parseValue(oldJson, format);

        if (json !== oldJson && status !== 'newer_version') {
            await keyValueStorage.setItem(key, json);
        }
    }

    return { key, readRecordIds, writeRecordIds };
}
