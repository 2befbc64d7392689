import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
    MORE_DETAILS_TITLE,
    NOT_RECORDED,
    omitEmptyFacts,
} from '../../lib/domain/facts';
import { LinkButton } from '../design-system/button';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const MAX_TWO_COLUMN_TEXT_LENGTH = 20;

function FactTile({ label, value }) {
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
                <Text variant="bodyStrong" selectable numberOfLines={2}>
                    {value}
                </Text>
            ) : (
                <Text tone="muted">{NOT_RECORDED}</Text>
            )}
        </View>
    );
}

function renderFact({ name, label, value }) {
    return <FactTile key={name} label={label} value={value} />;
}

/** Supplementary facts are collapsed, and listed only when they have a value. */
export function FactGrid({ facts }) {
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const mainFacts = facts.filter((fact) => !fact.isSupplementary);
    const supplementaryFacts = omitEmptyFacts(
        facts.filter((fact) => fact.isSupplementary),
    );

    return (
        <Card style={styles.grid}>
            {mainFacts.map(renderFact)}
            {supplementaryFacts.length > 0 && (
                <LinkButton
                    label={MORE_DETAILS_TITLE}
                    icon={isExpanded ? 'showLess' : 'showMore'}
                    aria-expanded={isExpanded}
                    style={styles.fullWidth}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
            {isExpanded && supplementaryFacts.map(renderFact)}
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
    fullWidth: { flexBasis: '100%' },
}));
