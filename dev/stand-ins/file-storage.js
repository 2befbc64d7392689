import {
    createStore,
    delMany,
    entries,
    promisifyRequest,
    set,
} from 'idb-keyval';
import { crypto as cryptoService } from '../../lib/device/crypto';
import { throwIfDiskFull } from '../controls';

// A path maps to its file's chunk ids, or to null for a directory. Contents
// are stored apart from paths, so that a move is a rename, as on a phone.
const pathStore = createStore('scenekeep-paths', 'paths');
const chunkStore = createStore('scenekeep-chunks', 'chunks');

// In-memory mirrors of both stores, since getUri is synchronous.
let chunkIdsByPath;
let chunksById;
const objectUrls = new Map();

export async function openFileStorage() {
    chunkIdsByPath = new Map(await entries(pathStore));
    chunksById = new Map(await entries(chunkStore));
}

function getParentPath(path) {
    return path.split('/').slice(0, -1).join('/');
}

function getParentEntries(path) {
    const parentPath = getParentPath(path);

    return parentPath
        ? [[parentPath, null], ...getParentEntries(parentPath)]
        : [];
}

function listSubtree(rootPath) {
    return [...chunkIdsByPath.keys()].filter(
        (path) => path === rootPath || path.startsWith(`${rootPath}/`),
    );
}

function updatePaths({ removedPaths = [], addedEntries = [] }) {
    return pathStore('readwrite', (objectStore) => {
        for (const path of removedPaths) {
            objectStore.delete(path);
            chunkIdsByPath.delete(path);
            objectUrls.delete(path);
        }

        for (const [path, chunkIds] of addedEntries) {
            objectStore.put(chunkIds, path);
            chunkIdsByPath.set(path, chunkIds);
        }

        return promisifyRequest(objectStore.transaction);
    });
}

export function getBlob(path, type) {
    const chunkIds = chunkIdsByPath.get(path);

    if (!chunkIds) {
        throw new Error(`No file at path ${path}`);
    }

    return new Blob(
        chunkIds.map((id) => chunksById.get(id)),
        { type },
    );
}

async function readBlob(blob) {
    return new Uint8Array(await blob.arrayBuffer());
}

function getUri(path) {
    if (!objectUrls.has(path)) {
        const blob = chunkIdsByPath.has(path) ? getBlob(path) : new Blob();

        objectUrls.set(path, URL.createObjectURL(blob));
    }

    return objectUrls.get(path);
}

async function listNames(directory) {
    const prefix = directory === '' ? '' : `${directory}/`;

    return [...chunkIdsByPath.keys()]
        .filter((path) => !path.includes('/', prefix.length))
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
}

async function appendBytes(path, bytes) {
    throwIfDiskFull(path);

    const chunkId = crypto.randomUUID();
    const chunkIds = [...(chunkIdsByPath.get(path) ?? []), chunkId];

    chunksById.set(chunkId, new Blob([bytes]));
    await set(chunkId, chunksById.get(chunkId), chunkStore);
    await updatePaths({
        addedEntries: [...getParentEntries(path), [path, chunkIds]],
    });
}

async function remove(path) {
    if (!chunkIdsByPath.has(path)) {
        return;
    }

    const removedPaths = listSubtree(path);
    const chunkIds = removedPaths.flatMap(
        (removedPath) => chunkIdsByPath.get(removedPath) ?? [],
    );

    await updatePaths({ removedPaths });
    await delMany(chunkIds, chunkStore);
}

async function writeBytes(path, bytes) {
    throwIfDiskFull(path);
    await remove(path);
    await appendBytes(path, bytes);
}

async function move(sourcePath, targetPath) {
    if (!chunkIdsByPath.has(sourcePath) || chunkIdsByPath.has(targetPath)) {
        throw new Error(`Cannot move ${sourcePath} to ${targetPath}`);
    }

    const removedPaths = listSubtree(sourcePath);
    const movedEntries = removedPaths.map((path) => [
        targetPath + path.slice(sourcePath.length),
        chunkIdsByPath.get(path),
    ]);

    await updatePaths({
        removedPaths,
        addedEntries: [...getParentEntries(targetPath), ...movedEntries],
    });
}

export const fileStorage = {
    appendBytes,
    getUri,
    listNames,
    move,
    remove,
    writeBytes,
    exists: async (path) => chunkIdsByPath.has(path),
    getAvailableByteCount: async () => Infinity,
    computeFileSha256: async (path) =>
        cryptoService.computeSha256(await readBlob(getBlob(path))),
    getByteCount: async (path) => getBlob(path).size,
    readBytes: async (path) => readBlob(getBlob(path)),
    readByteRange: async (path, offset, byteCount) =>
        readBlob(getBlob(path).slice(offset, offset + byteCount)),
    // A browser has no backup to opt out of and no native library caches.
    prepareDataDirectory: async () => {},
    clearCaches: async () => {},
};
