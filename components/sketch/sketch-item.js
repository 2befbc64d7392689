import isEqual from 'fast-deep-equal';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPositionLimits } from '../../lib/domain/sketch-geometry';
import { createItemDrawing } from '../../lib/drawing/sketch-drawing';
import { DrawingView } from '../design-system/drawing-view';
import {
    LIGHT_COLORS,
    MIN_TOUCH_SIZE,
    RADIUS,
    SPACING,
} from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { getItemAccessibilityProps } from './item-accessibility';

// Below a scroll view's own threshold, so that the drag activates first.
const MIN_DRAG_DISTANCE = 2;

/**
 * A drag runs on the UI thread, and changes the sketch once, in onEnd. That also
 * runs after a cancellation, so the item is stored where it is displayed.
 */
function useItemDrag({ item, scale, editor }) {
    const { id, x, y } = item;
    const { minX, minY, maxX, maxY } = getPositionLimits(item);
    const { moveItem, selectItem } = editor;
    const position = useSharedValue({ x, y });

    useEffect(() => {
        position.set({ x, y });
    }, [position, x, y]);

    const gesture = Gesture.Pan()
        .withTestId(`sketch-item-${id}`)
        .minDistance(MIN_DRAG_DISTANCE)
        .onStart(() => {
            scheduleOnRN(selectItem, id);
        })
        .onUpdate(({ translationX, translationY }) => {
            position.set({
                x: clamp(x + translationX / scale, minX, maxX),
                y: clamp(y + translationY / scale, minY, maxY),
            });
        })
        .onEnd(() => {
            scheduleOnRN(moveItem, id, position.get());
        });

    const style = useAnimatedStyle(() => ({
        transform: [
            { translateX: position.get().x * scale },
            { translateY: position.get().y * scale },
        ],
    }));

    return { gesture, style };
}

/** `editor` holds useSketchEditor's functions, which never change. */
function DraggableItem({ item, title, shortTitle, scale, isSelected, editor }) {
    const drag = useItemDrag({ item, scale, editor });
    const drawing = createItemDrawing(item, shortTitle);
    const width = Math.max(drawing.viewBox.width * scale, MIN_TOUCH_SIZE);
    const height = Math.max(drawing.viewBox.height * scale, MIN_TOUCH_SIZE);

    return (
        <GestureDetector gesture={drag.gesture}>
            <Animated.View
                style={[
                    styles.item,
                    { left: -width / 2, top: -height / 2 },
                    drag.style,
                ]}
            >
                <TouchTarget
                    role="radio"
                    aria-label={title}
                    aria-checked={isSelected}
                    {...getItemAccessibilityProps(item, editor)}
                    style={[styles.target, { width, height }]}
                    onPress={() => editor.selectItem(item.id)}
                >
                    {isSelected && <View style={styles.selection} />}
                    <DrawingView drawing={drawing} scale={scale} />
                </TouchTarget>
            </Animated.View>
        </GestureDetector>
    );
}

// The form copies the sketch on each change, so identity cannot decide this.
export const SketchItem = memo(DraggableItem, isEqual);

const styles = StyleSheet.create({
    item: { position: 'absolute' },
    target: { alignItems: 'center', justifyContent: 'center' },
    selection: {
        position: 'absolute',
        inset: -SPACING.xs,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: LIGHT_COLORS.info,
        borderRadius: RADIUS.row,
    },
});
