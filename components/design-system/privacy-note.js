import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './theme';

export function PrivacyNote({ children }) {
    return (
        <View style={styles.note}>
            <Icon name="lock" tone="muted" size={13} />
            <Text variant="small" tone="muted">
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
});
