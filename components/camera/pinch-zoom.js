import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_ZOOM_SCALE = 1;
const MAX_ZOOM_SCALE = 10;

const ACTION_FACTORS = { increment: 1.5, decrement: 1 / 1.5 };
const ACCESSIBILITY_ACTIONS = [
    { name: 'increment', label: 'Zoom in' },
    { name: 'decrement', label: 'Zoom out' },
];

function multiplyScale(scale, factor) {
    return Math.min(Math.max(scale * factor, MIN_ZOOM_SCALE), MAX_ZOOM_SCALE);
}

/** Like useState. The scale is reset whenever `stepKey` changes. */
export function useZoomScale(stepKey) {
    const [scale, setScale] = useState(MIN_ZOOM_SCALE);
    const [previousStepKey, setPreviousStepKey] = useState(stepKey);

    if (stepKey !== previousStepKey) {
        setPreviousStepKey(stepKey);
        setScale(MIN_ZOOM_SCALE);
    }

    // Rounded to tenths, because each new value costs a call to the camera.
    return [Math.round(scale * 10) / 10, setScale];
}

/** Covers the viewfinder. A pinch or a screen reader's action changes `scale`. */
export function PinchZoom({ scale, setScale }) {
    const percent = Math.round(
        (100 * (scale - MIN_ZOOM_SCALE)) / (MAX_ZOOM_SCALE - MIN_ZOOM_SCALE),
    );
    const pinch = useMemo(
        () =>
            Gesture.Pinch()
                .withTestId('pinch-zoom')
                .runOnJS(true)
                .onChange(({ scaleChange }) =>
                    setScale((current) => multiplyScale(current, scaleChange)),
                ),
        [setScale],
    );

    function handleAccessibilityAction({ nativeEvent: { actionName } }) {
        setScale(multiplyScale(scale, ACTION_FACTORS[actionName]));
    }

    return (
        <GestureDetector gesture={pinch}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label="Zoom"
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                style={StyleSheet.absoluteFill}
                onAccessibilityAction={handleAccessibilityAction}
            />
        </GestureDetector>
    );
}
