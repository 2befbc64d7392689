import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen visible until `hide` is called. */
export function createSplashScreen() {
    preventAutoHideAsync().catch(() => {
        // The splash screen then hides at the first render, which is harmless.
    });

    return { hide };
}
