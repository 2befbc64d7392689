const EXIF_HEADER = 'Exif\0\0';
const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const ENTRY_BYTE_COUNT = 12;
const DATE_LENGTH = 19;
const MAX_SEARCH_BYTE_COUNT = 128 * 1024;

/** Throws a RangeError when `tiffView` is damaged or lacks the tag. */
function findDateOffset(tiffView) {
    const isLittleEndian = tiffView.getUint8(0) === 'I'.charCodeAt(0);
    const readShort = (offset) => tiffView.getUint16(offset, isLittleEndian);
    const readLong = (offset) => tiffView.getUint32(offset, isLittleEndian);

    function readTag(directoryOffset, tag) {
        for (let index = 0; index < readShort(directoryOffset); index++) {
            const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;

            if (readShort(entryOffset) === tag) {
                return readLong(entryOffset + 8);
            }
        }

        throw new RangeError(
            `No tag ${tag} at directoryOffset ${directoryOffset}`,
        );
    }

    return readTag(
        readTag(readLong(4), EXIF_DIRECTORY_TAG),
        DATE_TIME_ORIGINAL_TAG,
    );
}

/** Resolves with a JPEG's DateTimeOriginal, or with null. */
export async function readExifDate(file) {
    const buffer = await file.slice(0, MAX_SEARCH_BYTE_COUNT).arrayBuffer();
    const text = new TextDecoder('latin1').decode(buffer);

    if (!text.includes(EXIF_HEADER)) {
        return null;
    }

    const tiffOffset = text.indexOf(EXIF_HEADER) + EXIF_HEADER.length;

    try {
        const offset =
            tiffOffset + findDateOffset(new DataView(buffer, tiffOffset));

        return text.slice(offset, offset + DATE_LENGTH);
    } catch {
        // The date is optional.
        return null;
    }
}
