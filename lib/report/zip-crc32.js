// Nearly all of a ZIP's JavaScript time is its CRC-32, and without a JIT
// compiler that time follows the number of table lookups. zip.js makes one for
// each byte. This makes one for every two bytes, in 16-bit tables.

const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;

function createTable(indexBitCount, getValue) {
    return new Int32Array(2 ** indexBitCount).map((_, index) =>
        getValue(index),
    );
}

const BYTE_TABLE = createTable(8, (byte) => {
    let remainder = byte;

    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
        remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    }

    return remainder;
});

/** Continues the polynomial division over byteCount zero bytes. */
function advanceCrc(crc, byteCount) {
    let remainder = crc;

    for (let index = 0; index < byteCount; index++) {
        remainder = BYTE_TABLE[remainder & 0xff] ^ (remainder >>> 8);
    }

    return remainder;
}

const LOW_HALF_TABLE = createTable(16, (half) => advanceCrc(half, WORD_BYTES));
const HIGH_HALF_TABLE = createTable(16, (half) =>
    advanceCrc(half << 16, WORD_BYTES),
);

// Every iOS and Android processor is little-endian, as the algorithm requires.
function getWholeWords(bytes) {
    const isAligned = bytes.byteOffset % WORD_BYTES === 0;
    const { buffer, byteOffset } = isAligned ? bytes : new Uint8Array(bytes);
    const wordCount = Math.floor(bytes.length / WORD_BYTES);

    return new Int32Array(buffer, byteOffset, wordCount);
}

/** `previousCrc` is the result for the bytes that precede `bytes`. */
export function computeCrc32(bytes, previousCrc = 0) {
    const words = getWholeWords(bytes);
    const wordCount = words.length;
    let crc = ~previousCrc;

    for (let index = 0; index < wordCount; index++) {
        crc ^= words[index];
        crc = LOW_HALF_TABLE[crc & 0xffff] ^ HIGH_HALF_TABLE[crc >>> 16];
    }

    for (const byte of bytes.subarray(wordCount * WORD_BYTES)) {
        crc = advanceCrc(crc ^ byte, 1);
    }

    return ~crc >>> 0;
}
