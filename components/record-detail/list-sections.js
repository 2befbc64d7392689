import { collapseWhitespace } from '../../lib/domain/normalization';
import { getPartyTitle, PARTIES_TITLE } from '../../lib/domain/party';
import { PEOPLE_TITLE, POSITION_CHOICES } from '../../lib/domain/person';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { WITNESSES_TITLE } from '../../lib/domain/witness';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { EmptySection } from './editable-section';
import { useShortenedList } from './use-shortened-list';

const NO_NAME = 'Name not recorded';
const INJURY_SUMMARIES = {
    yes: 'Hurt',
    no: 'Not hurt',
    unsure: 'Not sure if hurt',
};

/** `rows` holds an id and ListRow props. With no rows, nothing shows. */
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
                {visibleItems.map(({ id, ...rowProps }) => (
                    <ListRow
                        key={id}
                        icon={icon}
                        maxLineCount={2}
                        {...rowProps}
                        onPress={() => openScreen(routeName, { itemId: id })}
                    />
                ))}
                {showAllButton}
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
                emptyRow={{
                    icon: 'addPerson',
                    title: 'Add a witness',
                    subtitle: 'A name and phone number',
                }}
                onPress={() => openScreen('WitnessEditor')}
            />
        );
    }

    const rows = witnesses.map(({ id, name, phone, statement }) => ({
        id,
        title: name || NO_NAME,
        subtitle: joinNonEmpty([phone, collapseWhitespace(statement)], '\n'),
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
        subtitle: joinNonEmpty([vehicle.plate, vehicle.make, driver.name]),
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

export function PeopleSection({ people }) {
    const rows = people.map(({ id, name, position, injured }) => ({
        id,
        title: name || NO_NAME,
        subtitle: joinNonEmpty([
            POSITION_CHOICES.get(position),
            INJURY_SUMMARIES[injured],
        ]),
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
