import { View } from 'react-native';
import { getRowCardStyle } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { AMBER, NEAR_BLACK, RADIUS, SPACING } from './theme';
import { TouchTarget } from './touch-target';
import { createStylesHook } from './use-theme';

/** The whole row is the control, since a bare switch is under 48 pt tall. */
export function ToggleRow({ label, description, value, onChange, ...props }) {
    const styles = useStyles();

    return (
        <TouchTarget
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={description}
            style={styles.row}
            onPress={() => onChange(!value)}
            {...props}
        >
            <View style={styles.text}>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="small" tone="muted">
                    {description}
                </Text>
            </View>
            <View style={[styles.track, value && styles.checkedTrack]}>
                <View style={[styles.thumb, value && styles.checkedThumb]}>
                    {value && <Icon name="check" size={12} color={AMBER} />}
                </View>
            </View>
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    row: { ...getRowCardStyle(colors), padding: SPACING.lg },
    text: { flex: 1 },
    track: {
        width: 52,
        padding: SPACING.xs,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.controlBorder,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: AMBER },
    thumb: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface,
    },
    checkedThumb: { backgroundColor: NEAR_BLACK },
}));
