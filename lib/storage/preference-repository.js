import { UnreadableValueError } from '../domain/errors';
import { readText, writeText } from './file-operations';
import { parseValue, serializeValue } from './serialization';

/** Stores the single value of `key`: the profile or the settings. */
export function createPreferenceRepository(services, key, schema) {
    const { fileStorage, keyValueStorage } = services;
    const copyPath = `${key}.json`;
    let isWritable = false;

    async function readCopy() {
        try {
            return parseValue(await readText(fileStorage, copyPath), schema);
        } catch {
            // The copy is missing until the first write, and can be truncated.
            return null;
        }
    }

    /** Resolves with null when there is no value. */
    async function readValue() {
        const json = await keyValueStorage.getItem(key);
        const value =
            json === null ? await readCopy() : parseValue(json, schema);

        isWritable = true;

        return value;
    }

    async function writeValue(value) {
        if (!isWritable) {
            throw new UnreadableValueError(
                `Refusing to overwrite key ${key}, which could not be read`,
            );
        }

        const json = serializeValue(value);

        await keyValueStorage.setItem(key, json);

        try {
            await writeText(fileStorage, copyPath, json);
        } catch {
            // The value is committed; the copy only covers an AsyncStorage reset.
        }
    }

    return { readValue, writeValue };
}
