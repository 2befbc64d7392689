import { z } from 'zod';
import { createLineSchema } from './field-schemas';
import { storedTextSchema } from './stored-fields';
import { joinNonEmpty } from './text-format';
import { vehicleIdSchema } from './vehicle-ids';

export const SKETCH_TITLE = 'Sketch';

/** The side of the square canvas, in the units of an item's x and y. */
export const CANVAS_SIZE = 360;

export const ROTATION_STEP_DEGREES = 30;

export const MAX_SKETCH_ITEM_COUNT = 40;
export const MAX_SKETCH_LABEL_LENGTH = 24;

export const SKETCH_LABELS = { layout: 'Road layout', text: 'Label text' };

export const LAYOUT_CHOICES = new Map([
    ['straight', 'Straight'],
    ['crossing', 'Crossing'],
    ['t_junction', 'T-junction'],
    ['roundabout', 'Roundabout'],
    ['parking', 'Parking'],
]);

/** Every item type except 'vehicle'. */
export const SYMBOL_CHOICES = new Map([
    ['arrow', 'Arrow'],
    ['impact', 'Impact'],
    ['label', 'Label'],
    ['left_turn', 'Left turn'],
    ['right_turn', 'Right turn'],
    ['signal', 'Signal'],
    ['person', 'Person'],
    ['bicycle', 'Bicycle'],
]);

const coordinateSchema = z.int().min(0).max(CANVAS_SIZE);

const itemSchema = z.strictObject({
    id: z.int(),
    type: z.literal(['vehicle', ...SYMBOL_CHOICES.keys()]),
    // The item's center, from the canvas's top left corner.
    x: coordinateSchema,
    y: coordinateSchema,
    // Clockwise degrees. At 0 a vehicle or an arrow points up.
    rotation: z.int().min(0).max(359),
    vehicleId: vehicleIdSchema.nullable().default(null),
    text: storedTextSchema,
});

export const sketchSchema = z.strictObject({
    layout: z.literal([...LAYOUT_CHOICES.keys()]),
    items: z.array(itemSchema),
});

const itemFormSchema = itemSchema.extend({
    text: createLineSchema(MAX_SKETCH_LABEL_LENGTH),
});

function isEmptyLabel({ type, text }) {
    return type === 'label' && text === '';
}

export const sketchFormSchema = z.object({
    layout: sketchSchema.shape.layout,
    items: z
        .array(itemFormSchema)
        .max(MAX_SKETCH_ITEM_COUNT)
        .overwrite((items) => items.filter((item) => !isEmptyLabel(item))),
});

/** Returns `{ title, shortTitle }`. Only a vehicle has a shortTitle. */
export function getItemTitles({ type, vehicleId, text }, vehicles) {
    if (type === 'vehicle') {
        const { title, shortTitle } = vehicles.find(
            ({ id }) => id === vehicleId,
        );

        return { title, shortTitle };
    }

    return { title: joinNonEmpty([SYMBOL_CHOICES.get(type), text], ': ') };
}
