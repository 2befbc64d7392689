import { useEffect } from 'react';
import {
    Keyboard,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import Animated, {
    FadeIn,
    FadeInDown,
    FadeOut,
    FadeOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from './icon';
import { useBottomPadding } from './screen';
import { useTapGuard } from './tap-guard';
import { Text } from './text';
import { BACKDROP, GUTTER, MOTION_DURATION_MS, RADIUS, SPACING } from './theme';
import { useAndroidBack } from './use-android-back';
import { useAnnouncement } from './use-announcement';
import { createStylesHook } from './use-theme';

/**
 * Pass it to Screen's `sheet`. The exit animation runs after it has unmounted,
 * so a closing sheet has no press handlers. Reanimated skips both animations
 * under Reduce Motion.
 */
export function Sheet({ icon, tone, title, message, onClose, children }) {
    const styles = useStyles();
    const { top: paddingTop } = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const backdropPressProps = useTapGuard(onClose);

    useAndroidBack(onClose);
    useAnnouncement(title);
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            exiting={FadeOut.duration(MOTION_DURATION_MS)}
            style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop }]}
            onAccessibilityEscape={onClose}
        >
            <Pressable
                accessible={false}
                tabIndex={-1}
                style={styles.dismissArea}
                {...backdropPressProps}
            />
            <Animated.View
                entering={FadeInDown.duration(MOTION_DURATION_MS)}
                exiting={FadeOutDown.duration(MOTION_DURATION_MS)}
                style={styles.sheet}
            >
                <ScrollView
                    bounces={false}
                    contentContainerStyle={[styles.content, { paddingBottom }]}
                >
                    {icon && <IconTile name={icon} tone={tone} />}
                    <View style={styles.text}>
                        <Text role="heading" aria-level={2} variant="title">
                            {title}
                        </Text>
                        {Boolean(message) && (
                            <Text tone="muted">{message}</Text>
                        )}
                    </View>
                    {children}
                </ScrollView>
            </Animated.View>
        </Animated.View>
    );
}

const useStyles = createStylesHook((colors) => ({
    backdrop: { overflow: 'hidden', backgroundColor: BACKDROP },
    dismissArea: { flexGrow: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
    content: {
        gap: SPACING.md,
        paddingTop: SPACING.xxl,
        paddingHorizontal: GUTTER,
    },
    text: { gap: SPACING.sm, paddingBottom: SPACING.xs },
}));
