import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findFact } from '../../lib/domain/facts';
import {
    getProfileFacts,
    MY_DETAILS_TITLE,
    toParty,
} from '../../lib/domain/profile';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { useServices } from '../../lib/store/services-context';
import { Button, LinkButton } from '../design-system/button';
import { ListCard } from '../design-system/card';
import { Screen, ScreenScrollView } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';

const PUBLIC_FACT_NAMES = [
    'name',
    'phone',
    'insurer',
    'policyNumber',
    'vehicle',
    'plate',
];

// Hidden until requested: only some jurisdictions require exchanging these two.
const PRIVATE_FACT_NAMES = ['address', 'licenseNumber'];

function getFilledFacts(details, factNames) {
    const { color, make, model } = toParty(details).vehicle;
    const facts = [
        ...getProfileFacts(details),
        {
            name: 'vehicle',
            label: VEHICLE_TITLE,
            value: joinNonEmpty([color, make, model], ' '),
        },
    ];

    return factNames
        .map((name) => findFact(facts, name))
        .filter(({ value }) => value !== '');
}

function LargeFacts({ facts }) {
    return (
        <ListCard>
            {facts.map(({ name, label, value }) => (
                <View key={name} accessible style={styles.fact}>
                    <Text variant="label" tone="muted">
                        {label}
                    </Text>
                    <Text variant="display" style={styles.value}>
                        {value}
                    </Text>
                </View>
            ))}
        </ListCard>
    );
}

function PrivateFacts({ facts }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const labels = facts.map(({ label }) => label.toLowerCase()).join(' and ');

    return (
        <>
            {isExpanded && <LargeFacts facts={facts} />}
            <Button
                label={`${isExpanded ? 'Hide' : 'Show'} ${labels}`}
                variant="secondary"
                size="small"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            />
        </>
    );
}

/** Shows the details of the route's record, or else its `details` param. */
export function ShowDetailsScreen({ route }) {
    const { KeepAwake } = useServices();
    const record = useRecord();
    const openScreen = useOpenRecordScreen();
    const details = record?.myDetails ?? route.params.details;
    const publicFacts = getFilledFacts(details, PUBLIC_FACT_NAMES);
    const privateFacts = getFilledFacts(details, PRIVATE_FACT_NAMES);
    const isEmpty = publicFacts.length + privateFacts.length === 0;

    return (
        <Screen>
            <ScreenHeader title={MY_DETAILS_TITLE} />
            {isEmpty ? (
                <StateMessage
                    icon="license"
                    title="No details yet"
                    message="Add your name, car and policy to show them here in large type."
                >
                    {record && (
                        <Button
                            label="Add my details"
                            onPress={() => openScreen('FirstDetailsEditor')}
                        />
                    )}
                </StateMessage>
            ) : (
                <ScreenScrollView style={styles.content}>
                    <KeepAwake />
                    {publicFacts.length > 0 && (
                        <LargeFacts facts={publicFacts} />
                    )}
                    {privateFacts.length > 0 && (
                        <PrivateFacts facts={privateFacts} />
                    )}
                    {record && (
                        <LinkButton
                            label="Different car?"
                            onPress={() => openScreen('MyVehicleEditor')}
                        />
                    )}
                </ScreenScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingTop: GUTTER },
    fact: { paddingVertical: SPACING.md },
    value: { fontSize: 32 },
});
