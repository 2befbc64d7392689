import { StyleSheet, View } from 'react-native';
import { omitEmptyFacts } from '../../lib/domain/facts';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { FactTiles } from './fact-grid';
import { useExpansion } from './use-expansion';

function renderGroup({ id, title, facts }) {
    const filledFacts = omitEmptyFacts(facts);

    return (
        filledFacts.length > 0 && (
            <View key={id} style={styles.group}>
                {Boolean(title) && (
                    <Text variant="bodyStrong" numberOfLines={1}>
                        {title}
                    </Text>
                )}
                <FactTiles facts={filledFacts} />
            </View>
        )
    );
}

/**
 * The last row of a card of buttons, whose own text cannot be selected and
 * copied. It expands into the `{ id, title, facts }` that `getGroups` returns.
 */
export function AllDetails({ sectionTitle, getGroups }) {
    const { isExpanded, expansionButton } = useExpansion({
        label: 'All details',
        'aria-label': `All details of ${sectionTitle.toLowerCase()}`,
    });

    return (
        <>
            {expansionButton}
            {isExpanded && getGroups().map(renderGroup)}
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
