import {
    createContext,
    use,
    useId,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import { createTouchHistory } from './touch-history';

const TouchHistoryContext = createContext(null);

export function TapGuardScope({ children }) {
    const [history] = useState(createTouchHistory);

    return (
        <TouchHistoryContext value={history}>{children}</TouchHistoryContext>
    );
}

/**
 * Returns `touchProps`, which record a control's touches, and
 * `consumeAccidentalTouch`, which returns true once after the second half of a
 * double tap. A control counts as a new one once its `controlKey` changes.
 */
export function useTouchTracking(controlKey = '') {
    const history = use(TouchHistoryContext);
    const controlId = useId() + controlKey;
    const isAccidentalRef = useRef(false);

    useLayoutEffect(
        () => history.registerControl(controlId),
        [controlId, history],
    );

    function recordTouch(event) {
        history.recordTouch(controlId, event.nativeEvent);
    }

    function handleTouchStart(event) {
        isAccidentalRef.current = history.isAccidentalTouch(
            controlId,
            event.nativeEvent,
        );
        recordTouch(event);

        // The control decides whether it becomes the responder.
        return false;
    }

    // TalkBack and keyboards press without a touch, so the flag must not persist.
    function consumeAccidentalTouch() {
        const isAccidental = isAccidentalRef.current;

        isAccidentalRef.current = false;

        return isAccidental;
    }

    return {
        consumeAccidentalTouch,
        touchProps: {
            // Unlike onPressIn, it also reports a tap on a locked Save button.
            onStartShouldSetResponderCapture: handleTouchStart,
            onTouchEnd: recordTouch,
        },
    };
}

/**
 * Returns Pressable props that keep a double tap from acting on what its first
 * tap revealed.
 */
export function useTapGuard(onPress, controlKey) {
    const { consumeAccidentalTouch, touchProps } = useTouchTracking(controlKey);

    function handlePress() {
        if (!consumeAccidentalTouch()) {
            onPress();
        }
    }

    return { ...touchProps, onPress: handlePress };
}
