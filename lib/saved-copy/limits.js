export const MAX_ENTRY_COUNT = 250;
export const MAX_ENTRY_BYTES = 64_000_000;
export const MAX_TOTAL_BYTES = 1_000_000_000;

// A record is one database row, and Android cannot read a larger one.
export const MAX_TEXT_ENTRY_BYTES = 2_000_000;

// Above the size that the app stores, and below one that exhausts a decoder.
export const MAX_PHOTO_EDGE = 4096;
