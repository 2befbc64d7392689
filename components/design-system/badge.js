import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';
import { useColors } from './use-theme';

export function Badge({ label, icon, tone = 'muted' }) {
    const colors = useColors();

    return (
        <View
            style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}
        >
            {icon && <Icon name={icon} tone={tone} size={11} />}
            <Text variant="badge" tone={tone}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        maxWidth: '100%',
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.pill,
    },
});
