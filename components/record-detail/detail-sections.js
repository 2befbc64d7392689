import { StyleSheet } from 'react-native';
import { CLAIM_TITLE, getClaimFacts } from '../../lib/domain/claim';
import { isSectionOmitted } from '../../lib/domain/display-status';
import { getDriverFacts, OTHER_DRIVER_TITLE } from '../../lib/domain/driver';
import { hasAnyValue } from '../../lib/domain/facts';
import { LOCATION_LABEL } from '../../lib/domain/location';
import { NOTES_LABEL } from '../../lib/domain/notes';
import { getPoliceFacts, POLICE_TITLE } from '../../lib/domain/police';
import { getProfileFacts, MY_VEHICLE_TITLE } from '../../lib/domain/profile';
import { getSafetyFacts, SAFETY_TITLE } from '../../lib/domain/safety';
import { getVehicleFacts, OTHER_VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { Button } from '../design-system/button';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { LOCATION_HINT, SHOW_DETAILS_LABEL } from '../help/scene-labels';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { EditableSection } from './editable-section';
import { FactGrid } from './fact-grid';

const MAX_TEXT_LINE_COUNT = 6;

function FactSection({ facts, children, ...sectionProps }) {
    return (
        <EditableSection
            isEmpty={facts.every(({ value }) => value === '')}
            {...sectionProps}
        >
            <FactGrid facts={facts} />
            {children}
        </EditableSection>
    );
}

function TextSection({ text, ...sectionProps }) {
    return (
        <EditableSection isEmpty={text === ''} {...sectionProps}>
            <Card>
                <Text selectable numberOfLines={MAX_TEXT_LINE_COUNT}>
                    {text}
                </Text>
            </Card>
        </EditableSection>
    );
}

export function SafetySection({ safety }) {
    return (
        <FactSection
            title={SAFETY_TITLE}
            routeName="SafetyEditor"
            facts={getSafetyFacts(safety)}
            isEmpty={false}
        />
    );
}

function OtherDriverSection({ driver }) {
    return (
        <FactSection
            title={OTHER_DRIVER_TITLE}
            routeName="OtherDriverEditor"
            facts={getDriverFacts(driver)}
            emptyRow={{
                icon: 'license',
                title: 'Add the other driver',
                subtitle: 'Name, phone, license and insurer',
            }}
        />
    );
}

function OtherVehicleSection({ vehicle }) {
    return (
        <FactSection
            title={OTHER_VEHICLE_TITLE}
            routeName="OtherVehicleEditor"
            facts={getVehicleFacts(vehicle)}
            emptyRow={{
                icon: 'carSide',
                title: 'Add the other vehicle',
                subtitle: 'Plate, make, model and color',
            }}
        />
    );
}

export function OtherPartySections({ record }) {
    return (
        <>
            {!isSectionOmitted(record, 'otherDriver') && (
                <OtherDriverSection driver={record.otherDriver} />
            )}
            {!isSectionOmitted(record, 'otherVehicle') && (
                <OtherVehicleSection vehicle={record.otherVehicle} />
            )}
        </>
    );
}

export function ClaimSection({ claim }) {
    return (
        hasAnyValue(claim) && (
            <FactSection
                title={CLAIM_TITLE}
                routeName="ClaimEditor"
                facts={getClaimFacts(claim)}
            />
        )
    );
}

export function PoliceSection({ police }) {
    return (
        hasAnyValue(police) && (
            <FactSection
                title={POLICE_TITLE}
                routeName="PoliceEditor"
                facts={getPoliceFacts(police)}
            />
        )
    );
}

export function LocationSection({ locationText }) {
    return (
        <TextSection
            title={LOCATION_LABEL}
            routeName="LocationEditor"
            text={locationText}
            emptyRow={{
                icon: 'location',
                title: 'Add the location',
                subtitle: LOCATION_HINT,
            }}
        />
    );
}

export function NotesSection({ notes }) {
    return (
        <TextSection
            title={NOTES_LABEL}
            routeName="NotesEditor"
            text={notes}
            emptyRow={{
                icon: 'notes',
                title: 'Add notes',
                subtitle: 'What you remember, in your own words',
            }}
        />
    );
}

export function MyVehicleSection({ myDetails }) {
    const openScreen = useOpenRecordScreen();

    return (
        <FactSection
            title={MY_VEHICLE_TITLE}
            routeName="MyVehicleEditor"
            facts={getProfileFacts(myDetails)}
            emptyRow={{
                icon: 'car',
                title: 'Add my vehicle',
                subtitle: 'Your name, car and policy',
            }}
        >
            <Button
                label={SHOW_DETAILS_LABEL}
                icon="license"
                variant="secondary"
                size="small"
                style={styles.showDetailsButton}
                onPress={() => openScreen('ShowDetails')}
            />
        </FactSection>
    );
}

const styles = StyleSheet.create({
    showDetailsButton: { marginTop: SPACING.sm },
});
