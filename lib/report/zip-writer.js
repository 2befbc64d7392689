// The package's React Native build, which needs no WebAssembly. It is named so
// that tests and benchmarks run the same code as a phone.
import {
    configure,
    Uint8ArrayReader,
    ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';
import { throwIfAborted, yieldAndCheckSignal } from './cancellation';
import { computeCrc32 } from './zip-crc32';

// The CRC-32 of one chunk is the longest that the JavaScript thread is blocked.
const CRC_CHUNK_BYTES = 512 * 1024;

// Each output chunk reopens the file, and most photos fit in one of this size.
const OUTPUT_CHUNK_BYTES = 2 * 1024 * 1024;

const ZIP_OPTIONS = {
    // JPEGs and PDFs do not compress further.
    level: 0,
    // Each entry supplies its own CRC-32, as `signature`.
    passThrough: true,
    // A streaming reader finds the end of an uncompressed entry only when the
    // size is in the entry's header.
    dataDescriptor: false,
    // Extractors would convert these UTC fields to the recipient's time zone.
    extendedTimestamp: false,
};

configure({ chunkSize: OUTPUT_CHUNK_BYTES, useWebWorkers: false });

/** zip.js reads a Date in the phone's time zone. */
function createEntryDate(localTime) {
    const [year, month, ...dayAndTime] = localTime.split(/\D/).map(Number);

    return new Date(year, month - 1, ...dayAndTime);
}

async function computeCrc32InChunks(bytes, signal) {
    let crc = 0;

    for (let start = 0; start < bytes.length; start += CRC_CHUNK_BYTES) {
        await yieldAndCheckSignal(signal);
        crc = computeCrc32(bytes.subarray(start, start + CRC_CHUNK_BYTES), crc);
    }

    return crc;
}

/**
 * Streams a ZIP to `writeChunk(bytes)`. Await each call before the next, and
 * only one entry is in memory. Once `signal` is aborted, nothing is written
 * and each call rejects with CancellationError.
 */
export function createZipWriter({ writeChunk, signal }) {
    const pendingChunks = [];
    const zipWriter = new ZipWriter(
        new WritableStream({ write: (chunk) => pendingChunks.push(chunk) }),
        ZIP_OPTIONS,
    );

    // Outside the stream, where zipWriter.add would resolve although the write
    // of the entry's last chunk had failed.
    async function flushChunks() {
        for (const chunk of pendingChunks.splice(0)) {
            throwIfAborted(signal);
            await writeChunk(chunk);
        }
    }

    /** The format rounds localTime down to 2 s, and limits it to 1980–2107. */
    async function addEntry({ name, bytes, localTime }) {
        await zipWriter.add(name, new Uint8ArrayReader(bytes), {
            lastModDate: createEntryDate(localTime),
            signature: await computeCrc32InChunks(bytes, signal),
            uncompressedSize: bytes.length,
        });
        await flushChunks();
    }

    async function closeArchive() {
        await zipWriter.close();
        await flushChunks();
    }

    return { addEntry, closeArchive };
}
