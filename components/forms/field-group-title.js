import { StyleSheet } from 'react-native';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';

export function FieldGroupTitle({ children }) {
    return (
        <Text
            role="heading"
            aria-level={2}
            variant="label"
            tone="muted"
            style={styles.title}
        >
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACING.sm } });
