import { areItemsOverlapping, clampToCanvas } from './sketch-geometry';

// Each edit returns a new sketch, in which unchanged items keep their identity.

const LAYOUTS_BY_LOCATION_TYPE = {
    intersection: 'crossing',
    roundabout: 'roundabout',
    parking_lot: 'parking',
};

/**
 * `[x, y, rotation]` of the first vehicles on each layout. The first two are in
 * different lanes, so that an unedited sketch suggests no collision.
 */
const VEHICLE_POSES = {
    straight: [
        [207, 250, 0],
        [153, 110, 180],
        [207, 80, 0],
        [153, 280, 180],
    ],
    crossing: [
        [207, 285, 0],
        [75, 207, 90],
        [153, 75, 180],
        [285, 153, 270],
    ],
    t_junction: [
        [207, 235, 0],
        [75, 157, 90],
        [285, 103, 270],
        [153, 305, 180],
    ],
    roundabout: [
        [199, 325, 0],
        [137, 255, 120],
        [255, 137, 330],
        [105, 137, 210],
    ],
    parking: [
        [150, 64, 0],
        [150, 180, 90],
        [210, 296, 180],
        [270, 64, 0],
    ],
};

// Any other item starts in the first free cell of a grid, center cells first.
const GRID_COORDINATES = [180, 130, 230, 80, 280, 30, 330];
const GRID_POSITIONS = GRID_COORDINATES.flatMap((y) =>
    GRID_COORDINATES.map((x) => ({ x, y })),
);

// Half the grid's pitch, so that one item occupies at most one of its 49 cells.
const OCCUPIED_RADIUS = 25;

function getVehiclePoses(layout) {
    return VEHICLE_POSES[layout].map(([x, y, rotation]) => ({
        x,
        y,
        rotation,
    }));
}

/** Without a free area, `newItem` overlaps other items but not their centers. */
function positionItem({ layout, items }, newItem) {
    const preferredPoses =
        newItem.type === 'vehicle' ? getVehiclePoses(layout) : [];
    const candidates = [...preferredPoses, ...GRID_POSITIONS].map((pose) =>
        clampToCanvas({ ...newItem, ...pose }),
    );

    function isAreaFree(candidate) {
        return !items.some((item) => areItemsOverlapping(item, candidate));
    }

    function isCenterFree({ x, y }) {
        return items.every(
            (item) => Math.hypot(item.x - x, item.y - y) >= OCCUPIED_RADIUS,
        );
    }

    return (
        candidates.find(isAreaFree) ??
        clampToCanvas({ ...newItem, ...GRID_POSITIONS.find(isCenterFree) })
    );
}

/** The new item is the last one. */
export function addItem(sketch, { type, vehicleId = null }) {
    const item = positionItem(sketch, {
        id: Math.max(0, ...sketch.items.map(({ id }) => id)) + 1,
        type,
        rotation: 0,
        vehicleId,
        text: '',
    });

    return { ...sketch, items: [...sketch.items, item] };
}

/** The optional `locationType`, a circumstance, selects the layout. */
export function createSketch(vehicleIds, locationType) {
    const layout = LAYOUTS_BY_LOCATION_TYPE[locationType] ?? 'straight';

    return vehicleIds.reduce(
        (sketch, vehicleId) => addItem(sketch, { type: 'vehicle', vehicleId }),
        { layout, items: [] },
    );
}

export function updateItem(sketch, itemId, changes) {
    return {
        ...sketch,
        items: sketch.items.map((item) =>
            item.id === itemId ? clampToCanvas({ ...item, ...changes }) : item,
        ),
    };
}

export function rotateItem(sketch, itemId, degrees) {
    const { rotation } = sketch.items.find(({ id }) => id === itemId);

    return updateItem(sketch, itemId, {
        rotation: (rotation + degrees + 360) % 360,
    });
}

export function removeItem(sketch, itemId) {
    return { ...sketch, items: sketch.items.filter(({ id }) => id !== itemId) };
}

/** Removes each vehicle that is not in `vehicleIds`. */
export function retainVehicles(sketch, vehicleIds) {
    return {
        ...sketch,
        items: sketch.items.filter(
            ({ type, vehicleId }) =>
                type !== 'vehicle' || vehicleIds.includes(vehicleId),
        ),
    };
}

/** A vehicle that is still at its initial pose moves to that of `layout`. */
export function changeLayout(sketch, layout) {
    const previousPoses = getVehiclePoses(sketch.layout);
    const poses = getVehiclePoses(layout);

    function relocateItem(item) {
        const poseIndex = previousPoses.findIndex(
            ({ x, y, rotation }) =>
                x === item.x && y === item.y && rotation === item.rotation,
        );

        return item.type === 'vehicle' && poseIndex !== -1
            ? { ...item, ...poses[poseIndex] }
            : item;
    }

    return { layout, items: sketch.items.map(relocateItem) };
}
