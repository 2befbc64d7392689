import { createContext, use, useId, useRef } from 'react';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './theme';

const RecentTouchesContext = createContext(null);

export function TapGuardScope({ children }) {
    const recentTouchesRef = useRef([]);

    return (
        <RecentTouchesContext value={recentTouchesRef}>
            {children}
        </RecentTouchesContext>
    );
}

function getDistance(firstTouch, secondTouch) {
    return Math.hypot(
        firstTouch.pageX - secondTouch.pageX,
        firstTouch.pageY - secondTouch.pageY,
    );
}

/**
 * Returns Pressable props that ignore a tap within DOUBLE_TAP_MS and
 * DOUBLE_TAP_RADIUS of a tap on another control, so that a double tap cannot
 * act on what its first tap opened. A mounted control counts as another one
 * once its `controlKey` changes.
 */
export function useTapGuard(onPress, controlKey = '') {
    const recentTouchesRef = use(RecentTouchesContext);
    const controlId = useId() + controlKey;
    const isTapIgnoredRef = useRef(false);

    function recordTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
        recentTouchesRef.current.push({ controlId, pageX, pageY, timestamp });
    }

    function handleTouchStart(event) {
        const touch = event.nativeEvent;

        recentTouchesRef.current = recentTouchesRef.current.filter(
            ({ timestamp }) => touch.timestamp - timestamp <= DOUBLE_TAP_MS,
        );
        isTapIgnoredRef.current = recentTouchesRef.current.some(
            (recentTouch) =>
                recentTouch.controlId !== controlId &&
                getDistance(recentTouch, touch) <= DOUBLE_TAP_RADIUS,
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
            onPress();
        }
    }

    return {
        // Unlike onPressIn, it also reports a tap on a locked Save button.
        onStartShouldSetResponderCapture: handleTouchStart,
        onTouchEnd: recordTouch,
        onPress: handlePress,
    };
}
