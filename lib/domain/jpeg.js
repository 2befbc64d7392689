/** A JPEG starts with FF D8 and ends with FF D9; a truncated one does not. */
export function isCompleteJpeg(bytes) {
    return (
        bytes[0] === 0xff &&
        bytes[1] === 0xd8 &&
        bytes[bytes.length - 2] === 0xff &&
        bytes[bytes.length - 1] === 0xd9
    );
}
