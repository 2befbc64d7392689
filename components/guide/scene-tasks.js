import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

const DONE_APPEARANCE = { icon: 'check', tone: 'success' };

/** What is only possible before everyone leaves the scene. */
export function SceneTasks() {
    const { locationText, witnesses } = useRecord();
    const openScreen = useOpenRecordScreen();
    const witnessAppearance =
        witnesses.length > 0
            ? { ...DONE_APPEARANCE, subtitle: `${witnesses.length} added` }
            : { icon: 'addPerson', subtitle: 'A name and phone number' };
    const locationAppearance = locationText
        ? { ...DONE_APPEARANCE, subtitle: locationText }
        : { icon: 'location', subtitle: 'Street, junction or landmark' };

    return (
        <Section title="While you are still here">
            <ListCard>
                <ListRow
                    title="Add a witness"
                    {...witnessAppearance}
                    onPress={() => openScreen('WitnessEditor')}
                />
                <ListRow
                    title="Note where you are"
                    {...locationAppearance}
                    onPress={() => openScreen('LocationEditor')}
                />
                <ListRow
                    title="Show my details"
                    icon="license"
                    subtitle="In large type, for the other driver"
                    onPress={() => openScreen('ShowDetails')}
                />
            </ListCard>
        </Section>
    );
}
