import { CANVAS_SIZE, ROTATION_STEP_DEGREES } from '../../lib/domain/sketch';

const MOVE_DISTANCE = CANVAS_SIZE / 20;
const DEGREES_PER_HOUR = 30;

export const ROTATION_LABELS = { left: 'Rotate left', right: 'Rotate right' };

const ACTIONS = [
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
    { name: 'moveLeft', label: 'Move left' },
    { name: 'moveRight', label: 'Move right' },
    { name: 'rotateLeft', label: ROTATION_LABELS.left },
    { name: 'rotateRight', label: ROTATION_LABELS.right },
];

function toPercent(coordinate) {
    return Math.round((100 * coordinate) / CANVAS_SIZE);
}

function describePose({ x, y, rotation }) {
    const hour = Math.round(rotation / DEGREES_PER_HOUR) || 12;

    return `${toPercent(x)}% from the left, ${toPercent(y)}% from the top, facing ${hour} o'clock`;
}

/** The screen reader's alternative to dragging. */
export function getItemAccessibilityProps(item, { moveItem, rotateItem }) {
    const { id, x, y } = item;
    const handlers = {
        moveUp: () => moveItem(id, { x, y: y - MOVE_DISTANCE }),
        moveDown: () => moveItem(id, { x, y: y + MOVE_DISTANCE }),
        moveLeft: () => moveItem(id, { x: x - MOVE_DISTANCE, y }),
        moveRight: () => moveItem(id, { x: x + MOVE_DISTANCE, y }),
        rotateLeft: () => rotateItem(id, -ROTATION_STEP_DEGREES),
        rotateRight: () => rotateItem(id, ROTATION_STEP_DEGREES),
    };

    return {
        accessibilityValue: { text: describePose(item) },
        accessibilityActions: ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) =>
            handlers[nativeEvent.actionName](),
    };
}
