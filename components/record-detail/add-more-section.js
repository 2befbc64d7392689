import { StyleSheet, View } from 'react-native';
import { hasAnyValue } from '../../lib/domain/record';
import { Button } from '../design-system/button';
import { Section } from '../design-system/section';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

/** One compact group for the optional sections that are still unused. */
export function AddMoreSection() {
    const { additionalParties, people, police } = useRecord();
    const openScreen = useOpenRecordScreen();
    const unusedSections = [
        additionalParties.length === 0 && {
            label: 'Another vehicle',
            routeName: 'PartyEditor',
        },
        !hasAnyValue(police) && { label: 'Police', routeName: 'PoliceEditor' },
        people.length === 0 && {
            label: 'Passenger or other person',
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
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
