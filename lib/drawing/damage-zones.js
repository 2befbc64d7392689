import { ROOF_PATH, WINDSHIELD_PATH } from './car-body';

// `path` is the marked area, `impactPoint` the center of the "Hit first" mark,
// and `target` the touch area. The targets tile CAR_VIEW_BOX without overlap.

const frontLeft = {
    path: 'M-34 12C-56 20-66 36-68 62L-70 112H-53C-47 105-39 100-29 96Z',
    impactPoint: { x: -60, y: 32 },
    target: { x: -96, y: 0, width: 66, height: 96 },
};

const leftSide = {
    path: 'M-70 112V268H-46L-42 250C-40 220-40 184-42 152L-53 112Z',
    impactPoint: { x: -72, y: 202 },
    target: { x: -96, y: 96, width: 53, height: 164 },
};

const rearLeft = {
    path: 'M-70 268C-70 296-68 316-63 329C-58 341-48 347-34 350L-28 295C-36 292-44 288-49 283L-46 268Z',
    impactPoint: { x: -62, y: 334 },
    target: { x: -96, y: 260, width: 66, height: 100 },
};

function mirrorZone({ path, impactPoint, target }) {
    return {
        path,
        isMirrored: true,
        impactPoint: { ...impactPoint, x: -impactPoint.x },
        target: { ...target, x: -target.x - target.width },
    };
}

export const DAMAGE_ZONES = {
    front_left: frontLeft,
    front: {
        path: 'M-34 12C-25 9-14 8 0 8C14 8 25 9 34 12L29 96C20 93 10 92 0 92C-10 92-20 93-29 96Z',
        impactPoint: { x: 0, y: 18 },
        target: { x: -30, y: 0, width: 60, height: 96 },
    },
    front_right: mirrorZone(frontLeft),
    left_side: leftSide,
    windshield: {
        path: WINDSHIELD_PATH,
        impactPoint: { x: 0, y: 119 },
        target: { x: -43, y: 96, width: 86, height: 54 },
    },
    roof: {
        path: ROOF_PATH,
        impactPoint: { x: 0, y: 200 },
        target: { x: -43, y: 150, width: 86, height: 110 },
    },
    right_side: mirrorZone(leftSide),
    rear_left: rearLeft,
    rear: {
        path: 'M-34 350C-24 352-12 352 0 352C12 352 24 352 34 350L28 295C19 297 10 298 0 298C-10 298-19 297-28 295Z',
        impactPoint: { x: 0, y: 342 },
        target: { x: -30, y: 260, width: 60, height: 100 },
    },
    rear_right: mirrorZone(rearLeft),
};

/** The zone borders that no line of the car shows. */
export const ZONE_BORDERS_PATH =
    'M-34 12L-29 96M34 12L29 96M-70 112H-53M70 112H53M-70 268H-46M70 268H46M-34 350L-28 295M34 350L28 295';
