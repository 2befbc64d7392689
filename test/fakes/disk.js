/** A phone's persistent state, which outlives any one launch of the app. */
export function createDisk() {
    return {
        /** Bytes by path; null marks a directory. */
        entries: new Map(),
        keyValues: new Map(),
        /** What each key held before its last write, for simulating a rollback. */
        previousKeyValues: new Map(),
        isFull: false,
        rootUri: 'file:///container-a',
    };
}

export function listFilePaths(disk) {
    return [...disk.entries.keys()].filter(
        (path) => disk.entries.get(path) !== null,
    );
}

function readFileText(disk, path) {
    return Buffer.from(disk.entries.get(path)).toString();
}

/** The text of every key and file, by key or path. */
export function readDiskContents(disk) {
    return Object.fromEntries([
        ...disk.keyValues,
        ...listFilePaths(disk).map((path) => [path, readFileText(disk, path)]),
    ]);
}

/** The keys and file paths that have `text` in their name or contents. */
export function searchDisk(disk, text) {
    return Object.entries(readDiskContents(disk))
        .filter((entry) => entry.some((part) => part.includes(text)))
        .map(([name]) => name);
}

export function readStoredRecords(disk) {
    return [...disk.keyValues]
        .filter(([key]) => key.startsWith('record:'))
        .map(([, json]) => JSON.parse(json));
}

export function throwIfFull(disk) {
    if (disk.isFull) {
        throw new Error('ENOSPC: disk.isFull is true');
    }
}
