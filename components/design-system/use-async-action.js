import { useRef, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';

/** Ignores calls while `action` is pending. `error` is its last rejection. */
export function useAsyncAction(action) {
    const services = useServices();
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
            reportUnexpectedError(services, actionError);
            setError(actionError);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return { runAction, isRunning, error };
}
