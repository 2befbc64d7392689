import { JpegEmbedder } from '@cantoo/pdf-lib';
import { isCompleteJpeg } from '../domain/jpeg';
import {
    CHECKSUMS_FILE_NAME,
    formatChecksumLine,
} from '../report/archive-writer';
import { MAX_TEXT_ENTRY_BYTES } from './limits';
import { isManifestText, MANIFEST_FILE_NAME, parseManifest } from './manifest';
import { photoSizeSchema } from './record-bounds';
import { SavedCopyError } from './saved-copy-error';
import { readZipDirectory } from './zip-reader';

function findEntry(entries, name) {
    return entries.find((entry) => entry.name === name);
}

/** Other ZIP tools compress the files, and often put them in a directory. */
function checkLayout(entries) {
    const baseNames = entries.map(({ name }) => name.split(/[/\\]/).at(-1));

    for (const name of [MANIFEST_FILE_NAME, CHECKSUMS_FILE_NAME]) {
        if (!baseNames.includes(name)) {
            throw new SavedCopyError('not_a_copy', `No entry is named ${name}`);
        }
    }

    if (
        !findEntry(entries, MANIFEST_FILE_NAME) ||
        !findEntry(entries, CHECKSUMS_FILE_NAME) ||
        !entries.every(({ isStored }) => isStored)
    ) {
        throw new SavedCopyError(
            'rezipped',
            'Expected uncompressed entries in the root directory',
        );
    }
}

function readTextEntry({ name, byteCount, readBytes }) {
    if (byteCount > MAX_TEXT_ENTRY_BYTES) {
        throw new SavedCopyError(
            'invalid_record',
            `Expected at most ${MAX_TEXT_ENTRY_BYTES} bytes in ${name}, got ${byteCount}`,
        );
    }

    return readBytes();
}

async function readManifest(entries, computeSha256) {
    const decoder = new TextDecoder();
    const bytes = await readTextEntry(findEntry(entries, MANIFEST_FILE_NAME));
    const json = decoder.decode(bytes);

    if (!isManifestText(json)) {
        throw new SavedCopyError(
            'not_a_copy',
            `${MANIFEST_FILE_NAME} does not name the format`,
        );
    }

    // Parsed before the checksum test, which a newer format can fail.
    const manifest = parseManifest(json);
    const checksumLine = formatChecksumLine({
        name: MANIFEST_FILE_NAME,
        sha256: await computeSha256(bytes),
    });
    const checksums = decoder.decode(
        await readTextEntry(findEntry(entries, CHECKSUMS_FILE_NAME)),
    );

    if (!checksums.includes(checksumLine)) {
        throw new SavedCopyError(
            'changed_record',
            `${MANIFEST_FILE_NAME} fails its checksum`,
        );
    }

    return manifest;
}

/** A decoder allocates by the header's size, whatever the record states. */
async function checkJpeg(photo, bytes) {
    try {
        photoSizeSchema.parse(await JpegEmbedder.for(bytes));
    } catch (cause) {
        throw new SavedCopyError(
            'changed_photo',
            `Photo ${photo.id} has no valid JPEG header`,
            { cause },
        );
    }
}

/**
 * Opens an untrusted saved copy; see readZipDirectory for `file`. Resolves with
 * `{ record, savedAt, readPhoto(photo) }`. This function and `readPhoto` reject
 * with SavedCopyError when the file is at fault.
 */
export async function readSavedCopy(file, { computeSha256 }) {
    const entries = await readZipDirectory(file);

    checkLayout(entries);

    async function readPhoto(photo) {
        const bytes = await findEntry(entries, photo.filePath)?.readBytes();
        const isIntact =
            bytes !== undefined &&
            isCompleteJpeg(bytes) &&
            (await computeSha256(bytes)) === photo.sha256;

        if (!isIntact) {
            throw new SavedCopyError(
                'changed_photo',
                `Photo ${photo.id} is missing, truncated or fails its checksum`,
            );
        }

        await checkJpeg(photo, bytes);

        return bytes;
    }

    return { ...(await readManifest(entries, computeSha256)), readPhoto };
}
