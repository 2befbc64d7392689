import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
    useSafeAreaFrame,
    useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { GUTTER, SPACING } from './theme';
import { createStylesHook, useIsDarkTheme } from './use-theme';

const SHORT_SCREEN_HEIGHT = 740;

/** True on a small phone, and on any phone with large text. */
export function useIsShortScreen() {
    const { height } = useSafeAreaFrame();
    const { fontScale } = useWindowDimensions();

    return height / fontScale < SHORT_SCREEN_HEIGHT;
}

/** The padding that keeps a screen's last element above the home indicator. */
export function useBottomPadding() {
    return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.xs;
}

/** An open `sheet` covers the screen and hides it from screen readers. */
export function Screen({ sheet, style, children }) {
    const styles = useStyles();
    const isDarkTheme = useIsDarkTheme();
    const isFocused = useIsFocused();

    return (
        <View style={[styles.screen, style]}>
            {isFocused && <StatusBar style={isDarkTheme ? 'light' : 'dark'} />}
            <View
                aria-hidden={Boolean(sheet)}
                collapsable={false}
                style={styles.body}
            >
                {children}
            </View>
            {sheet}
        </View>
    );
}

export function ScreenScrollView({ style, children }) {
    const styles = useStyles();
    const paddingBottom = useBottomPadding();

    return (
        <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom }, style]}
        >
            {children}
        </ScrollView>
    );
}

export function ActionBar({ children, onLayout }) {
    const styles = useStyles();
    const paddingBottom = useBottomPadding();

    return (
        <View style={[styles.actionBar, { paddingBottom }]} onLayout={onLayout}>
            {children}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: GUTTER },
    actionBar: {
        gap: SPACING.sm,
        paddingTop: SPACING.md,
        paddingHorizontal: GUTTER,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
