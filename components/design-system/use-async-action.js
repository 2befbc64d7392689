import { useRef, useState } from 'react';

/** Runs `action` once at a time, so that repeated taps do not repeat it. */
export function useAsyncAction(action) {
    // A ref, because a second tap can arrive before the next render.
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);
    const [error, setError] = useState(null);

    async function runAction() {
        if (isRunningRef.current) {
            return;
        }

        isRunningRef.current = true;
        setIsRunning(true);
        setError(null);

        try {
            await action();
        } catch (actionError) {
            setError(actionError);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return { runAction, isRunning, error };
}
