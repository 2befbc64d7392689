import {
    getAllVehicles,
    getVehicleChoices,
} from '../../lib/domain/involved-vehicles';
import { collapseWhitespace } from '../../lib/domain/normalization';
import {
    getPartyFacts,
    getPartyTitle,
    PARTIES_TITLE,
} from '../../lib/domain/party';
import {
    getPersonFacts,
    PEOPLE_TITLE,
    POSITION_CHOICES,
} from '../../lib/domain/person';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { getWitnessFacts, WITNESSES_TITLE } from '../../lib/domain/witness';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { ADD_WITNESS_ROW } from '../help/scene-labels';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { AllDetails } from './all-details';
import { EmptySection } from './editable-section';
import { useShortenedList } from './use-shortened-list';

const NO_NAME = 'Name not recorded';
const INJURY_SUMMARIES = {
    yes: 'Hurt',
    no: 'Not hurt',
    unsure: 'Not sure if hurt',
};

// One line for each value, since a line has one text direction.
function joinTypedValues(...values) {
    return joinNonEmpty(values.map(collapseWhitespace), '\n');
}

/** Each row is `{ id, title, subtitle, getFacts }`. Renders nothing without rows. */
function ListSection({ title, noun, pluralNoun, icon, routeName, rows }) {
    const openScreen = useOpenRecordScreen();
    const { visibleItems, showAllButton } = useShortenedList(rows, pluralNoun);

    if (rows.length === 0) {
        return null;
    }

    return (
        <Section
            title={title}
            action={{
                label: 'Add',
                'aria-label': `Add a ${noun}`,
                onPress: () => openScreen(routeName),
            }}
        >
            <ListCard>
                {visibleItems.map((row) => (
                    <ListRow
                        key={row.id}
                        icon={icon}
                        maxLineCount={2}
                        title={row.title}
                        subtitle={row.subtitle}
                        onPress={() =>
                            openScreen(routeName, { itemId: row.id })
                        }
                    />
                ))}
                {showAllButton}
                <AllDetails
                    sectionTitle={title}
                    getGroups={() =>
                        visibleItems.map((row) => ({
                            id: row.id,
                            title: rows.length > 1 && row.title,
                            facts: row.getFacts(),
                        }))
                    }
                />
            </ListCard>
        </Section>
    );
}

export function WitnessesSection({ witnesses }) {
    const openScreen = useOpenRecordScreen();

    if (witnesses.length === 0) {
        return (
            <EmptySection
                title={WITNESSES_TITLE}
                emptyRow={ADD_WITNESS_ROW}
                onPress={() => openScreen('WitnessEditor')}
            />
        );
    }

    const rows = witnesses.map((witness) => ({
        id: witness.id,
        title: witness.name || NO_NAME,
        subtitle: joinTypedValues(witness.phone, witness.statement),
        getFacts: () => getWitnessFacts(witness),
    }));

    return (
        <ListSection
            title={WITNESSES_TITLE}
            noun="witness"
            pluralNoun="witnesses"
            icon="person"
            routeName="WitnessEditor"
            rows={rows}
        />
    );
}

export function PartiesSection({ parties }) {
    const rows = parties.map(({ id, driver, vehicle }, index) => ({
        id,
        title: getPartyTitle(index),
        subtitle: joinTypedValues(vehicle.plate || vehicle.make, driver.name),
        getFacts: () => getPartyFacts({ driver, vehicle }),
    }));

    return (
        <ListSection
            title={PARTIES_TITLE}
            noun="vehicle"
            pluralNoun="vehicles"
            icon="carSide"
            routeName="PartyEditor"
            rows={rows}
        />
    );
}

export function PeopleSection({ record }) {
    const rows = record.people.map((person) => ({
        id: person.id,
        title: person.name || NO_NAME,
        subtitle: joinNonEmpty([
            POSITION_CHOICES.get(person.position),
            INJURY_SUMMARIES[person.injured],
        ]),
        getFacts: () =>
            getPersonFacts(person, getVehicleChoices(getAllVehicles(record))),
    }));

    return (
        <ListSection
            title={PEOPLE_TITLE}
            noun="person"
            pluralNoun="people"
            icon="person"
            routeName="PersonEditor"
            rows={rows}
        />
    );
}
