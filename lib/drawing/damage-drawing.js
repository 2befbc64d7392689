import { CAR_BACKGROUND, CAR_FOREGROUND, CAR_VIEW_BOX } from './car-body';
import { DAMAGE_ZONES, ZONE_BORDERS_PATH } from './damage-zones';
import { createPath, mirrorShapes, PALETTE } from './shapes';
import { SYMBOL_SHAPES } from './sketch-symbols';

const HATCH_PITCH = 10;

// Clipped lines, because print engines turn an SVG pattern into a bitmap.
function createHatching({ x, width, height }) {
    const lineCount = (width + height) / HATCH_PITCH;
    const lines = Array.from(
        { length: lineCount },
        (_, index) => `M${x} ${index * HATCH_PITCH}l${width} ${-width}`,
    );

    return createPath(lines.join(''), {
        stroke: PALETTE.hatch,
        strokeWidth: 1.5,
    });
}

const hatching = createHatching(CAR_VIEW_BOX);

const zoneBorders = createPath(ZONE_BORDERS_PATH, {
    stroke: PALETTE.edge,
    dashArray: '3 4',
});

function createZoneMark(zone) {
    const { path, isMirrored } = DAMAGE_ZONES[zone];
    const shapes = [
        createPath(path, { fill: PALETTE.amber }),
        { clipPath: path, children: [hatching] },
    ];

    return isMirrored ? mirrorShapes(shapes) : { children: shapes };
}

function createImpactMark(zone) {
    const { x, y } = DAMAGE_ZONES[zone].impactPoint;

    return {
        transform: `translate(${x} ${y})`,
        children: SYMBOL_SHAPES.impact,
    };
}

/** @returns {import('./shapes').Drawing} */
export function createDamageDrawing({ zones, firstImpactZone }) {
    return {
        viewBox: CAR_VIEW_BOX,
        shapes: [
            ...CAR_BACKGROUND,
            ...zones.map(createZoneMark),
            zoneBorders,
            ...CAR_FOREGROUND,
            ...(firstImpactZone ? [createImpactMark(firstImpactZone)] : []),
        ],
        texts: [],
    };
}
