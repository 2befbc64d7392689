import { StyleSheet, View } from 'react-native';
import { findFact } from '../../lib/domain/facts';
import {
    EMPTY_PROFILE,
    getProfileFacts,
    toParty,
} from '../../lib/domain/profile';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { useServices } from '../../lib/store/services-context';
import { useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { ListCard } from '../design-system/card';
import { Screen, ScreenScrollView } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { ScreenHeader } from '../navigation/screen-header';

// A stranger reads this screen, so it has no address or license number.
function getVisibleFacts(profile) {
    const facts = getProfileFacts(profile);
    const { color, make, model } = toParty(profile).vehicle;

    return [
        findFact(facts, 'name'),
        findFact(facts, 'phone'),
        findFact(facts, 'insurer'),
        findFact(facts, 'policyNumber'),
        {
            name: 'vehicle',
            label: VEHICLE_TITLE,
            value: joinNonEmpty([color, make, model], ' '),
        },
        findFact(facts, 'plate'),
    ].filter(({ value }) => value !== '');
}

function LargeFacts({ facts }) {
    const { KeepAwake } = useServices();

    return (
        <ScreenScrollView style={styles.content}>
            <KeepAwake />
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
        </ScreenScrollView>
    );
}

/** Shows the route's `details` param, or else the saved profile. */
export function ShowDetailsScreen({ navigation, route }) {
    const profile = useAppStore((state) => state.profile);
    const facts = getVisibleFacts(
        route.params.details ?? profile ?? EMPTY_PROFILE,
    );

    return (
        <Screen>
            <ScreenHeader title="My details" />
            {facts.length > 0 ? (
                <LargeFacts facts={facts} />
            ) : (
                <StateMessage
                    icon="license"
                    title="No details yet"
                    message="Add your name, car and policy to show them here in large type."
                >
                    <Button
                        label="Add my details"
                        onPress={() =>
                            navigation.navigate('Profile', undefined, {
                                pop: true,
                            })
                        }
                    />
                </StateMessage>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: GUTTER },
    fact: { paddingVertical: SPACING.lg },
    value: { fontSize: 32 },
});
