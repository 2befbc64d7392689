import { StyleSheet, View } from 'react-native';
import { Icon } from '../design-system/icon';
import { useIsShortScreen } from '../design-system/screen';
import { Text } from '../design-system/text';
import { AMBER, NEAR_BLACK, RADIUS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';

const LABEL = 'I had an accident';
const HINT = 'Safety first, then one photo at a time.';

export function StartButton({ onPress }) {
    const isShortScreen = useIsShortScreen();

    return (
        <TouchTarget
            aria-label={LABEL}
            accessibilityHint={HINT}
            style={styles.button}
            onPress={onPress}
        >
            <View style={[styles.icons, !isShortScreen && styles.largePadding]}>
                <Icon name="collision" size={54} color={NEAR_BLACK} />
                <View style={styles.arrow}>
                    <Icon name="arrow" size={20} color={AMBER} />
                </View>
            </View>
            <Text variant="display" style={styles.text}>
                {LABEL}
            </Text>
            <Text variant="bodyStrong" style={styles.text}>
                {HINT}
            </Text>
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    button: {
        gap: SPACING.xs,
        padding: SPACING.xl,
        borderRadius: RADIUS.sheet,
        backgroundColor: AMBER,
    },
    icons: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingBottom: SPACING.md,
    },
    largePadding: { paddingBottom: SPACING.xxxl },
    arrow: {
        padding: SPACING.lg,
        borderRadius: RADIUS.pill,
        backgroundColor: NEAR_BLACK,
    },
    text: { color: NEAR_BLACK },
});
