import { ACCIDENT_TIME_TITLE } from '../domain/accident-time';
import { APP_NAME, MARK } from '../domain/brand';
import { getDisplayStatus, STATUS_LABELS } from '../domain/display-status';
import {
    formatDateTime,
    formatLongDate,
    formatTime,
    formatUtcOffset,
    getAccidentLocalTime,
    toLocalTime,
} from '../domain/local-time';
import { LOCATION_LABEL } from '../domain/location';
import { formatShortId } from '../domain/record';
import { applyTextDirection } from '../domain/text-direction';
import { renderFactTable } from './blocks';
import { html } from './html';
import {
    CONTENT_SIZE,
    FIXED_PAGE_HEIGHT,
    scaleToFit,
    toPercent,
} from './page-layout';
import { renderValue } from './template-parts';

const HEADER_BOX = { left: 0, top: 0, width: CONTENT_SIZE.width, height: 168 };
const BODY_BOX = {
    ...HEADER_BOX,
    top: HEADER_BOX.height,
    height: FIXED_PAGE_HEIGHT - HEADER_BOX.height,
};
const MAX_PHOTO_SIZE = { width: 264, height: 276 };

const MAX_FULL_VALUE_LENGTH = 60;

/** The cover may shorten such a value, so the details page repeats it. */
export function isTooLongForCover(value) {
    return value.length > MAX_FULL_VALUE_LENGTH;
}

function renderMark() {
    return html`<svg viewBox="0 0 ${MARK.size} ${MARK.size}">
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
    </svg>`;
}

function renderHeader(record) {
    return html`<div class="split">
            <div class="brand">${renderMark()} ${APP_NAME}</div>
            <p class="monospace">Record ${formatShortId(record)}</p>
        </div>
        <h1>Accident report</h1>
        <p class="statement">Factual record only; no assessment of fault</p>
        <div class="accent-rule"></div>`;
}

function renderCoverFact({ label, value, note }) {
    const lengthClass = isTooLongForCover(value) && 'shortened';

    return html`<div class="fact">
        <p class="fact-label">${label}</p>
        <div class="fact-value ${lengthClass}">${renderValue(value)}</div>
        ${note}
    </div>`;
}

function renderTimeEdit(record) {
    const { original, reason } = record.accidentAtEdited;

    return html`<div class="fact-note">
        <p>
            Edited. Originally ${formatDateTime(toLocalTime(original, record))}.
        </p>
        <p>Reason: ${applyTextDirection(reason)}</p>
    </div>`;
}

function getMainFacts(record) {
    const localTime = getAccidentLocalTime(record);
    const utcOffset = formatUtcOffset(record.utcOffsetMinutes);

    return [
        {
            label: ACCIDENT_TIME_TITLE,
            value: `${formatLongDate(localTime)}, ${formatTime(localTime)} (${utcOffset})`,
            note: record.accidentAtEdited && renderTimeEdit(record),
        },
        { label: LOCATION_LABEL, value: record.locationText },
    ];
}

function getReportFacts({ record, builtAt, photoCount }) {
    return [
        { label: 'Status', value: STATUS_LABELS[getDisplayStatus(record)] },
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
}

/** The frame takes the photo's shape, in the body's top-left corner. */
function createFrame(photo) {
    return {
        photo,
        box: { ...BODY_BOX, ...scaleToFit(photo, MAX_PHOTO_SIZE) },
    };
}

/** Keeps the body's text beside and below the frame. */
function renderFrameSpacer({ box: { width, height } }) {
    const style = `width: ${toPercent(width)}; padding-top: ${toPercent(height)}`;

    return html`<div class="frame-spacer" style="${style}"></div>`;
}

/** Returns a FixedPage. `photo` is undefined for a cover without one. */
export function createCoverPage({ record, builtAt, photoCount, photo }) {
    const frames = photo ? [createFrame(photo)] : [];
    const body = html`<div class="cover-summary">
            ${frames.map(renderFrameSpacer)}
            <div>${getMainFacts(record).map(renderCoverFact)}</div>
        </div>
        ${renderFactTable(getReportFacts({ record, builtAt, photoCount }))}`;

    return {
        frames,
        textBoxes: [
            { box: HEADER_BOX, content: renderHeader(record) },
            { box: BODY_BOX, content: body },
        ],
    };
}
