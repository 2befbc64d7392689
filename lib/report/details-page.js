import { CONTACT_LABELS } from '../domain/contact';
import { findFact, hasAnyValue } from '../domain/facts';
import { LOCATION_LABEL } from '../domain/location';
import { NOTES_LABEL } from '../domain/notes';
import { getPartyFacts, getPartyTitle } from '../domain/party';
import { getPersonFacts, PEOPLE_TITLE } from '../domain/person';
import { getPoliceFacts, POLICE_TITLE } from '../domain/police';
import { getProfileFacts } from '../domain/profile';
import { getSafetyFacts, SAFETY_TITLE } from '../domain/safety';
import { VEHICLE_LABELS, VEHICLE_TITLE } from '../domain/vehicle';
import {
    getWitnessFacts,
    WITNESS_LABELS,
    WITNESS_TITLE,
    WITNESSES_TITLE,
} from '../domain/witness';
import {
    renderFactTable,
    renderHeading,
    renderList,
    renderTable,
    renderTextBlock,
} from './blocks';
import { isTooLongForCover } from './cover-page';
import { html } from './html';
import { splitIntoGroups } from './page-layout';
import { renderValue } from './template-parts';

// This many rows fit a page when every name has its maximum length.
const PEOPLE_PER_TABLE = 6;

function renderFactRow({ name, label }, ...values) {
    const cells = values.map(renderValue);

    return name === 'plate'
        ? [label, ...cells.map((cell) => html`<strong>${cell}</strong>`)]
        : [label, ...cells];
}

function renderComparison({ heading, title, myFacts, otherFacts }) {
    return renderTable({
        heading,
        widths: [20, 40, 40],
        headerCells: [title, 'My details', 'Other driver and vehicle'],
        rows: myFacts.map((fact) =>
            renderFactRow(
                fact,
                fact.value,
                findFact(otherFacts, fact.name)?.value,
            ),
        ),
    });
}

/** Two tables, because one would exceed a page with the longest values. */
function renderDrivers({ myDetails, otherDriver, otherVehicle }) {
    const myFacts = getProfileFacts(myDetails);
    const otherFacts = getPartyFacts({
        driver: otherDriver,
        vehicle: otherVehicle,
    });

    return [
        renderComparison({
            heading: renderHeading('Drivers and vehicles'),
            title: 'Driver',
            myFacts: myFacts.filter(({ name }) => !(name in VEHICLE_LABELS)),
            otherFacts,
        }),
        renderComparison({
            title: VEHICLE_TITLE,
            myFacts: myFacts.filter(({ name }) => name in VEHICLE_LABELS),
            otherFacts,
        }),
    ];
}

function renderParty(party, partyIndex) {
    return renderTable({
        heading: renderHeading(getPartyTitle(partyIndex)),
        widths: [20, 80],
        headerCells: ['', 'Driver and vehicle'],
        rows: getPartyFacts(party).map((fact) =>
            renderFactRow(fact, fact.value),
        ),
    });
}

function renderFactValues(facts) {
    return facts.map(({ value }) => renderValue(value));
}

function renderPeople(people) {
    const groups = splitIntoGroups(
        people.map((person) => getPersonFacts(person, new Map())),
        PEOPLE_PER_TABLE,
    );

    return groups.map((factLists, groupIndex) =>
        renderTable({
            heading: groupIndex === 0 && renderHeading(PEOPLE_TITLE),
            widths: [36, 26, 24, 14],
            headerCells: factLists[0].map(({ label }) => label),
            rows: factLists.map(renderFactValues),
        }),
    );
}

function toWitnessItem(witness, witnessIndex) {
    return {
        cells: [
            html`<strong>${WITNESS_TITLE} ${witnessIndex + 1}</strong>`,
            renderValue(witness.name),
            renderValue(witness.phone),
        ],
        textFacts: getWitnessFacts(witness).filter(
            ({ name }) => !(name in CONTACT_LABELS),
        ),
    };
}

function renderWitnesses(witnesses) {
    if (witnesses.length === 0) {
        return renderTextBlock(WITNESSES_TITLE, '');
    }

    return renderList({
        heading: renderHeading(WITNESSES_TITLE),
        widths: [20, 40, 40],
        headerCells: ['', WITNESS_LABELS.name, WITNESS_LABELS.phone],
        items: witnesses.map(toWitnessItem),
    });
}

export function renderDetailsPage(record) {
    const { locationText, police, safety } = record;
    const blocks = [
        renderDrivers(record),
        record.additionalParties.map(renderParty),
        isTooLongForCover(locationText) &&
            renderTextBlock(LOCATION_LABEL, locationText),
        renderFactTable(getSafetyFacts(safety), renderHeading(SAFETY_TITLE)),
        renderPeople(record.people),
        hasAnyValue(police) &&
            renderFactTable(
                getPoliceFacts(police),
                renderHeading(POLICE_TITLE),
            ),
        renderWitnesses(record.witnesses),
        renderTextBlock(NOTES_LABEL, record.notes),
    ];

    return html`<section>${blocks}</section>`;
}
