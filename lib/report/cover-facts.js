import { ACCIDENT_TIME_TITLE } from '../domain/accident-time';
import { CLAIM_LABELS } from '../domain/claim';
import {
    INJURIES_TITLE,
    listInjuries,
    summarizeInjuries,
} from '../domain/injuries';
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
import { joinNonEmpty } from '../domain/text-format';
import {
    renderClampedValue,
    renderCoverLine,
    renderCoverParagraph,
} from './cover-values';
import { html } from './html';
import { renderValue } from './template-parts';

function renderFact(label, content, notes = []) {
    return html`<div class="fact">
        <p class="fact-label">${label}</p>
        <div class="fact-value">${content}</div>
        ${notes.map((note) => html`<div class="fact-note">${note}</div>`)}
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

// The count includes a typed denial in another language, such as "Keine", so the
// typed words are printed with it.
function renderInjuries(record) {
    const { value, note } = summarizeInjuries(record);
    const descriptions = joinNonEmpty(
        listInjuries(record).map(({ description }) => description),
        '; ',
    );

    return renderFact(INJURIES_TITLE, renderValue(value), [
        descriptions && renderClampedValue(descriptions, 'one-line'),
        note,
    ]);
}

/** The facts beside the cover's photo. */
export function renderCoverFacts(record) {
    return [
        renderAccidentTime(record),
        renderFact(LOCATION_LABEL, renderCoverParagraph(record.locationText)),
        renderReference(CLAIM_LABELS.number, record.claim.number),
        renderReference('Police report number', record.police.reportNumber),
        renderInjuries(record),
    ];
}
