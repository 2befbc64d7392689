import { createDamageDrawing } from '../../drawing/damage-drawing';
import { createItemDrawing } from '../../drawing/sketch-drawing';
import { renderDrawing } from '../drawing-markup';

const ITEM_POSE = { x: 100, y: 120, rotation: 30 };

test("escapes markup in a label's text", () => {
    const drawing = createItemDrawing({
        ...ITEM_POSE,
        type: 'label',
        text: '</svg><b>R&D',
    });

    expect(renderDrawing(drawing).source).toContain(
        '>&lt;/svg&gt;&lt;b&gt;R&amp;D<',
    );
});

test("applies an item's position and rotation", () => {
    const drawing = createItemDrawing({ ...ITEM_POSE, type: 'arrow' });

    expect(renderDrawing(drawing).source).toContain(
        '<g transform="translate(100 120) rotate(30)"',
    );
});

test('two drawings share no clip path id', () => {
    const drawing = createDamageDrawing({
        zones: ['front', 'roof'],
        firstImpactZone: null,
    });

    const source =
        renderDrawing(drawing).source + renderDrawing(drawing).source;

    expect(new Set(source.match(/ id="[^"]+"/g)).size).toBe(4);
});
