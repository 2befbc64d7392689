import { CANVAS_SIZE, MAX_SKETCH_LABEL_LENGTH, SYMBOL_CHOICES } from './sketch';

export const LABEL_FONT_SIZE = 13;

const ITEM_SIZES = {
    vehicle: { width: 42, height: 66 },
    arrow: { width: 24, height: 56 },
    impact: { width: 34, height: 34 },
    left_turn: { width: 44, height: 52 },
    right_turn: { width: 44, height: 52 },
    signal: { width: 22, height: 48 },
    person: { width: 26, height: 42 },
    bicycle: { width: 52, height: 34 },
};

// Fonts differ between phones, so a label's width is an estimate.
const NARROW_CHARACTER_PATTERN = /[a-ln-vx-z0-9 .,'-]/;
const NARROW_CHARACTER_EMS = 0.56;
const WIDE_CHARACTER_EMS = 1;

/** The text that a label shows, also while its value is empty or too long. */
export function getLabelText({ text }) {
    const characters = Array.from(text.trim() || SYMBOL_CHOICES.get('label'));

    return characters.slice(0, MAX_SKETCH_LABEL_LENGTH).join('');
}

function getLabelSize(item) {
    const widthEms = Array.from(getLabelText(item), (character) =>
        NARROW_CHARACTER_PATTERN.test(character)
            ? NARROW_CHARACTER_EMS
            : WIDE_CHARACTER_EMS,
    ).reduce((sum, ems) => sum + ems);

    return {
        width: (widthEms + 0.5) * LABEL_FONT_SIZE,
        height: 1.8 * LABEL_FONT_SIZE,
    };
}

/** The size of the upright rectangle around the rotated item. */
export function getBoundingSize(item) {
    const { width, height } =
        item.type === 'label' ? getLabelSize(item) : ITEM_SIZES[item.type];
    const radians = (item.rotation * Math.PI) / 180;
    const sine = Math.abs(Math.sin(radians));
    const cosine = Math.abs(Math.cos(radians));

    return {
        width: Math.round(width * cosine + height * sine),
        height: Math.round(width * sine + height * cosine),
    };
}

export function areItemsOverlapping(firstItem, secondItem) {
    const firstSize = getBoundingSize(firstItem);
    const secondSize = getBoundingSize(secondItem);

    return (
        2 * Math.abs(firstItem.x - secondItem.x) <
            firstSize.width + secondSize.width &&
        2 * Math.abs(firstItem.y - secondItem.y) <
            firstSize.height + secondSize.height
    );
}

/** The range of centers at which the whole item is on the canvas. */
export function getPositionLimits(item) {
    const { width, height } = getBoundingSize(item);
    const minX = Math.ceil(width / 2);
    const minY = Math.ceil(height / 2);

    return { minX, minY, maxX: CANVAS_SIZE - minX, maxY: CANVAS_SIZE - minY };
}

function clampCoordinate(value, min, max) {
    return Math.min(Math.max(Math.round(value), min), max);
}

export function clampToCanvas(item) {
    const { minX, minY, maxX, maxY } = getPositionLimits(item);

    return {
        ...item,
        x: clampCoordinate(item.x, minX, maxX),
        y: clampCoordinate(item.y, minY, maxY),
    };
}
