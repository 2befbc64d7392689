import { CLAIM_TITLE, getClaimFacts } from '../domain/claim';
import { CONTACT_LABELS } from '../domain/contact';
import { hasAnyValue, isFactShown, omitEmptyFacts } from '../domain/facts';
import { getAllVehicles, getVehicleChoices } from '../domain/involved-vehicles';
import { LOCATION_LABEL } from '../domain/location';
import { NOTES_LABEL } from '../domain/notes';
import { getPersonFacts, PEOPLE_TITLE } from '../domain/person';
import { getPoliceFacts, POLICE_TITLE } from '../domain/police';
import { getSafetyFacts, SAFETY_TITLE } from '../domain/safety';
import {
    getWitnessFacts,
    WITNESS_TITLE,
    WITNESSES_TITLE,
} from '../domain/witness';
import {
    renderFactTable,
    renderHeading,
    renderList,
    renderSection,
    renderTextBlock,
} from './blocks';
import { isTooLongForCover } from './cover-values';
import { html } from './html';
import { COLUMN_WIDTHS, renderPartyTables } from './party-tables';
import { renderValue } from './template-parts';

/** `getFacts(contact)` returns all the facts of one of `contacts`. */
function renderContacts({ title, itemTitle, contacts, getFacts }) {
    return renderList({
        heading: renderHeading(title),
        widths: COLUMN_WIDTHS,
        headerCells: ['', CONTACT_LABELS.name, CONTACT_LABELS.phone],
        items: contacts.map((contact, index) => ({
            cells: [
                html`<strong>${itemTitle} ${index + 1}</strong>`,
                renderValue(contact.name),
                renderValue(contact.phone),
            ],
            textFacts: getFacts(contact).filter(
                (fact) => isFactShown(fact) && !(fact.name in CONTACT_LABELS),
            ),
        })),
    });
}

function renderPeople(record) {
    const vehicleChoices = getVehicleChoices(getAllVehicles(record));

    return renderContacts({
        title: PEOPLE_TITLE,
        itemTitle: 'Person',
        contacts: record.people,
        getFacts: (person) => getPersonFacts(person, vehicleChoices),
    });
}

function renderWitnesses(witnesses) {
    if (witnesses.length === 0) {
        return renderTextBlock(WITNESSES_TITLE, '');
    }

    return renderContacts({
        title: WITNESSES_TITLE,
        itemTitle: WITNESS_TITLE,
        contacts: witnesses,
        getFacts: getWitnessFacts,
    });
}

export function renderDetailsPage(record) {
    const { claim, locationText, police, safety } = record;
    const blocks = [
        renderPartyTables(record),
        isTooLongForCover(locationText) &&
            renderTextBlock(LOCATION_LABEL, locationText),
        renderFactTable(
            omitEmptyFacts(getClaimFacts(claim)),
            renderHeading(CLAIM_TITLE),
        ),
        hasAnyValue(police) &&
            renderFactTable(
                getPoliceFacts(police),
                renderHeading(POLICE_TITLE),
            ),
        renderFactTable(getSafetyFacts(safety), renderHeading(SAFETY_TITLE)),
        renderPeople(record),
        renderWitnesses(record.witnesses),
        renderTextBlock(NOTES_LABEL, record.notes),
    ];

    return renderSection({ title: 'Drivers and vehicles', blocks });
}
