import { fileDateSchema } from './photo';

// A photo is decoded at full size, at 4 bytes a pixel.
export const MAX_IMPORT_MEGAPIXELS = 65;

const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/** Converts 'YYYY:MM:DD HH:MM:SS' to a local time; any other value to null. */
export function parseExifDate(exifDate) {
    const match = EXIF_DATE_PATTERN.exec(exifDate);

    if (!match) {
        return null;
    }

    const [, year, month, day, time] = match;

    return (
        fileDateSchema.safeParse(`${year}-${month}-${day}T${time}`).data ?? null
    );
}

/** The picker reports 0 or -1 when it cannot read a file's header. */
export function hasKnownSize({ width, height }) {
    return width > 0 && height > 0;
}

export function isOversized({ width, height }) {
    return width * height > MAX_IMPORT_MEGAPIXELS * 1_000_000;
}
