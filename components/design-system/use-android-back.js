import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back on the focused screen. The last one mounted wins. */
export function useAndroidBack(onBack) {
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isFocused) {
            return undefined;
        }

        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                handleBack();

                return true;
            },
        );

        return () => subscription.remove();
    }, [isFocused]);
}
