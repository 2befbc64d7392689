import {
    createPath,
    getRoundedRectanglePath,
    mirrorShapes,
    PALETTE,
} from './shapes';

// A car from above, nose up, symmetric about x = 0.

export const CAR_VIEW_BOX = { x: -96, y: 0, width: 192, height: 360 };

const BODY_PATH =
    'M0 8C-14 8-25 9-34 12C-56 20-66 36-68 62L-70 112V268C-70 296-68 316-63 329C-58 341-48 347-34 350C-24 352-12 352 0 352C12 352 24 352 34 350C48 347 58 341 63 329C68 316 70 296 70 268V112L68 62C66 36 56 20 34 12C25 9 14 8 0 8Z';

export const WINDSHIELD_PATH =
    'M-53 112C-42 98-21 92 0 92C21 92 42 98 53 112L42 152C30 147 15 145 0 145C-15 145-30 147-42 152Z';

export const ROOF_PATH =
    'M-42 152C-30 147-15 145 0 145C15 145 30 147 42 152C40 184 40 220 42 250C30 254 15 255 0 255C-15 255-30 254-42 250C-40 220-40 184-42 152Z';

const REAR_WINDOW_PATH =
    'M-42 250C-30 254-15 255 0 255C15 255 30 254 42 250L49 283C38 294 19 298 0 298C-19 298-38 294-49 283Z';

const LEFT_WINDOWS_PATH =
    'M-59 126L-48 158C-47 172-47 186-47 199H-60C-61 174-61 148-59 126ZM-60 206H-47C-47 220-47 234-48 246L-56 270C-59 252-60 228-60 206Z';

const DETAIL_STYLE = { stroke: PALETTE.detail, strokeWidth: 1.4 };
const OUTLINE_STYLE = { stroke: PALETTE.outline, strokeWidth: 2.4 };

function addRightHalf(leftShapes) {
    return [...leftShapes, mirrorShapes(leftShapes)];
}

function createLeftWheel(y) {
    return createPath(
        getRoundedRectanglePath({
            x: -76,
            y,
            width: 18,
            height: 48,
            radius: 5,
        }),
        { fill: PALETTE.detail },
    );
}

const leftMirror = createPath(
    'M-68 123C-77 123-84 127-85 134C-85 137-83 138-80 138L-68 135Z',
    { ...OUTLINE_STYLE, strokeWidth: 1.8, fill: PALETTE.white },
);

const leftLights = createPath(
    'M-36 19C-50 25-59 35-62 52C-52 45-43 38-38 30ZM-62 318C-58 333-49 341-36 344L-37 335C-47 333-55 327-62 318Z',
    { ...DETAIL_STYLE, fill: PALETTE.panel },
);

const leftPanelSeams = createPath(
    'M-70 124H-60M-70 202H-60M-65.5 184V193M-65.5 236V245M-19 34C-22 50-23 66-23 82',
    { stroke: PALETTE.edge, strokeWidth: 1.2 },
);

const bumperSeams = createPath(
    'M-30 21C-20 18-10 17 0 17C10 17 20 18 30 21M-30 339C-20 341-10 342 0 342C10 342 20 341 30 339',
    DETAIL_STYLE,
);

/** Painted below the damage marks. */
export const CAR_BACKGROUND = [
    ...addRightHalf([createLeftWheel(58), createLeftWheel(254), leftMirror]),
    createPath(BODY_PATH, { fill: PALETTE.white }),
    createPath(WINDSHIELD_PATH, { fill: PALETTE.glass }),
];

/** Painted above the damage marks. */
export const CAR_FOREGROUND = [
    createPath(REAR_WINDOW_PATH, { ...DETAIL_STYLE, fill: PALETTE.glass }),
    createPath(WINDSHIELD_PATH + ROOF_PATH, DETAIL_STYLE),
    ...addRightHalf([
        createPath(LEFT_WINDOWS_PATH, { ...DETAIL_STYLE, fill: PALETTE.glass }),
        leftLights,
        leftPanelSeams,
    ]),
    bumperSeams,
    createPath(BODY_PATH, OUTLINE_STYLE),
];
