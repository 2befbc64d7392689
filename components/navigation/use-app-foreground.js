import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the user returns to the app. */
export function useAppForeground(onForeground) {
    const handleForeground = useEffectEvent(onForeground);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') {
                handleForeground();
            }
        });

        return () => subscription.remove();
    }, []);
}
