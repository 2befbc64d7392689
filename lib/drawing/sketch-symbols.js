import {
    createPath,
    getCirclePath,
    getRoundedRectanglePath,
    mirrorShapes,
    PALETTE,
} from './shapes';

// Each symbol is centered on the origin, and fits its size in sketch-geometry.js.

const ARROW_STYLE = { stroke: PALETTE.outline, strokeWidth: 4 };

const rightTurn = createPath(
    'M-18 23V6C-18-7-10-14 2-14H18M9-23L18-14L9-5',
    ARROW_STYLE,
);

export const SYMBOL_SHAPES = {
    arrow: [createPath('M0 25V-24M-9-13L0-24L9-13', ARROW_STYLE)],
    impact: [
        createPath(
            'M0 -15.5L3.1 -7.4L11 -11L7.4 -3.1L15.5 0L7.4 3.1L11 11L3.1 7.4L0 15.5L-3.1 7.4L-11 11L-7.4 3.1L-15.5 0L-7.4 -3.1L-11 -11L-3.1 -7.4Z',
            { fill: PALETTE.red, stroke: PALETTE.white, strokeWidth: 2 },
        ),
    ],
    label: [],
    left_turn: [mirrorShapes([rightTurn])],
    right_turn: [rightTurn],
    signal: [
        createPath(
            getRoundedRectanglePath({
                x: -10,
                y: -23,
                width: 20,
                height: 46,
                radius: 7,
            }),
            { fill: PALETTE.outline },
        ),
        // All three lamps are alike: the symbol does not say which was lit.
        ...[-13, 0, 13].map((y) =>
            createPath(getCirclePath(0, y, 4.6), { fill: PALETTE.white }),
        ),
    ],
    person: [
        createPath(getCirclePath(1.5, -15, 4.6), { fill: PALETTE.outline }),
        createPath(
            'M1-7L-1 4L5 10L6 18M-1 4L-3 11L-9 18M1-7L5 0L10 2M1-7L-6-4L-9 2',
            ARROW_STYLE,
        ),
    ],
    bicycle: [
        ...[-15, 15].map((x) =>
            createPath(getCirclePath(x, 6, 9), {
                fill: PALETTE.white,
                stroke: PALETTE.outline,
                strokeWidth: 2.6,
            }),
        ),
        createPath('M-15 6L-7-6H10L-1 6ZM-1 6L-9-11M-13-11H-5M15 6L8-14H3', {
            stroke: PALETTE.outline,
            strokeWidth: 2.6,
        }),
    ],
};

/** The tapered nose, the mirrors and the larger window show the front. */
export function createVehicleShapes(fill) {
    const { outline } = PALETTE;

    return [
        createPath('M-15-11L-17.5-10M15-11L17.5-10', {
            stroke: outline,
            strokeWidth: 4,
        }),
        createPath(
            'M0-32C9-32 15-28 15-18V24C15 29 12 32 7 32H-7C-12 32-15 29-15 24V-18C-15-28-9-32 0-32Z',
            { fill, stroke: outline, strokeWidth: 2 },
        ),
        createPath(
            'M-12-15C-7-20 7-20 12-15L10-7C4-9-4-9-10-7ZM-10 19C-4 20 4 20 10 19L11 24C5 27-5 27-11 24Z',
            { fill: outline },
        ),
        createPath('M-11-25L-7-28M11-25L7-28', {
            stroke: PALETTE.white,
            strokeWidth: 2.4,
        }),
    ];
}
