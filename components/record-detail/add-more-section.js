import { StyleSheet, View } from 'react-native';
import { CLAIM_TITLE } from '../../lib/domain/claim';
import { isSectionOmitted } from '../../lib/domain/display-status';
import { OTHER_DRIVER_TITLE } from '../../lib/domain/driver';
import { hasAnyValue } from '../../lib/domain/facts';
import { PARTY_TITLE } from '../../lib/domain/party';
import { PERSON_TITLE } from '../../lib/domain/person';
import { POLICE_TITLE } from '../../lib/domain/police';
import { OTHER_VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { Button } from '../design-system/button';
import { Section } from '../design-system/section';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

/** One compact group for the optional sections that are still unused. */
export function AddMoreSection() {
    const record = useRecord();
    const { additionalParties, claim, people, police } = record;
    const openScreen = useOpenRecordScreen();
    const unusedSections = [
        isSectionOmitted(record, 'otherDriver') && {
            label: OTHER_DRIVER_TITLE,
            routeName: 'OtherDriverEditor',
        },
        isSectionOmitted(record, 'otherVehicle') && {
            label: OTHER_VEHICLE_TITLE,
            routeName: 'OtherVehicleEditor',
        },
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
        !hasAnyValue(claim) && { label: CLAIM_TITLE, routeName: 'ClaimEditor' },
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
