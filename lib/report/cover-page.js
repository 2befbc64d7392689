import { APP_NAME, MARK } from '../domain/brand';
import { getDisplayStatus, STATUS_LABELS } from '../domain/display-status';
import { formatDateTime, toLocalTime } from '../domain/local-time';
import { formatShortId } from '../domain/record';
import { renderTable } from './blocks';
import { renderCoverFacts } from './cover-facts';
import { renderCoverParties } from './cover-parties';
import { isTooLongForCover } from './cover-values';
import { html } from './html';
import {
    CONTENT_SIZE,
    FIXED_PAGE_HEIGHT,
    scaleToFit,
    toPercent,
} from './page-layout';
import { formatPhotoTitle } from './photo-caption';
import { DOCUMENT_TITLE } from './template-parts';

const HEADER_BOX = { left: 0, top: 0, width: CONTENT_SIZE.width, height: 134 };
const BODY_BOX = {
    ...HEADER_BOX,
    top: HEADER_BOX.height,
    height: FIXED_PAGE_HEIGHT - HEADER_BOX.height,
};
const MAX_PHOTO_SIZE = { width: 234, height: 276 };
const MAX_NARROW_PHOTO_SIZE = { ...MAX_PHOTO_SIZE, width: 126 };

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

function renderRestorationNote(record) {
    const time = formatDateTime(toLocalTime(record.restoredAt, record));

    return html`<p class="cover-note">
        Restored from a saved copy on ${time}
    </p>`;
}

function renderHeader(record) {
    return html`<div class="split">
            <div class="brand">${renderMark()} ${APP_NAME}</div>
            <div class="record-id">
                <p class="monospace">Record ${formatShortId(record)}</p>
                ${record.restoredAt && renderRestorationNote(record)}
            </div>
        </div>
        <h1>${DOCUMENT_TITLE}</h1>
        <p class="statement">Factual record only; no assessment of fault</p>
        <div class="accent-rule"></div>`;
}

function renderReportFacts({ record, builtAt, photoCount }) {
    return renderTable({
        widths: [20, 16, 32, 32],
        headerCells: ['Status', 'Photos', 'Recording started', 'Report built'],
        rows: [
            [
                STATUS_LABELS[getDisplayStatus(record)],
                photoCount,
                formatDateTime(toLocalTime(record.createdAt, record)),
                formatDateTime(toLocalTime(builtAt, record)),
            ],
        ],
    });
}

/** The frame takes the photo's shape, in the body's top-left corner. */
function createFrame(photo, { accidentAtEdited }) {
    // Only the cover prints the reason, so it is never shortened.
    const maxSize = isTooLongForCover(accidentAtEdited?.reason ?? '')
        ? MAX_NARROW_PHOTO_SIZE
        : MAX_PHOTO_SIZE;

    return { photo, box: { ...BODY_BOX, ...scaleToFit(photo, maxSize) } };
}

/** Keeps the body's text beside and below the frame. */
function renderFrameSpacer({ photo, box: { width, height } }) {
    const style = `width: ${toPercent(width)}; padding-top: ${toPercent(height)}`;

    return html`<div class="frame-spacer" style="${style}">
        <p class="cover-note">${formatPhotoTitle(photo)}</p>
    </div>`;
}

/** Returns a FixedPage. `photo` is undefined for a cover without one. */
export function createCoverPage({ record, builtAt, photoCount, photo }) {
    const frames = photo ? [createFrame(photo, record)] : [];
    // The notes of a time edit take up to seven lines.
    const factsClassName = record.accidentAtEdited && 'compact';
    const body = html`<div class="cover-body">
        <div class="cover-summary">
            ${frames.map(renderFrameSpacer)}
            <div class="${factsClassName}">${renderCoverFacts(record)}</div>
        </div>
        ${renderCoverParties(record)}
        ${renderReportFacts({ record, builtAt, photoCount })}
    </div>`;

    return {
        frames,
        textBoxes: [
            { box: HEADER_BOX, content: renderHeader(record) },
            { box: BODY_BOX, content: body },
        ],
    };
}
