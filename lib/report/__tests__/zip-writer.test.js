import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js/index-native.cjs';
import { randomBytes } from 'node:crypto';
import { readZipEntries } from '../../../test/read-zip';
import { CancellationError } from '../../domain/errors';
import { computeCrc32 } from '../zip-crc32';
import { createZipWriter } from '../zip-writer';

const ENTRY = {
    name: 'digits.txt',
    bytes: Buffer.from('123456789'),
    localTime: '2027-01-08T17:42:10',
};
const ENTRY_CRC32 = 0xcbf43926;
const LARGE_ENTRY = { ...ENTRY, bytes: randomBytes(1_200_001) };

function createWriter() {
    const chunks = [];
    const controller = new AbortController();
    const writeChunk = jest.fn(async (chunk) => chunks.push(chunk));
    const writer = createZipWriter({ writeChunk, signal: controller.signal });

    return { ...writer, chunks, controller, writeChunk };
}

async function writeZip(...entries) {
    const { addEntry, chunks, closeArchive } = createWriter();

    for (const entry of entries) {
        await addEntry(entry);
    }

    await closeArchive();

    return Buffer.concat(chunks);
}

describe('structure', () => {
    test("a local header has the size and CRC-32 that Java's ZipInputStream needs", async () => {
        const [entry] = readZipEntries(await writeZip(ENTRY));

        expect(entry).toMatchObject({
            compressionMethod: 0,
            crc32: ENTRY_CRC32,
            hasDataDescriptor: false,
            uncompressedSize: 9,
        });
    });

    test('the central directory matches the local headers, as 7-Zip and unzip check', async () => {
        const zip = await writeZip(ENTRY, { ...LARGE_ENTRY, name: 'large' });

        const directory = await new ZipReader(
            new Uint8ArrayReader(zip),
        ).getEntries();

        expect(readZipEntries(zip)).toMatchObject(
            directory.map((entry) => ({
                compressionMethod: entry.compressionMethod,
                crc32: entry.signature,
                hasDataDescriptor: entry.bitFlag.dataDescriptor,
                name: entry.filename,
                uncompressedSize: entry.uncompressedSize,
            })),
        );
    });

    test.each([0, 9, 2 * 1024 * 1024, 2_200_001])(
        'an entry of %d bytes is stored unchanged',
        async (byteCount) => {
            const bytes = randomBytes(byteCount);

            const [entry] = readZipEntries(await writeZip({ ...ENTRY, bytes }));

            expect(entry.bytes.equals(bytes)).toBe(true);
        },
    );

    test('the CRC-32 covers every chunk of an entry', async () => {
        const [entry] = readZipEntries(await writeZip(LARGE_ENTRY));

        expect(entry.crc32).toBe(computeCrc32(LARGE_ENTRY.bytes));
    });
});

describe('entry date', () => {
    test.each([
        ['2027-01-08T17:42:10', '2027-01-08T17:42:10'],
        ['2027-12-31T23:59:59', '2027-12-31T23:59:58'],
        ['1970-01-01T00:00:30', '1980-01-01T00:00:00'],
        ['1969-12-31T19:00:30', '1980-01-01T00:00:00'],
        ['2200-06-01T12:00:00', '2107-12-31T00:00:00'],
    ])('%s is stored as %s', async (localTime, expected) => {
        const [entry] = readZipEntries(await writeZip({ ...ENTRY, localTime }));

        expect(entry.localTime).toBe(expected);
    });

    test("has no UTC field for the recipient's time zone to shift", async () => {
        const [entry] = readZipEntries(await writeZip(ENTRY));

        expect(entry.extraFieldSize).toBe(0);
    });
});

describe('addEntry', () => {
    test('has written the whole entry when it resolves', async () => {
        const { addEntry, chunks } = createWriter();

        await addEntry(ENTRY);

        expect(Buffer.concat(chunks).includes(ENTRY.bytes)).toBe(true);
    });

    test('can be canceled from a timer while it runs', async () => {
        const { addEntry, controller } = createWriter();

        const addition = addEntry(LARGE_ENTRY);
        setTimeout(() => controller.abort());

        await expect(addition).rejects.toThrow(CancellationError);
    });

    test('writes no chunk after cancellation', async () => {
        const { addEntry, controller, writeChunk } = createWriter();
        writeChunk.mockImplementation(async () => controller.abort());

        await expect(addEntry(LARGE_ENTRY)).rejects.toThrow(CancellationError);

        expect(writeChunk).toHaveBeenCalledTimes(1);
    });

    test('rejects with the error of a failed write', async () => {
        const { addEntry, writeChunk } = createWriter();
        const error = new Error('No space left on device');

        writeChunk.mockResolvedValueOnce().mockRejectedValueOnce(error);

        await expect(addEntry(LARGE_ENTRY)).rejects.toBe(error);
    });
});
