import { useWindowDimensions, View } from 'react-native';
import { NOT_RECORDED } from '../../lib/domain/facts';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const MAX_TWO_COLUMN_VALUE_LENGTH = 40;

export function FactGrid({ facts }) {
    const styles = useStyles();
    const isSingleColumn =
        useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ||
        facts.some(({ value }) => value.length > MAX_TWO_COLUMN_VALUE_LENGTH);

    return (
        <Card style={styles.grid}>
            {facts.map(({ name, label, value }) => (
                <View
                    key={name}
                    accessible
                    style={[styles.fact, isSingleColumn && styles.wideFact]}
                >
                    <Text variant="label" tone="muted">
                        {label}
                    </Text>
                    {value ? (
                        <Text variant="bodyStrong">{value}</Text>
                    ) : (
                        <Text tone="muted">{NOT_RECORDED}</Text>
                    )}
                </View>
            ))}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.sm,
        padding: SPACING.sm,
    },
    fact: {
        flexGrow: 1,
        flexBasis: '40%',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surfaceMuted,
    },
    wideFact: { flexBasis: '100%' },
}));
