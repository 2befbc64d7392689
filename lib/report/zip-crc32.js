// Nearly all of a ZIP's JavaScript time is its CRC-32. zip.js calls a DataView
// method for every four bytes, which is slow without a JIT compiler. This is
// the standard slicing-by-4 algorithm, with no call in its loop.

const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;

/** Maps each byte value to its remainder after bitCount division steps. */
function createTable(bitCount) {
    return Array.from({ length: 256 }, (_, byte) => {
        let remainder = byte;

        for (let step = 0; step < bitCount; step++) {
            remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
        }

        return remainder;
    });
}

const TABLES = [8, 16, 24, 32].map(createTable);

/** `previousCrc` is the result for the bytes that precede `bytes`. */
export function computeCrc32(bytes, previousCrc = 0) {
    const [table8, table16, table24, table32] = TABLES;
    const wordCount = Math.floor(bytes.length / WORD_BYTES);
    // The copy is aligned. Every iOS and Android processor is little-endian.
    const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
    let crc = ~previousCrc;

    for (let index = 0; index < wordCount; index++) {
        const word = crc ^ words[index];

        crc =
            table32[word & 0xff] ^
            table24[(word >>> 8) & 0xff] ^
            table16[(word >>> 16) & 0xff] ^
            table8[word >>> 24];
    }

    for (const byte of bytes.subarray(wordCount * WORD_BYTES)) {
        crc = table8[(crc ^ byte) & 0xff] ^ (crc >>> 8);
    }

    return ~crc >>> 0;
}
