import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
    DarkThemeContext,
    useColors,
} from '../components/design-system/use-theme';
import { RegionScope } from '../components/navigation/region-scope';
import { useAppForeground } from '../components/navigation/use-app-foreground';
import { createAppStore } from '../lib/store/create-app-store';
import { ServicesContext, useServices } from '../lib/store/services-context';
import { StoreContext, useActions } from '../lib/store/store-context';
import { ErrorBoundary } from './error-boundary';
import { Navigator } from './navigator';
import { RecoveryScreen } from './recovery-screen';
import { HOME_ROUTE, useInitialRoutes } from './use-initial-routes';

function AppContent() {
    const { background } = useColors();
    const { reportError } = useServices();
    const { flushWrites } = useActions();
    const initialRoutes = useInitialRoutes();
    const [restartCount, setRestartCount] = useState(0);

    // The user may have left the app to free some space.
    useAppForeground(flushWrites);

    useEffect(() => {
        setBackgroundColorAsync(background);
    }, [background]);

    return (
        <GestureHandlerRootView
            style={{ flex: 1, backgroundColor: background }}
        >
            {initialRoutes && (
                <ErrorBoundary
                    key={restartCount}
                    fallback={
                        <RecoveryScreen
                            onRestart={() => setRestartCount(restartCount + 1)}
                        />
                    }
                    onError={reportError}
                >
                    <Navigator
                        initialRoutes={
                            restartCount === 0 ? initialRoutes : [HOME_ROUTE]
                        }
                    />
                </ErrorBoundary>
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
