import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './theme';

/** True for the dark theme. The app root provides the system's setting. */
export const DarkThemeContext = createContext(false);

export function useIsDarkTheme() {
    return use(DarkThemeContext);
}

export function useColors() {
    return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that resolves `getStyles(colors)` for the current theme. */
export function createStylesHook(getStyles) {
    const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));

    return function useStyles() {
        return useIsDarkTheme() ? darkStyles : lightStyles;
    };
}
