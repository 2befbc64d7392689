import { StyleSheet, View } from 'react-native';
import { Chevron, IconTile } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { TouchTarget } from './touch-target';

/** A button when it has `onPress`, and plain text otherwise. */
export function ListRow({
    icon,
    tone,
    title,
    subtitle,
    value,
    maxLineCount,
    hasChevron = true,
    style,
    ...props
}) {
    const Container = props.onPress ? TouchTarget : View;

    return (
        <Container accessible style={[styles.row, style]} {...props}>
            <IconTile name={icon} tone={tone} />
            <View style={styles.content}>
                <View style={styles.text}>
                    <Text variant="bodyStrong" numberOfLines={maxLineCount}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text
                            variant="small"
                            tone="muted"
                            numberOfLines={maxLineCount}
                        >
                            {subtitle}
                        </Text>
                    )}
                </View>
                {Boolean(value) && <Text variant="monoLarge">{value}</Text>}
            </View>
            {hasChevron && <Chevron />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
    text: { maxWidth: '100%' },
});
