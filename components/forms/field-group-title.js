import { StyleSheet } from 'react-native';
import { Text } from '../design-system/text';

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

const styles = StyleSheet.create({ title: { paddingTop: 10 } });
