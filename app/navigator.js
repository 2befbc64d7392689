import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { NavigationReadyContext } from '../components/design-system/use-android-back';
import {
    useColors,
    useIsDarkTheme,
} from '../components/design-system/use-theme';
import { RecordScope } from '../components/navigation/record-scope';
import { SCREENS } from './screens';

const CAMERA_ROUTE_NAMES = ['Guide', 'ExtraPhotos', 'Retake'];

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

export function Navigator({ ref, initialRoutes }) {
    const [isReady, setIsReady] = useState(false);
    const theme = useNavigationTheme();
    const animation = useReducedMotion() ? 'none' : 'default';

    return (
        <NavigationContainer
            ref={ref}
            theme={theme}
            initialState={{ routes: initialRoutes }}
            onReady={() => setIsReady(true)}
        >
            <NavigationReadyContext value={isReady}>
                <Stack.Navigator
                    screenLayout={renderScreenLayout}
                    screenOptions={{
                        headerShown: false,
                        animation,
                        // On iOS 26 it would capture row swipes and photo pans.
                        fullScreenGestureEnabled: false,
                    }}
                >
                    {Object.entries(SCREENS).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            // A swipe would unmount the camera during a capture.
                            options={{
                                gestureEnabled:
                                    !CAMERA_ROUTE_NAMES.includes(name),
                            }}
                        />
                    ))}
                </Stack.Navigator>
            </NavigationReadyContext>
        </NavigationContainer>
    );
}
