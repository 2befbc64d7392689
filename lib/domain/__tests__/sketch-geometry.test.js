import { areItemsOverlapping } from '../sketch-geometry';

const VEHICLE = { type: 'vehicle', x: 0, y: 0, rotation: 0 };

test.each([
    [{ x: 41 }, true],
    [{ x: 42 }, false],
    [{ y: 65 }, true],
    [{ y: 66 }, false],
    [{ x: 42, rotation: 90 }, true],
])('a vehicle at %j overlaps one at the origin: %s', (pose, expected) => {
    expect(areItemsOverlapping(VEHICLE, { ...VEHICLE, ...pose })).toBe(
        expected,
    );
});
