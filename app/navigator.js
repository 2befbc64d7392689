import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
    useColors,
    useIsDarkTheme,
} from '../components/design-system/use-theme';
import {
    CAMERA_ROUTE_NAMES,
    openGuide,
} from '../components/navigation/open-guide';
import { RecordScope } from '../components/navigation/record-scope';
import { useServices } from '../lib/store/services-context';
import { useActions } from '../lib/store/store-context';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ route, children }) {
    return (
        <RecordScope recordId={route.params?.recordId}>{children}</RecordScope>
    );
}

function useNavigationTheme() {
    const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
    const { background } = useColors();

    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

export function Navigator({ initialRoutes }) {
    const { shortcut } = useServices();
    const { startRecord } = useActions();
    const navigationRef = useNavigationContainerRef();
    const theme = useNavigationTheme();
    const animation = useReducedMotion() ? 'none' : 'default';

    useEffect(
        () =>
            shortcut.subscribe(() =>
                openGuide(navigationRef, startRecord({ isPractice: false })),
            ),
        [navigationRef, shortcut, startRecord],
    );

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            initialState={{ routes: initialRoutes }}
        >
            <Stack.Navigator
                screenLayout={renderScreenLayout}
                screenOptions={{ headerShown: false, animation }}
            >
                {Object.entries(SCREENS).map(([name, component]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        // A swipe would unmount the camera during a capture.
                        options={{
                            gestureEnabled: !CAMERA_ROUTE_NAMES.includes(name),
                        }}
                    />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
