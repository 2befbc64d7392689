import {
    Uint8ArrayReader,
    Uint8ArrayWriter,
    ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';
import { readZipEntries } from '../read-zip';
import { computeSha256 } from '../sha256';

/** Each entry has a `name`, `bytes`, and optional `options` for zip.js. */
export async function createZip(entries) {
    const zipWriter = new ZipWriter(new Uint8ArrayWriter(), {
        dataDescriptor: false,
        level: 0,
        useWebWorkers: false,
    });

    for (const { name, bytes, options } of entries) {
        await zipWriter.add(
            name,
            new Uint8ArrayReader(new Uint8Array(bytes)),
            options,
        );
    }

    return zipWriter.close();
}

/** Each entry has one byte, and states `uncompressedSize`. */
export function createZipOfSize(entryCount, uncompressedSize) {
    return createZip(
        Array.from({ length: entryCount }, (_, index) => ({
            name: `file-${index}`,
            bytes: [0],
            options: { passThrough: true, signature: 0, uncompressedSize },
        })),
    );
}

export function rezipCopy(zipBytes, { prefix = '', ...options }) {
    return createZip(
        readZipEntries(zipBytes).map(({ name, bytes }) => ({
            name: prefix + name,
            bytes,
            options,
        })),
    );
}

export function readEntryText(zipBytes, entryName) {
    return readZipEntries(zipBytes)
        .find(({ name }) => name === entryName)
        .bytes.toString();
}

export function readManifest(zipBytes) {
    return JSON.parse(readEntryText(zipBytes, 'record.json'));
}

/** Replaces entries, and leaves SHA256SUMS as it is. Null removes an entry. */
export function replaceEntries(zipBytes, contentsByName) {
    return createZip(
        readZipEntries(zipBytes)
            .filter(({ name }) => contentsByName[name] !== null)
            .map(({ name, bytes }) => ({
                name,
                bytes: Buffer.from(contentsByName[name] ?? bytes),
            })),
    );
}

function setValue(object, [key, ...remainingKeys], value) {
    if (remainingKeys.length > 0) {
        setValue(object[key], remainingKeys, value);
    } else {
        object[key] = value;
    }
}

/**
 * Sets values of record.json by paths such as 'record.photos.0.width', and
 * updates its checksum.
 */
export function editManifest(zipBytes, valuesByPath) {
    const manifest = readManifest(zipBytes);

    for (const [path, value] of Object.entries(valuesByPath)) {
        setValue(manifest, path.split('.'), value);
    }

    const json = JSON.stringify(manifest);

    return replaceEntries(zipBytes, {
        'record.json': json,
        SHA256SUMS: `${computeSha256(json)}  record.json\n`,
    });
}

/** Returns `[path, value]` for every value inside `object`, at any depth. */
export function listValues(object, prefix = '') {
    return Object.entries(object).flatMap(([key, value]) => [
        [prefix + key, value],
        ...(typeof value === 'object' && value !== null
            ? listValues(value, `${prefix}${key}.`)
            : []),
    ]);
}
