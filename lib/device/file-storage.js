import { Directory, File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { yieldToEventLoop } from '../domain/event-loop';
import { clearCaches } from './caches';
import {
    createParentDirectory,
    getUri,
    prepareDataDirectory,
} from './data-directory';

const WRITE_CHUNK_BYTES = 1024 * 1024;

function getPathInfo(path) {
    return Paths.info(getUri(path));
}

// File and Directory each reject a path of the other kind.
function getEntryClass(path) {
    return getPathInfo(path).isDirectory ? Directory : File;
}

async function exists(path) {
    return getPathInfo(path).exists;
}

async function listNames(path) {
    const directory = new Directory(getUri(path));
    const entries = directory.exists ? await directory.list() : [];

    return entries.map((entry) => entry.name);
}

async function getByteCount(path) {
    const file = new File(getUri(path));
    // The native getter returns null for every failure.
    const byteCount = file.exists ? file.size : null;

    if (byteCount === null) {
        throw new Error(`No readable file at path "${path}"`);
    }

    return byteCount;
}

async function getAvailableByteCount() {
    // iOS returns null for every failure.
    return Paths.availableDiskSpace ?? 0;
}

// expo-crypto hashes only bytes in memory, and blocks the JavaScript thread.
async function computeFileSha256(path) {
    const nativePath = decodeURIComponent(getUri(path).replace('file://', ''));

    return ReactNativeBlobUtil.fs.hash(nativePath, 'sha256');
}

async function readBytes(path) {
    return new File(getUri(path)).bytes();
}

// File.slice reads the whole file first.
async function readByteRange(path, offset, byteCount) {
    const handle = await new File(getUri(path)).open(FileMode.ReadOnly);

    try {
        handle.offset = offset;

        return await handle.readBytes(byteCount);
    } finally {
        await handle.close();
    }
}

// File.write ignores a short write on Android and appends through an API that
// reports no errors on iOS. A FileHandle reports both. Its calls block the
// JavaScript thread in SDK 57 and return promises from SDK 58.
async function writeChunks(path, bytes, fileMode) {
    const file = new File(getUri(path));

    if (!file.exists) {
        await createParentDirectory(path);
        await file.create();
    }

    const handle = await file.open(fileMode);

    try {
        for (let start = 0; start < bytes.length; start += WRITE_CHUNK_BYTES) {
            const end = start + WRITE_CHUNK_BYTES;

            await handle.writeBytes(bytes.subarray(start, end));

            // Android pauses timers in the background, so a write that fits in
            // one chunk must not wait for one.
            if (end < bytes.length) {
                await yieldToEventLoop();
            }
        }
    } finally {
        await handle.close();
    }
}

function writeBytes(path, bytes) {
    return writeChunks(path, bytes, FileMode.Truncate);
}

function appendBytes(path, bytes) {
    return writeChunks(path, bytes, FileMode.Append);
}

async function move(sourcePath, targetPath) {
    if (!getPathInfo(sourcePath).exists) {
        throw new Error(`sourcePath "${sourcePath}" does not exist`);
    }

    // The library would move the source into an existing target directory.
    if (getPathInfo(targetPath).exists) {
        throw new Error(`targetPath "${targetPath}" already exists`);
    }

    const Entry = getEntryClass(sourcePath);

    await createParentDirectory(targetPath);
    await new Entry(getUri(sourcePath)).move(new Entry(getUri(targetPath)));
}

async function remove(path) {
    const Entry = getEntryClass(path);
    const entry = new Entry(getUri(path));

    if (entry.exists) {
        await entry.delete();
    }
}

export const fileStorage = {
    appendBytes,
    clearCaches,
    computeFileSha256,
    exists,
    getAvailableByteCount,
    getByteCount,
    getUri,
    listNames,
    move,
    prepareDataDirectory,
    readByteRange,
    readBytes,
    remove,
    writeBytes,
};
