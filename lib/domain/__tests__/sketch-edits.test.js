import * as fc from 'fast-check';
import { CANVAS_SIZE, sketchFormSchema, SYMBOL_CHOICES } from '../sketch';
import {
    addItem,
    changeLayout,
    createSketch,
    updateItem,
} from '../sketch-edits';
import { areItemsOverlapping, getBoundingSize } from '../sketch-geometry';

test('an item stays on the canvas at any position, rotation and text', () => {
    const changesArbitrary = fc.record({
        x: fc.integer({ min: -1000, max: 1000 }),
        y: fc.integer({ min: -1000, max: 1000 }),
        rotation: fc.nat(359),
        text: fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
    });

    fc.assert(
        fc.property(
            fc.constantFrom('vehicle', ...SYMBOL_CHOICES.keys()),
            changesArbitrary,
            (type, changes) => {
                const sketch = addItem(createSketch([]), { type });

                const [item] = updateItem(sketch, 1, changes).items;

                const { width, height } = getBoundingSize(item);

                expect(
                    Math.min(item.x - width / 2, item.y - height / 2),
                ).toBeGreaterThanOrEqual(0);
                expect(
                    Math.max(item.x + width / 2, item.y + height / 2),
                ).toBeLessThanOrEqual(CANVAS_SIZE);
            },
        ),
        { seed: 1, numRuns: 500 },
    );
});

test('40 added items have 40 positions', () => {
    const { items } = Array(38)
        .fill({ type: 'arrow' })
        .reduce(addItem, createSketch(['mine', 'other']));

    expect(new Set(items.map(({ x, y }) => `${x} ${y}`)).size).toBe(40);
});

test.each([null, 'intersection', 'roundabout', 'parking_lot'])(
    'ten vehicles of a new sketch do not overlap, with locationType %s',
    (locationType) => {
        const { items } = createSketch(
            Array.from({ length: 10 }, () => crypto.randomUUID()),
            locationType,
        );

        const overlappingItems = items.filter((item) =>
            items.some(
                (other) => other !== item && areItemsOverlapping(item, other),
            ),
        );

        expect(overlappingItems).toEqual([]);
    },
);

test('a layout change relocates a vehicle that the user has not moved', () => {
    const { items } = changeLayout(createSketch(['mine', 'other']), 'crossing');

    expect(items[1]).toMatchObject({ x: 75, y: 207, rotation: 90 });
});

test('a layout change keeps a moved vehicle in its position', () => {
    const sketch = updateItem(createSketch(['mine']), 1, { x: 100, y: 100 });

    expect(changeLayout(sketch, 'parking').items).toEqual(sketch.items);
});

test('a label without text is not saved', () => {
    const sketch = updateItem(addItem(createSketch([]), { type: 'label' }), 1, {
        text: ' \u200B',
    });

    expect(sketchFormSchema.parse(sketch).items).toEqual([]);
});

test('a new sketch takes its layout from locationType', () => {
    expect(createSketch(['mine'], 'parking_lot').layout).toBe('parking');
});
