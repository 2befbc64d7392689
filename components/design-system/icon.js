import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from './icon-definitions';
import { RADIUS } from './theme';
import { useColors } from './use-theme';

/** Decorative. `color` overrides `tone` on a fill that no theme changes. */
export const Icon = memo(function Icon({
    name,
    size = 18,
    tone = 'text',
    color,
}) {
    const colors = useColors();

    return (
        <View aria-hidden>
            <FontAwesomeIcon
                icon={ICONS[name]}
                size={size}
                color={color ?? colors[tone]}
            />
        </View>
    );
});

/** Ends a row that opens another screen. */
export function Chevron({ tone = 'muted' }) {
    return <Icon name="forward" tone={tone} size={13} />;
}

export function IconTile({ name, tone = 'muted', isLarge }) {
    const colors = useColors();

    return (
        <View
            style={[
                styles.tile,
                isLarge && styles.largeTile,
                { backgroundColor: colors[`${tone}Tint`] },
            ]}
        >
            <Icon name={name} tone={tone} size={isLarge ? 32 : 19} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.field,
    },
    largeTile: { width: 72, height: 72, borderRadius: RADIUS.sheet },
});
