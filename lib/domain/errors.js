/** The source image is missing or cannot be decoded. */
export class ImageDecodeError extends Error {
    name = 'ImageDecodeError';
}

/** A stored value cannot be parsed, so it must not be overwritten. */
export class UnreadableValueError extends Error {
    name = 'UnreadableValueError';
}

/** The camera returned no image. */
export class CameraError extends Error {
    name = 'CameraError';
}
