import { Notice } from '../design-system/notice';

/** Worded as a condition, since iOS also rejects after a canceled call prompt. */
export function DialerFailureNotice({ dialer }) {
    return (
        dialer.hasFailed && (
            <Notice
                title={`If nothing opened, dial ${dialer.emergencyNumber} by hand`}
            />
        )
    );
}
