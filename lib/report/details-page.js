import { findFact, hasAnyValue } from '../domain/facts';
import { NOTES_LABEL } from '../domain/notes';
import { getPartyFacts, getPartyTitle } from '../domain/party';
import { getPersonFacts, PEOPLE_TITLE } from '../domain/person';
import { getPoliceFacts, POLICE_TITLE } from '../domain/police';
import { getProfileFacts } from '../domain/profile';
import { getSafetyFacts, SAFETY_TITLE } from '../domain/safety';
import { getWitnessFacts, WITNESSES_TITLE } from '../domain/witness';
import { html } from './html';
import { renderFactTable, renderTable, renderValue } from './template-parts';

function renderFactRow({ name, label }, ...values) {
    const cells = values.map(renderValue);

    return name === 'plate'
        ? [label, ...cells.map((cell) => html`<strong>${cell}</strong>`)]
        : [label, ...cells];
}

function renderDrivers({ myDetails, otherDriver, otherVehicle }) {
    const otherFacts = getPartyFacts({
        driver: otherDriver,
        vehicle: otherVehicle,
    });

    return renderTable({
        heading: html`<h2>Drivers and vehicles</h2>`,
        widths: [20, 40, 40],
        headerCells: ['', 'My details', 'Other driver and vehicle'],
        rows: getProfileFacts(myDetails).map((fact) =>
            renderFactRow(
                fact,
                fact.value,
                findFact(otherFacts, fact.name)?.value,
            ),
        ),
    });
}

function renderParty(party, partyIndex) {
    const table = renderTable({
        heading: html`<h2>${getPartyTitle(partyIndex)}</h2>`,
        widths: [20, 80],
        headerCells: ['', 'Driver and vehicle'],
        rows: getPartyFacts(party).map((fact) =>
            renderFactRow(fact, fact.value),
        ),
    });

    return html`<div class="block no-page-break">${table}</div>`;
}

/** `factLists` holds the facts of each row. */
function renderListTable({ title, widths, factLists }) {
    return renderTable({
        heading: html`<h2>${title}</h2>`,
        widths,
        headerCells: factLists[0].map(({ label }) => label),
        rows: factLists.map((facts) =>
            facts.map(({ value }) => renderValue(value)),
        ),
    });
}

function renderPeople(people) {
    return renderListTable({
        title: PEOPLE_TITLE,
        widths: [36, 26, 24, 14],
        factLists: people.map(getPersonFacts),
    });
}

function renderTextBlock(title, text) {
    return html`<div class="block no-page-break">
        <h2>${title}</h2>
        ${renderValue(text)}
    </div>`;
}

function renderWitnesses(witnesses) {
    if (witnesses.length === 0) {
        return renderTextBlock(WITNESSES_TITLE, '');
    }

    return renderListTable({
        title: WITNESSES_TITLE,
        widths: [22, 22, 56],
        factLists: witnesses.map(getWitnessFacts),
    });
}

export function renderDetailsPage(record) {
    const { people, police } = record;
    const blocks = [
        renderDrivers(record),
        record.additionalParties.map(renderParty),
        renderFactTable(
            getSafetyFacts(record.safety),
            html`<h2>${SAFETY_TITLE}</h2>`,
        ),
        people.length > 0 && renderPeople(people),
        hasAnyValue(police) &&
            renderFactTable(
                getPoliceFacts(police),
                html`<h2>${POLICE_TITLE}</h2>`,
            ),
        renderWitnesses(record.witnesses),
        renderTextBlock(NOTES_LABEL, record.notes),
    ];

    return html`<section>${blocks}</section>`;
}
