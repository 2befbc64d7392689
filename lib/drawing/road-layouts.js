import { CANVAS_SIZE } from '../domain/sketch';
import { createPath, getCirclePath, PALETTE } from './shapes';

// Roads extend 4 units past the canvas, so that their ends show no curb.

const CURB_STYLE = { stroke: PALETTE.edge, strokeWidth: 2 };
const MARKING_STYLE = { stroke: PALETTE.white, strokeWidth: 3 };

const ground = createPath('M0 0H360V360H0Z', { fill: PALETTE.ground });

function createRoad(path) {
    return createPath(path, { ...CURB_STYLE, fill: PALETTE.road });
}

function createCenterLines(path) {
    return createPath(path, { ...MARKING_STYLE, dashArray: '12 13' });
}

const parkingLines = [60, 120, 180, 240, 300]
    .map((x) => `M${x} 20V108M${x} 252V340`)
    .join('');

/** @returns {import('./shapes').Drawing} */
function createRoadDrawing(...shapes) {
    return {
        viewBox: { x: 0, y: 0, width: CANVAS_SIZE, height: CANVAS_SIZE },
        shapes: [ground, ...shapes],
        texts: [],
    };
}

export const ROAD_DRAWINGS = {
    straight: createRoadDrawing(
        createRoad('M126-4H234V364H126Z'),
        createCenterLines('M180-1V360'),
    ),
    crossing: createRoadDrawing(
        createRoad(
            'M126-4H234V106Q234 126 254 126H364V234H254Q234 234 234 254V364H126V254Q126 234 106 234H-4V126H106Q126 126 126 106Z',
        ),
        createCenterLines('M180 110V0M180 250V360M110 180H0M250 180H360'),
    ),
    t_junction: createRoadDrawing(
        createRoad(
            'M-4 76H364V184H254Q234 184 234 204V364H126V204Q126 184 106 184H-4Z',
        ),
        createCenterLines('M-1 130H360M180 200V360'),
    ),
    roundabout: createRoadDrawing(
        createRoad(
            'M142-4H218V48Q218 62 231 68A123 123 0 0 1 292 129Q298 142 312 142H364V218H312Q298 218 292 231A123 123 0 0 1 231 292Q218 298 218 312V364H142V312Q142 298 129 292A123 123 0 0 1 68 231Q62 218 48 218H-4V142H48Q62 142 68 129A123 123 0 0 1 129 68Q142 62 142 48Z',
        ),
        createPath(getCirclePath(180, 180, 50), {
            ...CURB_STYLE,
            fill: PALETTE.ground,
        }),
        createCenterLines('M180 52V0M180 308V360M52 180H0M308 180H360'),
    ),
    parking: createRoadDrawing(
        createRoad('M-4 16H364V344H-4Z'),
        createPath(parkingLines, MARKING_STYLE),
    ),
};
