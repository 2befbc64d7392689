import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../design-system/theme';

/** A row of a form that scrolls horizontally, from one screen edge to the other. */
export function ScrollingRow({ children }) {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { marginHorizontal: -GUTTER },
    content: { gap: SPACING.xs, paddingHorizontal: GUTTER },
});
