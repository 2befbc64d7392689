import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useServices } from '../../lib/store/services-context';

/** True once the navigation container has added its own Back listener. */
export const NavigationReadyContext = createContext(false);

/** Replaces Android's Back on the focused screen. The newest listener runs first. */
export function useAndroidBack(onBack) {
    const { backHandler } = useServices();
    const isNavigationReady = use(NavigationReadyContext);
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isNavigationReady || !isFocused) {
            return undefined;
        }

        const subscription = backHandler.addEventListener(
            'hardwareBackPress',
            () => {
                handleBack();

                return true;
            },
        );

        return () => subscription.remove();
    }, [backHandler, isFocused, isNavigationReady]);
}
