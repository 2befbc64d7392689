import { createPath, getCirclePath, PALETTE } from './shapes';

/** @returns {import('./shapes').Drawing} */
function createIcon(path, strokeWidth) {
    return {
        viewBox: { x: 0, y: 0, width: 28, height: 28 },
        shapes: [createPath(path, { stroke: PALETTE.outline, strokeWidth })],
        texts: [],
    };
}

export const LAYOUT_ICONS = {
    straight: createIcon('M14 5V23', 5),
    crossing: createIcon('M14 5V23M5 14H23', 5),
    t_junction: createIcon('M5 7H23M14 7V23', 5),
    roundabout: createIcon(
        `${getCirclePath(14, 14, 6)}M14 3V8M14 20V25M3 14H8M20 14H25`,
        3,
    ),
    parking: createIcon('M4 22V7H24V22M14 7V22', 3),
};
