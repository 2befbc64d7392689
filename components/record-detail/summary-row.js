import { StyleSheet, View } from 'react-native';
import { Chevron } from '../design-system/icon';
import { SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';

/** A row of a ListCard, with any content. */
export function SummaryRow({ children, ...props }) {
    return (
        <TouchTarget style={styles.row} {...props}>
            <View style={styles.content}>{children}</View>
            <Chevron />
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
