import { StyleSheet, View } from 'react-native';
import {
    getCircumstanceFacts,
    getConditionFacts,
} from '../../lib/domain/circumstances';
import { omitEmptyFacts } from '../../lib/domain/facts';
import { getMovementFacts } from '../../lib/domain/movement';
import { Badge } from '../design-system/badge';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';

/** The account, or else the other answers that are not conditions. */
function getSummaryText({ circumstances, movements }) {
    const facts = omitEmptyFacts([
        ...getCircumstanceFacts(circumstances),
        ...Object.values(movements).flatMap(getMovementFacts),
    ]);

    return (
        circumstances.account ||
        facts.map(({ label, value }) => `${label}: ${value}`).join('\n')
    );
}

export function CircumstancesSummary({ record }) {
    const { circumstances } = record;
    const text = getSummaryText(record);
    const conditions = omitEmptyFacts(getConditionFacts(circumstances));

    return (
        <>
            {text !== '' && <Text numberOfLines={3}>{text}</Text>}
            {conditions.length > 0 && (
                <View style={styles.badges}>
                    {conditions.map(({ name, label, value }) => (
                        <Badge
                            key={name}
                            label={
                                circumstances[name] === 'none'
                                    ? `No ${label.toLowerCase()}`
                                    : value
                            }
                        />
                    ))}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
