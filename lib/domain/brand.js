export const APP_NAME = 'Scenekeep';

/** A warning triangle inside viewfinder corners, on a rounded square. */
export const MARK = {
    size: 48,
    cornerRadius: 11,
    fill: '#FFB81F',
    stroke: '#12161C',
    strokeWidth: 3,
    path: 'M10 17v-4a3 3 0 0 1 3-3h4M31 10h4a3 3 0 0 1 3 3v4M38 31v4a3 3 0 0 1-3 3h-4M17 38h-4a3 3 0 0 1-3-3v-4M24 16.5 31.5 30h-15z',
};
