import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './theme';

// Two touches this close hit different controls only after a layout shift.
const LAYOUT_SHIFT_RADIUS = 16;

function getDistance(firstTouch, secondTouch) {
    return Math.hypot(
        firstTouch.pageX - secondTouch.pageX,
        firstTouch.pageY - secondTouch.pageY,
    );
}

/** The recent touches, each with the controls that were mounted at its time. */
export function createTouchHistory() {
    const mountedIds = new Set();
    let touches = [];

    function getRecentTouches(timestamp) {
        return touches.filter(
            (touch) => timestamp - touch.timestamp <= DOUBLE_TAP_MS,
        );
    }

    /** Returns a function that unregisters the control. */
    function registerControl(controlId) {
        mountedIds.add(controlId);

        return () => mountedIds.delete(controlId);
    }

    function recordTouch(controlId, { pageX, pageY, timestamp }) {
        touches = [
            ...getRecentTouches(timestamp),
            {
                controlId,
                mountedIds: new Set(mountedIds),
                pageX,
                pageY,
                timestamp,
            },
        ];
    }

    // Closing a sheet or a screen reveals controls that were already mounted.
    function isRevealedBy(firstTouch, controlId) {
        return (
            !firstTouch.mountedIds.has(controlId) ||
            !mountedIds.has(firstTouch.controlId)
        );
    }

    /** True for the second half of a double tap on another control. */
    function isAccidentalTouch(controlId, touch) {
        return getRecentTouches(touch.timestamp)
            .filter((firstTouch) => firstTouch.controlId !== controlId)
            .some((firstTouch) => {
                const radius = isRevealedBy(firstTouch, controlId)
                    ? DOUBLE_TAP_RADIUS
                    : LAYOUT_SHIFT_RADIUS;

                return getDistance(firstTouch, touch) <= radius;
            });
    }

    return { isAccidentalTouch, recordTouch, registerControl };
}
