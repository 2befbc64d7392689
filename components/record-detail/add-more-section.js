import { StyleSheet, View } from 'react-native';
import { hasAnyValue } from '../../lib/domain/facts';
import { PARTY_TITLE } from '../../lib/domain/party';
import { PERSON_TITLE } from '../../lib/domain/person';
import { POLICE_TITLE } from '../../lib/domain/police';
import { Button } from '../design-system/button';
import { Section } from '../design-system/section';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

/** One compact group for the optional sections that are still unused. */
export function AddMoreSection() {
    const { additionalParties, people, police } = useRecord();
    const openScreen = useOpenRecordScreen();
    const unusedSections = [
        additionalParties.length === 0 && {
            label: PARTY_TITLE,
            routeName: 'PartyEditor',
        },
        !hasAnyValue(police) && {
            label: POLICE_TITLE,
            routeName: 'PoliceEditor',
        },
        people.length === 0 && {
            label: PERSON_TITLE,
            routeName: 'PersonEditor',
        },
    ].filter(Boolean);

    if (unusedSections.length === 0) {
        return null;
    }

    return (
        <Section title="Add more">
            <View style={styles.buttons}>
                {unusedSections.map(({ label, routeName }) => (
                    <Button
                        key={routeName}
                        label={label}
                        icon="add"
                        variant="secondary"
                        size="small"
                        onPress={() => openScreen(routeName)}
                    />
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
