import { StyleSheet, View } from 'react-native';
import { Icon } from '../design-system/icon';
import { SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';

/** A row of a ListCard, with any content. */
export function SummaryRow({ children, ...props }) {
    return (
        <TouchTarget style={styles.row} {...props}>
            <View style={styles.content}>{children}</View>
            <Icon name="forward" tone="muted" size={13} />
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
    },
    content: { flex: 1, gap: SPACING.sm },
});
