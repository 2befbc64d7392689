import { z } from 'zod';
import { isCapturing } from '../domain/record';
import { recordSchema } from '../domain/record-schema';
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

// Names the record to resume, or null, so that a launch need read no other.
const OPEN_GUIDE_KEY = 'open-guide';

const openGuideSchema = z.object({ recordId: z.uuid().nullable() });

export function createRecordRepository(services) {
    const { fileStorage, keyValueStorage } = services;
    let openRecordId = null;

    async function readKey(key, schema) {
        const json = await keyValueStorage.getItem(key);

        return json === null ? null : parseValue(json, schema);
    }

    /** Resolves with null when the key is missing. */
    async function readOpenGuide() {
        const openGuide = await readKey(OPEN_GUIDE_KEY, openGuideSchema);

        openRecordId = openGuide?.recordId;

        return openGuide;
    }

    async function writeOpenGuide(recordId) {
        await keyValueStorage.setItem(
            OPEN_GUIDE_KEY,
            serializeValue({ recordId }),
        );
        openRecordId = recordId;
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
        if (isCapturing(record) && record.id !== openRecordId) {
            await writeOpenGuide(record.id);
        } else if (!isCapturing(record) && record.id === openRecordId) {
            await writeOpenGuide(null);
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
            const key = RECORD_KEY_PREFIX + recordId;
            const tombstonePath = getRecordTombstonePath(recordId);

            try {
                await keyValueStorage.removeItem(key);
            } catch {
                // Removing a key can need the space that the files take.
                await emptyDirectory(fileStorage, tombstonePath);
                await keyValueStorage.removeItem(key);
            }

            // The tombstone goes last, since it hides the key until then.
            await fileStorage.remove(tombstonePath);
        }
    }

    return {
        isMarkedDeleted,
        listRecordIds,
        markDeleted,
        purgeDeletedRecords,
        readCopy,
        readOpenGuide,
        readRecord,
        writeCopy,
        writeRecord,
    };
}
