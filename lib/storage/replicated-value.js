import { UnreadableValueError } from '../domain/errors';
import {
    removeEntries,
    runWithTemporaryPath,
    writeText,
} from './file-operations';
import { SCHEMA_VERSION } from './formats';
import { joinPath, NAME_PREFIXES } from './paths';
import { selectNewestResult } from './replica-selection';
import {
    handleFailedRead,
    parseValue,
    readFileValue,
    readKeyValue,
    serializeValue,
} from './serialization';

const COPY_NAME_SUFFIX = `.v${SCHEMA_VERSION}.json`;

/**
 * A value with a `revision`, stored twice: under `key`, and as a copy in
 * `directory`. Either restores the other. The optional `migrateFiles(value)`
 * must succeed before the directory gets its first copy of SCHEMA_VERSION.
 */
export function createReplicatedValue(
    services,
    { key, directory, baseName, format, migrateFiles },
) {
    const { crypto, fileStorage, keyValueStorage } = services;

    function getCopyName({ revision }) {
        return `${baseName}-${revision}${COPY_NAME_SUFFIX}`;
    }

    function isCopyName(name) {
        return name.startsWith(baseName);
    }

    function createDamagedPath() {
        const name = `${NAME_PREFIXES.damaged}${baseName}-${crypto.createId()}`;

        return joinPath(directory, name);
    }

    async function readCopy(copyName, keyResult) {
        const path = joinPath(directory, copyName);
        const result = await readFileValue(services, path, format, keyResult);

        return { ...result, copyName };
    }

    async function readDirectory(keyResult) {
        try {
            const names = await fileStorage.listNames(directory);
            const copyResults = await Promise.all(
                names
                    .filter(isCopyName)
                    .map((name) => readCopy(name, keyResult)),
            );

            return { names, copyResults };
        } catch (error) {
            return {
                names: [],
                copyResults: [handleFailedRead(services, error)],
            };
        }
    }

    /**
     * Resolves with the newest readable `value`, its `status`, the `names` in
     * the directory and each replica's result. Never rejects or writes.
     */
    async function readReplicas() {
        const keyResult = await readKeyValue(services, key, format);
        const { names, copyResults } = await readDirectory(keyResult);

        return {
            ...selectNewestResult([keyResult, ...copyResults]),
            names,
            keyResult,
            copyResults,
        };
    }

    /** Resolves with the copy's value or null, without waiting for the key. */
    async function readCopyValue() {
        const { copyResults } = await readDirectory();

        return selectNewestResult(copyResults).value;
    }

    /** Keeps damaged text in a file, and refuses to replace a newer version. */
    async function writeKey(value) {
        const json = serializeValue(value, format);
        const oldJson = await keyValueStorage.getItem(key);

        if (json === oldJson) {
            return;
        }

        const { status } = parseValue(oldJson, format);

        if (status === 'newer_version') {
            throw new UnreadableValueError(
                `Key ${key} has a schemaVersion above ${SCHEMA_VERSION}`,
            );
        }

        if (status === 'damaged') {
            await writeText(fileStorage, createDamagedPath(), oldJson);
        }

        await keyValueStorage.setItem(key, json);
    }

    /** The previous copy is removed only after the new one is committed. */
    async function writeCopy(value) {
        const names = await fileStorage.listNames(directory);
        const copyName = getCopyName(value);

        if (!names.some((name) => name.endsWith(COPY_NAME_SUFFIX))) {
            await migrateFiles?.(value);
        }

        if (!names.includes(copyName)) {
            await runWithTemporaryPath(services, async (path) => {
                await writeText(
                    fileStorage,
                    path,
                    serializeValue(value, format),
                );
                await fileStorage.move(path, joinPath(directory, copyName));
            });
        }

        await removeEntries(
            fileStorage,
            directory,
            names.filter((name) => isCopyName(name) && name !== copyName),
        );
    }

    /** Writes the copy into a directory that will be renamed to `directory`. */
    function stageCopy(value, stagingDirectory) {
        return writeText(
            fileStorage,
            joinPath(stagingDirectory, getCopyName(value)),
            serializeValue(value, format),
        );
    }

    /** Rewrites each replica that readReplicas did not find equal to `value`. */
    async function repairReplicas(value, { keyResult, copyResults }) {
        const isCopyCurrent =
            copyResults.length === 1 &&
            copyResults[0].copyName === getCopyName(value) &&
            copyResults[0].status !== 'damaged';

        for (const { copyName, status } of copyResults) {
            if (status === 'damaged') {
                await fileStorage.move(
                    joinPath(directory, copyName),
                    createDamagedPath(),
                );
            }
        }

        if (keyResult.value !== value || !isCopyCurrent) {
            await writeKey(value);
            await writeCopy(value);
        }
    }

    return {
        readCopyValue,
        readReplicas,
        repairReplicas,
        stageCopy,
        writeCopy,
        writeKey,
    };
}
