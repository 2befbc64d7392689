import {
    getPartyFacts,
    getPartyTitle,
    getPoliceFacts,
    getProfileFacts,
    getSafetyFacts,
    INJURY_LABELS,
    POSITION_LABELS,
} from '../domain/labels';
import { hasAnyValue } from '../domain/record';
import { html } from './html';
import { renderFactTable, renderTable, renderValue } from './template-parts';

function renderFactRow(label, ...values) {
    const cells = values.map(renderValue);

    return label === 'Plate'
        ? [label, ...cells.map((cell) => html`<strong>${cell}</strong>`)]
        : [label, ...cells];
}

function renderDrivers({ myDetails, otherDriver, otherVehicle }) {
    const otherFacts = new Map(
        getPartyFacts({ driver: otherDriver, vehicle: otherVehicle }),
    );

    return renderTable({
        heading: html`<h2>Drivers and vehicles</h2>`,
        widths: [20, 40, 40],
        headerCells: ['', 'My details', 'Other driver and vehicle'],
        rows: getProfileFacts(myDetails).map(([label, value]) =>
            renderFactRow(label, value, otherFacts.get(label)),
        ),
    });
}

function renderParty(party, partyIndex) {
    const table = renderTable({
        heading: html`<h2>${getPartyTitle(partyIndex)}</h2>`,
        widths: [20, 80],
        headerCells: ['', 'Driver and vehicle'],
        rows: getPartyFacts(party).map((fact) => renderFactRow(...fact)),
    });

    return html`<div class="block unbroken">${table}</div>`;
}

function renderPeople(people) {
    return renderTable({
        heading: html`<h2>Passengers and other people involved</h2>`,
        widths: [36, 26, 24, 14],
        headerCells: ['Name', 'Phone', 'Where they were', 'Hurt'],
        rows: people.map(({ name, phone, position, injured }) =>
            [
                name,
                phone,
                POSITION_LABELS.get(position),
                INJURY_LABELS.get(injured),
            ].map(renderValue),
        ),
    });
}

function renderTextBlock(title, text) {
    return html`<div class="block unbroken">
        <h2>${title}</h2>
        ${renderValue(text)}
    </div>`;
}

function renderWitnesses(witnesses) {
    if (witnesses.length === 0) {
        return renderTextBlock('Witnesses', '');
    }

    return renderTable({
        heading: html`<h2>Witnesses</h2>`,
        widths: [22, 22, 56],
        headerCells: ['Name', 'Phone', 'Statement'],
        rows: witnesses.map(({ name, phone, statement }) =>
            [name, phone, statement].map(renderValue),
        ),
    });
}

export function renderDetailsPage(record) {
    const { people, police } = record;
    const blocks = [
        renderDrivers(record),
        record.additionalParties.map(renderParty),
        renderFactTable(
            getSafetyFacts(record.safety),
            html`<h2>Safety check</h2>`,
        ),
        people.length > 0 && renderPeople(people),
        hasAnyValue(police) &&
            renderFactTable(getPoliceFacts(police), html`<h2>Police</h2>`),
        renderWitnesses(record.witnesses),
        renderTextBlock('Notes', record.notes),
    ];

    return html`<section>${blocks}</section>`;
}
