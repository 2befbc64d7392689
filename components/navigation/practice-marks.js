import { View } from 'react-native';
import { Badge } from '../design-system/badge';
import { SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';

export function PracticeBadge() {
    return <Badge label="Practice" icon="practice" tone="info" />;
}

export function PracticeBand() {
    const styles = useStyles();

    return (
        <View style={styles.band}>
            <PracticeBadge />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    band: {
        alignItems: 'center',
        padding: SPACING.xs,
        backgroundColor: colors.infoTint,
    },
}));
