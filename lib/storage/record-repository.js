import { reportUnexpectedError } from '../domain/errors';
import { emptyDirectory, removeEntries } from './file-operations';
import { RECORD_FORMAT } from './formats';
import {
    getNameSuffixes,
    getRecordPath,
    getRecordTombstonePath,
    isExportName,
    NAME_PREFIXES,
    RECORDS_DIRECTORY,
} from './paths';
import { createReplicatedValue } from './replicated-value';
import { migrateSidecars } from './sidecars';

const RECORD_KEY_PREFIX = 'record:';

export function getRecordKey(recordId) {
    return RECORD_KEY_PREFIX + recordId;
}

export function createRecordRepository(services) {
    const { fileStorage, keyValueStorage } = services;

    /** The record's key and copy. */
    function getReplicatedValue(recordId) {
        return createReplicatedValue(services, {
            key: getRecordKey(recordId),
            directory: getRecordPath(recordId),
            baseName: 'record',
            format: RECORD_FORMAT,
            migrateFiles: (record) => migrateSidecars(services, record),
        });
    }

    function listFileNames(recordId) {
        return fileStorage.listNames(getRecordPath(recordId));
    }

    async function listDeletedRecordIds() {
        const names = await fileStorage.listNames('');

        return getNameSuffixes(names, NAME_PREFIXES.tombstone);
    }

    /** The id of everything that has a key or a directory. */
    async function listRecordIds() {
        const keys = await keyValueStorage.getAllKeys();
        const directoryNames = await fileStorage.listNames(RECORDS_DIRECTORY);
        const keyIds = getNameSuffixes(keys, RECORD_KEY_PREFIX);

        return [...new Set([...keyIds, ...directoryNames])];
    }

    /** Removes each PDF and ZIP in `names`, except the one at pdfPath. */
    function removeObsoleteExports({ id, pdfPath }, names) {
        const obsoleteNames = names
            .filter(isExportName)
            .filter((name) => !pdfPath?.startsWith(getRecordPath(id, name)));

        return removeEntries(fileStorage, getRecordPath(id), obsoleteNames);
    }

    function isMarkedDeleted(recordId) {
        return fileStorage.exists(getRecordTombstonePath(recordId));
    }

    /** Removes the record's key and the keys of its drafts. */
    async function removeKeys(recordId) {
        const keys = await keyValueStorage.getAllKeys();

        for (const key of keys) {
            const [, ...segments] = key.split(':');

            if (segments.includes(recordId)) {
                await keyValueStorage.removeItem(key);
            }
        }
    }

    function removeDirectory(recordId) {
        return fileStorage.remove(getRecordPath(recordId));
    }

    async function purgeDeletedRecords() {
        for (const recordId of await listDeletedRecordIds()) {
            const tombstonePath = getRecordTombstonePath(recordId);

            try {
                await removeKeys(recordId);
            } catch (error) {
                reportUnexpectedError(services, error);

                // Removing a key can need the space that the files take.
                await emptyDirectory(fileStorage, tombstonePath);
                await removeKeys(recordId);
            }

            // The tombstone is removed last, since it masks the key until then.
            await fileStorage.remove(tombstonePath);
        }
    }

    return {
        getReplicatedValue,
        isMarkedDeleted,
        listFileNames,
        listRecordIds,
        purgeDeletedRecords,
        removeDirectory,
        removeKeys,
        removeObsoleteExports,
    };
}
