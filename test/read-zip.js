const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const DATA_DESCRIPTOR_FLAG = 0b1000;

function parseDosDateTime(date, time) {
    const milliseconds = Date.UTC(
        1980 + (date >> 9),
        ((date >> 5) & 0b1111) - 1,
        date & 0b11111,
        time >> 11,
        (time >> 5) & 0b111111,
        (time & 0b11111) * 2,
    );

    return new Date(milliseconds).toISOString().slice(0, 19);
}

/**
 * Reads a ZIP as a streaming reader such as Java's ZipInputStream does: from
 * the start, through the local headers alone. It shares no code with zip.js.
 */
export function readZipEntries(zipBytes) {
    const entries = [];
    let buffer = Buffer.from(zipBytes);

    while (buffer.readUInt32LE(0) === LOCAL_HEADER_SIGNATURE) {
        const nameEnd = LOCAL_HEADER_BYTES + buffer.readUInt16LE(26);
        const dataStart = nameEnd + buffer.readUInt16LE(28);
        const dataEnd = dataStart + buffer.readUInt32LE(18);

        entries.push({
            name: buffer.toString('utf8', LOCAL_HEADER_BYTES, nameEnd),
            hasDataDescriptor: Boolean(buffer[6] & DATA_DESCRIPTOR_FLAG),
            compressionMethod: buffer.readUInt16LE(8),
            localTime: parseDosDateTime(
                buffer.readUInt16LE(12),
                buffer.readUInt16LE(10),
            ),
            crc32: buffer.readUInt32LE(14),
            uncompressedSize: buffer.readUInt32LE(22),
            extraFieldSize: dataStart - nameEnd,
            bytes: buffer.subarray(dataStart, dataEnd),
        });
        buffer = buffer.subarray(dataEnd);
    }

    return entries;
}
