import { StyleSheet, View } from 'react-native';
import {
    getCircumstanceFacts,
    getConditionFacts,
} from '../../lib/domain/circumstances';
import { omitEmptyFacts } from '../../lib/domain/facts';
import { getAllVehicles } from '../../lib/domain/involved-vehicles';
import { getMovementFacts } from '../../lib/domain/movement';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { Badge } from '../design-system/badge';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';

function getMovementSummary({ title, movement }) {
    return {
        label: title,
        value: joinNonEmpty(
            getMovementFacts(movement).map(({ value }) => value),
        ),
    };
}

/** The account, or else the other answers that are not conditions. */
function getSummaryText(record) {
    if (record.circumstances.account !== '') {
        return record.circumstances.account;
    }

    return omitEmptyFacts([
        ...getCircumstanceFacts(record.circumstances),
        ...getAllVehicles(record).map(getMovementSummary),
    ])
        .map(({ label, value }) => `${label}: ${value}`)
        .join('\n');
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
