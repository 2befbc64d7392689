import { z } from 'zod';
import { isCapturing } from '../domain/record';
import { recordSchema } from '../domain/stored-schemas';
import {
    emptyDirectory,
    readText,
    removeEntries,
    runWithTemporaryPath,
    writeText,
} from './file-operations';
import {
    getNameSuffixes,
    getRecordCopyName,
    getRecordPath,
    getRecordTombstonePath,
    NAME_PREFIXES,
    RECORDS_DIRECTORY,
} from './paths';
import { parseValue, serializeValue } from './serialization';

const RECORD_KEY_PREFIX = 'record:';

// Names the only record that can be resumed, so a launch need not read the rest.
const LATEST_RECORD_KEY = 'latest-record';

const latestRecordSchema = z.object({ id: z.uuid() });

export function createRecordRepository(services) {
    const { fileStorage, keyValueStorage } = services;
    let latestRecordId = null;

    async function readKey(key, schema) {
        const json = await keyValueStorage.getItem(key);

        return json === null ? null : parseValue(json, schema);
    }

    async function readLatestRecordId() {
        const value = await readKey(LATEST_RECORD_KEY, latestRecordSchema);

        return value?.id ?? null;
    }

    async function listDeletedRecordIds() {
        const names = await fileStorage.listNames('');

        return getNameSuffixes(names, NAME_PREFIXES.tombstone);
    }

    /** Includes records that have a directory but have lost their key. */
    async function listRecordIds() {
        const keys = await keyValueStorage.getAllKeys();
        const directoryNames = await fileStorage.listNames(RECORDS_DIRECTORY);
        const deletedIds = await listDeletedRecordIds();
        const ids = new Set([
            ...getNameSuffixes(keys, RECORD_KEY_PREFIX),
            ...directoryNames,
        ]);

        return [...ids].filter((id) => !deletedIds.includes(id));
    }

    /** Resolves with null when the key is missing. */
    function readRecord(recordId) {
        return readKey(RECORD_KEY_PREFIX + recordId, recordSchema);
    }

    async function writeRecord(record) {
        if (isCapturing(record) && record.id !== latestRecordId) {
            await keyValueStorage.setItem(
                LATEST_RECORD_KEY,
                serializeValue({ id: record.id }),
            );
            latestRecordId = record.id;
        }

        await keyValueStorage.setItem(
            RECORD_KEY_PREFIX + record.id,
            serializeValue(record),
        );
    }

    /** Resolves with null when the record's directory holds no copy. */
    async function readCopy(recordId) {
        const names = await fileStorage.listNames(getRecordPath(recordId));
        const revisions = getNameSuffixes(names, NAME_PREFIXES.recordCopy).map(
            (suffix) => Number.parseInt(suffix, 10),
        );

        if (revisions.length === 0) {
            return null;
        }

        const copyName = getRecordCopyName(Math.max(...revisions));
        const copyPath = getRecordPath(recordId, copyName);

        return parseValue(await readText(fileStorage, copyPath), recordSchema);
    }

    /** AsyncStorage can reset itself; the copy then restores the record. */
    async function writeCopy(record) {
        const directory = getRecordPath(record.id);
        const copyName = getRecordCopyName(record.revision);
        const names = await fileStorage.listNames(directory);

        if (!names.includes(copyName)) {
            await runWithTemporaryPath(services, async (path) => {
                await writeText(fileStorage, path, serializeValue(record));
                await fileStorage.move(path, `${directory}/${copyName}`);
            });
        }

        const olderCopyNames = names.filter(
            (name) =>
                name.startsWith(NAME_PREFIXES.recordCopy) && name !== copyName,
        );

        await removeEntries(fileStorage, directory, olderCopyNames);
    }

    /** Commits a deletion with one rename, which needs no free space. */
    async function markDeleted(recordId) {
        const directory = getRecordPath(recordId);

        if (await fileStorage.exists(directory)) {
            await fileStorage.move(directory, getRecordTombstonePath(recordId));
        } else {
            await keyValueStorage.removeItem(RECORD_KEY_PREFIX + recordId);
        }
    }

    function isMarkedDeleted(recordId) {
        return fileStorage.exists(getRecordTombstonePath(recordId));
    }

    async function purgeDeletedRecords() {
        for (const recordId of await listDeletedRecordIds()) {
            const tombstonePath = getRecordTombstonePath(recordId);

            // The files go first, since removing a key can need free space.
            // The tombstone goes last, since it hides the key until then.
            await emptyDirectory(fileStorage, tombstonePath);
            await keyValueStorage.removeItem(RECORD_KEY_PREFIX + recordId);
            await fileStorage.remove(tombstonePath);
        }
    }

    return {
        isMarkedDeleted,
        listRecordIds,
        markDeleted,
        purgeDeletedRecords,
        readCopy,
        readLatestRecordId,
        readRecord,
        writeCopy,
        writeRecord,
    };
}
