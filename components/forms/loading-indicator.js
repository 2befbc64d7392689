import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../design-system/theme';
import { useColors } from '../design-system/use-theme';

export function LoadingIndicator({ label }) {
    const colors = useColors();

    return (
        <ActivityIndicator
            aria-label={label}
            color={colors.muted}
            style={styles.indicator}
        />
    );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxxl } });
