import { ACCIDENT_TIME_TITLE } from '../domain/accident-time';
import { CLAIM_LABELS } from '../domain/claim';
import { INJURIES_TITLE, summarizeInjuries } from '../domain/injuries';
import {
    formatDateTime,
    formatLongDate,
    formatTime,
    formatUtcOffset,
    getAccidentLocalTime,
    toLocalTime,
} from '../domain/local-time';
import { LOCATION_LABEL } from '../domain/location';
import { applyTextDirection } from '../domain/text-direction';
import { renderCoverLine, renderCoverParagraph } from './cover-values';
import { html } from './html';
import { renderValue } from './template-parts';

function renderFact(label, content, notes = []) {
    return html`<div class="fact">
        <p class="fact-label">${label}</p>
        <div class="fact-value">${content}</div>
        ${notes.map((note) => html`<p class="fact-note">${note}</p>`)}
    </div>`;
}

function getTimeEditNotes(record) {
    if (record.accidentAtEdited === null) {
        return [];
    }

    const { original, reason } = record.accidentAtEdited;

    return [
        `Edited. Originally ${formatDateTime(toLocalTime(original, record))}.`,
        `Reason: ${applyTextDirection(reason)}`,
    ];
}

function renderAccidentTime(record) {
    const localTime = getAccidentLocalTime(record);
    const utcOffset = formatUtcOffset(record.utcOffsetMinutes);

    return renderFact(
        ACCIDENT_TIME_TITLE,
        `${formatLongDate(localTime)}, ${formatTime(localTime)} (${utcOffset})`,
        getTimeEditNotes(record),
    );
}

function renderReference(label, number) {
    return number !== '' && renderFact(label, renderCoverLine(number));
}

/** The facts beside the cover's photo. */
export function renderCoverFacts(record) {
    const injuries = summarizeInjuries(record);

    return [
        renderAccidentTime(record),
        renderFact(LOCATION_LABEL, renderCoverParagraph(record.locationText)),
        renderReference(CLAIM_LABELS.number, record.claim.number),
        renderReference('Police report number', record.police.reportNumber),
        renderFact(INJURIES_TITLE, renderValue(injuries.value), [
            injuries.note,
        ]),
    ];
}
