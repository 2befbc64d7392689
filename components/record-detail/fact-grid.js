import { useWindowDimensions, View } from 'react-native';
import {
    MORE_DETAILS_TITLE,
    NOT_RECORDED,
    omitEmptyFacts,
} from '../../lib/domain/facts';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';
import { useExpansion } from './use-expansion';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const MAX_TWO_COLUMN_TEXT_LENGTH = 20;

function FactTile({ label, value, maxLineCount }) {
    const styles = useStyles();
    const isWide =
        useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ||
        Math.max(label.length, value.length) > MAX_TWO_COLUMN_TEXT_LENGTH;

    return (
        <View accessible style={[styles.fact, isWide && styles.fullWidth]}>
            <Text variant="label" tone="muted">
                {label}
            </Text>
            {value ? (
                <Text
                    variant="bodyStrong"
                    selectable
                    numberOfLines={maxLineCount}
                >
                    {value}
                </Text>
            ) : (
                <Text tone="muted">{NOT_RECORDED}</Text>
            )}
        </View>
    );
}

/** Selectable values, each truncated to the optional `maxLineCount`. */
export function FactTiles({ facts, maxLineCount }) {
    const styles = useStyles();

    return (
        <View style={styles.tiles}>
            {facts.map(({ name, label, value }) => (
                <FactTile
                    key={name}
                    label={label}
                    value={value}
                    maxLineCount={maxLineCount}
                />
            ))}
        </View>
    );
}

/** Supplementary facts are collapsed, and listed only when they have a value. */
export function FactGrid({ facts }) {
    const styles = useStyles();
    const { isExpanded, expansionButton } = useExpansion({
        label: MORE_DETAILS_TITLE,
    });
    const mainFacts = facts.filter((fact) => !fact.isSupplementary);
    const supplementaryFacts = omitEmptyFacts(
        facts.filter((fact) => fact.isSupplementary),
    );

    return (
        <Card style={styles.card}>
            <FactTiles facts={mainFacts} maxLineCount={2} />
            {supplementaryFacts.length > 0 && expansionButton}
            {isExpanded && <FactTiles facts={supplementaryFacts} />}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { gap: SPACING.sm, padding: SPACING.sm },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    fact: {
        flexGrow: 1,
        flexBasis: '40%',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surfaceMuted,
    },
    fullWidth: { flexBasis: '100%' },
}));
