import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CameraScope } from '../components/camera/camera-scope';
import { TapGuardScope } from '../components/design-system/tap-guard';
import {
    DarkThemeContext,
    useColors,
} from '../components/design-system/use-theme';
import { RegionScope } from '../components/navigation/region-scope';
import { useAppForeground } from '../components/navigation/use-app-foreground';
import { createAppStore } from '../lib/store/create-app-store';
import { ServicesContext } from '../lib/store/services-context';
import { StoreContext, useActions } from '../lib/store/store-context';
import { RecoverableNavigator } from './recoverable-navigator';
import { useInitialRoutes } from './use-initial-routes';

function AppContent() {
    const { background } = useColors();
    const { flushWrites, retryFailedReads } = useActions();
    const initialRoutes = useInitialRoutes();

    // The user may have left the app to free some space.
    useAppForeground(flushWrites);
    useAppForeground(retryFailedReads);

    useEffect(() => {
        setBackgroundColorAsync(background);
    }, [background]);

    return (
        <GestureHandlerRootView
            style={{ flex: 1, backgroundColor: background }}
        >
            {initialRoutes && (
                <TapGuardScope>
                    <CameraScope>
                        <RecoverableNavigator launchRoutes={initialRoutes} />
                    </CameraScope>
                </TapGuardScope>
            )}
        </GestureHandlerRootView>
    );
}

/** The entry point supplies `services` and the safe-area context. */
export function App({ services }) {
    const [store] = useState(() => createAppStore(services));
    const isDarkTheme = useColorScheme() === 'dark';

    return (
        <ServicesContext value={services}>
            <StoreContext value={store}>
                <DarkThemeContext value={isDarkTheme}>
                    <KeyboardProvider>
                        <RegionScope>
                            <AppContent />
                        </RegionScope>
                    </KeyboardProvider>
                </DarkThemeContext>
            </StoreContext>
        </ServicesContext>
    );
}
