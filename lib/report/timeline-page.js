import { CAPTURE_STEPS } from '../domain/capture-steps';
import {
    formatDate,
    formatTimeWithSeconds,
    formatUtcOffset,
    getAccidentLocalTime,
    toLocalTime,
} from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { PHOTO_LABELS } from '../domain/photo';
import { formatCount } from '../domain/text-format';
import { renderList } from './blocks';
import { html } from './html';
import { renderValue } from './template-parts';

function renderOffset(photo) {
    return html`<p class="monospace">${formatOffset(photo.offsetSeconds)}</p>
        ${isAddedLater(photo) && html`<strong>added later</strong>`}`;
}

function renderCaptureTime(photo, record) {
    const localTime = toLocalTime(photo.capturedAt, record);
    const date = formatDate(localTime);
    const isOtherDay = date !== formatDate(getAccidentLocalTime(record));

    return html`<p>${formatTimeWithSeconds(localTime)}</p>
        ${isOtherDay && html`<p class="muted">${date}</p>`}`;
}

function renderExclusionNote(excludedCount) {
    const verb = excludedCount === 1 ? 'was' : 'were';

    return html`<p class="note">
        ${formatCount(excludedCount, 'photo')} ${verb} left out of this report.
    </p>`;
}

function renderTimelineRows(record, photos) {
    return renderList({
        heading: html`<p class="note">
            Times come from the phone's clock at each shutter press, and are
            shown in ${formatUtcOffset(record.utcOffsetMinutes)}.
        </p>`,
        widths: [12, 28, 14, 18, 28],
        headerCells: ['No.', 'Offset', 'Time', 'Step', PHOTO_LABELS.caption],
        items: photos.map((photo) => ({
            cells: [
                `Photo ${photo.number}`,
                renderOffset(photo),
                renderCaptureTime(photo, record),
                CAPTURE_STEPS[photo.step].label,
                renderValue(photo.caption),
            ],
        })),
    });
}

export function renderTimelinePage(record, photos) {
    const excludedCount = record.photos.length - photos.length;
    const blocks = [
        record.photos.length === 0 &&
            html`<p class="note">This record has no photos.</p>`,
        excludedCount > 0 && renderExclusionNote(excludedCount),
        photos.length > 0 && renderTimelineRows(record, photos),
    ];

    return html`<section>
        <h2>Evidence timeline</h2>
        ${blocks}
    </section>`;
}
