import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { computeCrc32 } from '../zip-crc32';

// A gzip stream ends with the CRC-32 and the length of its input.
function computeZlibCrc32(bytes) {
    return gzipSync(bytes).subarray(-8).readUInt32LE();
}

test("equals zlib's CRC-32", () => {
    fc.assert(
        fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
            expect(computeCrc32(bytes)).toBe(computeZlibCrc32(bytes));
        }),
    );
});

test.each([0, 1, 2, 3, 4, 9])('continues from offset %d', (offset) => {
    const bytes = new TextEncoder().encode('123456789');
    const previousCrc = computeCrc32(bytes.subarray(0, offset));

    const crc = computeCrc32(bytes.subarray(offset), previousCrc);

    expect(crc).toBe(computeZlibCrc32(bytes));
});
