import { StyleSheet, View } from 'react-native';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, RED, SPACING, WHITE } from './theme';
import { useAnnouncement } from './use-announcement';
import { useColors } from './use-theme';

/** An announced error or warning. `isSolid` is for use over a photo. */
export function Notice({
    title,
    message,
    icon = 'warning',
    tone = 'danger',
    isSolid,
}) {
    const colors = useColors();
    const color = isSolid ? WHITE : colors[tone];
    const backgroundColor = isSolid ? RED : colors[`${tone}Tint`];

    useAnnouncement(joinNonEmpty([title, message], '. '));

    return (
        <View
            accessible
            role="alert"
            style={[styles.notice, { backgroundColor }]}
        >
            <Icon name={icon} color={color} />
            <View style={styles.text}>
                <Text variant="bodyStrong" style={{ color }}>
                    {title}
                </Text>
                {Boolean(message) && (
                    <Text variant="small" style={{ color }}>
                        {message}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADIUS.row,
    },
    text: { flex: 1 },
});
