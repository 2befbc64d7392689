import { fireEvent } from '@testing-library/react-native';
import { advanceTimers, getButton } from './render-app';

/**
 * Presses `control` with the touch event that the tap guard reads, which
 * userEvent does not send. Jest has no layout, so `pageY` is the position.
 */
export async function tapControl(control, { pageY = 0 } = {}) {
    control.props.onStartShouldSetResponderCapture({
        nativeEvent: { pageX: 0, pageY, timestamp: Date.now() },
    });
    fireEvent.press(control);
    await advanceTimers(0);
}

/** Taps each button at the same position, `intervalMs` apart. */
export async function tapButtons(names, intervalMs = 300) {
    for (const name of names) {
        await tapControl(getButton(name));
        await advanceTimers(intervalMs);
    }
}
