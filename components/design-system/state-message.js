import { ScrollView, StyleSheet, View } from 'react-native';
import { IconTile } from './icon';
import { useBottomPadding } from './screen';
import { Text } from './text';
import { SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

/** Fills its parent with an empty, waiting or failed state. */
export function StateMessage({ icon, tone, title, message, children }) {
    const paddingBottom = useBottomPadding();

    useAnnouncement(title);

    return (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
            <IconTile name={icon} tone={tone} isLarge />
            <Text role="heading" aria-level={2} variant="title" isCentered>
                {title}
            </Text>
            <Text tone="muted" isCentered>
                {message}
            </Text>
            <View style={styles.action}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.xxl,
        paddingTop: SPACING.md,
    },
    action: {
        gap: SPACING.md,
        minWidth: 240,
        maxWidth: '100%',
        paddingTop: SPACING.xs,
    },
});
