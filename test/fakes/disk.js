/** A phone's persistent state, which outlives any one launch of the app. */
export function createDisk() {
    return {
        /** Bytes by path; null marks a directory. */
        entries: new Map(),
        keyValues: new Map(),
        isFull: false,
        rootUri: 'file:///container-a',
    };
}

export function listFilePaths(disk) {
    return [...disk.entries.keys()].filter(
        (path) => disk.entries.get(path) !== null,
    );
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
