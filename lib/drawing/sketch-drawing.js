import { getItemTitles } from '../domain/sketch';
import {
    getBoundingSize,
    getLabelText,
    LABEL_FONT_SIZE,
} from '../domain/sketch-geometry';
import { MY_VEHICLE_ID } from '../domain/vehicle-ids';
import { ROAD_DRAWINGS } from './road-layouts';
import { PALETTE } from './shapes';
import { createVehicleShapes, SYMBOL_SHAPES } from './sketch-symbols';

// The roof's center is this far behind the vehicle's center.
const ROOF_OFFSET = 6;

function createItemShape({ type, vehicleId, x, y, rotation }) {
    const color = vehicleId === MY_VEHICLE_ID ? PALETTE.amber : PALETTE.blue;

    return {
        transform: `translate(${x} ${y}) rotate(${rotation})`,
        children:
            type === 'vehicle'
                ? createVehicleShapes(color)
                : SYMBOL_SHAPES[type],
    };
}

/** The text stays upright at every rotation of the vehicle. */
function createRoofText({ x, y, rotation }, text) {
    const radians = (rotation * Math.PI) / 180;

    return {
        text,
        x: x - ROOF_OFFSET * Math.sin(radians),
        y: y + ROOF_OFFSET * Math.cos(radians),
        rotation: 0,
        fontSize: 15,
    };
}

function createItemTexts(item, shortTitle) {
    const { type, x, y, rotation } = item;

    if (type === 'vehicle') {
        return [createRoofText(item, shortTitle)];
    }

    return type === 'label'
        ? [
              {
                  text: getLabelText(item),
                  x,
                  y,
                  rotation,
                  fontSize: LABEL_FONT_SIZE,
              },
          ]
        : [];
}

/**
 * One item, cropped to its bounds. `shortTitle` is a vehicle's roof text.
 *
 * @returns {import('./shapes').Drawing}
 */
export function createItemDrawing(item, shortTitle) {
    const { width, height } = getBoundingSize(item);

    return {
        viewBox: {
            x: item.x - width / 2,
            y: item.y - height / 2,
            width,
            height,
        },
        shapes: [createItemShape(item)],
        texts: createItemTexts(item, shortTitle),
    };
}

/** @returns {import('./shapes').Drawing} */
export function createSketchDrawing({ layout, items }, vehicles) {
    const layers = [
        ROAD_DRAWINGS[layout],
        ...items.map((item) =>
            createItemDrawing(item, getItemTitles(item, vehicles).shortTitle),
        ),
    ];

    return {
        viewBox: ROAD_DRAWINGS[layout].viewBox,
        shapes: layers.flatMap(({ shapes }) => shapes),
        texts: layers.flatMap(({ texts }) => texts),
    };
}
