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
 * Returns Pressable props that keep a double tap from acting on what its first
 * tap revealed. A control counts as a new one once its `controlKey` changes.
 * Without `onPress`, the props only record the control's touches.
 */
export function useTapGuard(onPress, controlKey = '') {
    const history = use(TouchHistoryContext);
    const controlId = useId() + controlKey;
    const isTapIgnoredRef = useRef(false);

    useLayoutEffect(
        () => history.registerControl(controlId),
        [controlId, history],
    );

    function recordTouch(event) {
        history.recordTouch(controlId, event.nativeEvent);
    }

    function handleTouchStart(event) {
        isTapIgnoredRef.current = history.isAccidentalTouch(
            controlId,
            event.nativeEvent,
        );
        recordTouch(event);

        // Pressable decides whether it becomes the responder.
        return false;
    }

    // TalkBack and keyboards press without a touch, so the flag must not persist.
    function handlePress() {
        if (isTapIgnoredRef.current) {
            isTapIgnoredRef.current = false;
        } else {
            onPress?.();
        }
    }

    return {
        // Unlike onPressIn, it also reports a tap on a locked Save button.
        onStartShouldSetResponderCapture: handleTouchStart,
        onTouchEnd: recordTouch,
        onPress: handlePress,
    };
}
