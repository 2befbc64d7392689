import {
    Reader,
    Uint8ArrayWriter,
    ZipReader,
} from '@zip.js/zip.js/index-native.cjs';
import { OperationalError } from '../domain/errors';
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_TOTAL_BYTES } from './limits';
import { SavedCopyError } from './saved-copy-error';

const ZIP_SIGNATURE = 'PK';

/** zip.js reads the whole file into memory unless its reader has a `size`. */
class RangeReader extends Reader {
    constructor({ byteCount, readByteRange }) {
        super();
        this.size = byteCount;
        this.readByteRange = readByteRange;
    }

    // The file's own headers supply `offset` and `length`.
    async readUint8Array(offset, length) {
        const byteCount = Math.min(length, this.size - offset);

        if (offset < 0 || byteCount < 0 || byteCount > MAX_ENTRY_BYTES) {
            throw new RangeError(`Cannot read ${length} bytes at ${offset}`);
        }

        return byteCount === 0
            ? new Uint8Array()
            : this.readByteRange(offset, byteCount);
    }
}

/** zip.js reports a malformed file with a plain Error or a RangeError. */
async function classifyZipError(promise) {
    try {
        return await promise;
    } catch (cause) {
        if (cause instanceof OperationalError) {
            throw cause;
        }

        throw new SavedCopyError('damaged', 'The ZIP is malformed', { cause });
    }
}

export function checkTotalSize(byteCount) {
    if (byteCount > MAX_TOTAL_BYTES) {
        throw new SavedCopyError(
            'file_too_large',
            `Expected at most ${MAX_TOTAL_BYTES} bytes, got ${byteCount}`,
        );
    }
}

async function checkSignature({ readByteRange }) {
    const bytes = await readByteRange(0, ZIP_SIGNATURE.length);

    if (String.fromCharCode(...bytes) !== ZIP_SIGNATURE) {
        throw new SavedCopyError('not_a_copy', 'The file has no ZIP signature');
    }
}

function createEntry(zipEntry) {
    return {
        name: zipEntry.filename,
        byteCount: Math.max(zipEntry.compressedSize, zipEntry.uncompressedSize),
        isStored: zipEntry.compressionMethod === 0 && !zipEntry.encrypted,
        readBytes: () =>
            classifyZipError(zipEntry.getData(new Uint8ArrayWriter())),
    };
}

async function listEntries(file) {
    // passThrough never inflates, so an entry cannot exceed its stated size.
    const zipReader = new ZipReader(new RangeReader(file), {
        passThrough: true,
        useWebWorkers: false,
    });
    const entries = [];
    let totalByteCount = 0;

    for await (const zipEntry of zipReader.getEntriesGenerator()) {
        const entry = createEntry(zipEntry);

        if (entries.length === MAX_ENTRY_COUNT) {
            throw new SavedCopyError(
                'too_many_entries',
                `Expected at most ${MAX_ENTRY_COUNT} entries`,
            );
        }

        if (entry.byteCount > MAX_ENTRY_BYTES) {
            throw new SavedCopyError(
                'entry_too_large',
                `Expected at most ${MAX_ENTRY_BYTES} bytes, got ${entry.byteCount}`,
            );
        }

        totalByteCount += entry.byteCount;
        checkTotalSize(totalByteCount);
        entries.push(entry);
    }

    return entries;
}

/**
 * Reads the directory of an untrusted ZIP, given as `{ byteCount,
 * readByteRange(offset, byteCount) }`. Resolves with its entries, each
 * `{ name, byteCount, isStored, readBytes() }`. `isStored` is false for a
 * compressed or encrypted entry.
 */
export async function readZipDirectory(file) {
    checkTotalSize(file.byteCount);
    await checkSignature(file);

    return classifyZipError(listEntries(file));
}
