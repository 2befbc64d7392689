import { ACCIDENT_TIME_TITLE } from '../domain/accident-time';
import { APP_NAME, MARK } from '../domain/brand';
import {
    formatDateTime,
    formatLongDate,
    formatTime,
    formatUtcOffset,
    getAccidentLocalTime,
    toLocalTime,
} from '../domain/local-time';
import { LOCATION_LABEL } from '../domain/location';
import { formatShortId, STATUS_LABELS } from '../domain/record';
import { html } from './html';
import { renderFactTable, renderValue } from './template-parts';

// A longer location is set smaller, so that the cover stays on one page.
const LONG_LOCATION_LENGTH = 120;

function renderHeader(record) {
    return html`<div class="fixed cover-header">
        <div>
            <div class="split">
                <div class="brand">
                    <svg viewBox="0 0 ${MARK.size} ${MARK.size}">
                        <rect
                            width="100%"
                            height="100%"
                            rx="${MARK.cornerRadius}"
                            fill="${MARK.fill}"
                        />
                        <path
                            d="${MARK.path}"
                            fill="none"
                            stroke="${MARK.stroke}"
                            stroke-width="${MARK.strokeWidth}"
                            stroke-linecap="round"
                            stroke-linejoin="round"
                        />
                    </svg>
                    ${APP_NAME}
                </div>
                <p class="monospace">Record ${formatShortId(record)}</p>
            </div>
            <h1>Accident report</h1>
            <div class="accent-rule"></div>
        </div>
    </div>`;
}

function renderTimeEdit(record) {
    const { original, reason } = record.accidentAtEdited;

    return html`<p class="muted">
        Edited. Originally ${formatDateTime(toLocalTime(original, record))}.
        Reason: <span dir="auto">${reason}</span>
    </p>`;
}

function renderAccidentTime(record) {
    const localTime = getAccidentLocalTime(record);

    return html`<div class="fact">
        <p class="fact-label">${ACCIDENT_TIME_TITLE}</p>
        <p class="fact-value">
            ${formatLongDate(localTime)}, ${formatTime(localTime)}
            (${formatUtcOffset(record.utcOffsetMinutes)})
        </p>
        ${record.accidentAtEdited && renderTimeEdit(record)}
    </div>`;
}

function renderLocation({ locationText }) {
    const sizeClass = locationText.length > LONG_LOCATION_LENGTH && 'long';

    return html`<div class="fact">
        <p class="fact-label">${LOCATION_LABEL}</p>
        <div class="fact-value ${sizeClass}">${renderValue(locationText)}</div>
    </div>`;
}

/** The photo frame is above all text of variable length, so nothing moves it. */
export function renderCoverPage({ record, builtAt, photoCount, hasPhoto }) {
    const facts = [
        { label: 'Status', value: STATUS_LABELS[record.status] },
        { label: 'Photos', value: String(photoCount) },
        {
            label: 'Recording started',
            value: formatDateTime(toLocalTime(record.createdAt, record)),
        },
        {
            label: 'Report built',
            value: formatDateTime(toLocalTime(builtAt, record)),
        },
    ];

    return html`<section>
        ${renderHeader(record)}
        ${hasPhoto && html`<div class="frame cover-frame"></div>`}
        ${renderAccidentTime(record)} ${renderLocation(record)}
        <div class="fact">${renderFactTable(facts)}</div>
        <div class="fact no-page-break">
            <p class="statement">Factual record only; no assessment of fault</p>
        </div>
    </section>`;
}
