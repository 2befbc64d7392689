import { StyleSheet, View } from 'react-native';
import { IconTile } from '../design-system/icon';
import { useIsShortScreen } from '../design-system/screen';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';

export function GuideHeading({ icon, tone, title, message, children }) {
    const isShortScreen = useIsShortScreen();

    useAnnouncement(title);

    return (
        <View style={[styles.heading, !isShortScreen && styles.largePadding]}>
            <IconTile name={icon} tone={tone} isLarge={!isShortScreen} />
            <Text role="heading" variant="display">
                {title}
            </Text>
            <Text variant="lead" tone="muted">
                {message}
            </Text>
            {children}
        </View>
    );
}

/** The icon is beside the title, which leaves space for content below. */
export function CompactGuideHeading({ icon, tone, title, message }) {
    const isShortScreen = useIsShortScreen();

    useAnnouncement(title);

    return (
        <View style={styles.heading}>
            <View style={styles.titleRow}>
                <IconTile name={icon} tone={tone} />
                <Text
                    role="heading"
                    variant={isShortScreen ? 'title' : 'display'}
                >
                    {title}
                </Text>
            </View>
            <Text variant={isShortScreen ? 'body' : 'lead'} tone="muted">
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        gap: SPACING.md,
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        paddingBottom: SPACING.lg,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    largePadding: { paddingTop: SPACING.xxl },
});
