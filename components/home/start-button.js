import { StyleSheet, View } from 'react-native';
import { Icon } from '../design-system/icon';
import { useIsShortScreen } from '../design-system/screen';
import { Text } from '../design-system/text';
import { AMBER, INK, RADIUS } from '../design-system/theme';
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
            <View style={[styles.icons, !isShortScreen && styles.spacious]}>
                <Icon name="collision" size={54} color={INK} />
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
        gap: 4,
        padding: 20,
        borderRadius: RADIUS.sheet,
        backgroundColor: AMBER,
    },
    icons: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingBottom: 12,
    },
    spacious: { paddingBottom: 44 },
    arrow: { padding: 14, borderRadius: RADIUS.pill, backgroundColor: INK },
    text: { color: INK },
});
