import { SCHEMA_VERSION } from '../../lib/storage/formats';
import { listFilePaths } from './disk';

/** Ends a truncated key's value, so that a test can recognize it. */
export const TRUNCATION_MARK = '\0';

// `key` is 'profile', 'settings' or 'record:<id>'. Each of these has a copy.

export function findCopyPath(disk, key) {
    const prefix = key.replace(/^record:(.*)/, 'records/$1/record');

    return listFilePaths(disk).find((path) => path.startsWith(prefix));
}

export function resetKeys(disk) {
    disk.keyValues.clear();
}

export function truncateKey(disk, key) {
    disk.keyValues.set(
        key,
        disk.keyValues.get(key).slice(0, -10) + TRUNCATION_MARK,
    );
}

export function rollBackKey(disk, key) {
    const previousValue = disk.previousKeyValues.get(key);

    if (previousValue === undefined) {
        disk.keyValues.delete(key);
    } else {
        disk.keyValues.set(key, previousValue);
    }
}

export function raiseKeyVersion(disk, key) {
    const value = JSON.parse(disk.keyValues.get(key));

    disk.keyValues.set(
        key,
        JSON.stringify({ ...value, schemaVersion: SCHEMA_VERSION + 1 }),
    );
}

export function truncateCopy(disk, key, byteCount = 0) {
    const path = findCopyPath(disk, key);

    if (path) {
        disk.entries.set(path, disk.entries.get(path).slice(0, byteCount));
    }
}

export function removeCopy(disk, key) {
    disk.entries.delete(findCopyPath(disk, key));
}
