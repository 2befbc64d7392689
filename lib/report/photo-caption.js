import { formatDateTime, toLocalTime } from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { getPhotoLabel, isImported } from '../domain/photo-subjects';
import { formatPhotoNumber } from '../domain/photos';
import { applyTextDirection } from '../domain/text-direction';
import { joinNonEmpty } from '../domain/text-format';
import { html } from './html';

/** Photo 8 · Wide view · imported */
export function formatPhotoTitle(photo) {
    return joinNonEmpty([
        formatPhotoNumber(photo),
        getPhotoLabel(photo),
        // Without a subject, the label already says so.
        isImported(photo) && photo.subject !== null && 'imported',
        isAddedLater(photo) && 'added later',
    ]);
}

function formatCaptureTimes({ capturedAt, offsetSeconds }, record) {
    return [
        formatOffset(offsetSeconds),
        formatDateTime(toLocalTime(capturedAt, record)),
    ];
}

function formatImportTimes({ fileDate, importedAt }, record) {
    return [
        `Imported ${formatDateTime(toLocalTime(importedAt, record))}`,
        fileDate
            ? `File dated ${formatDateTime(fileDate)}`
            : 'File has no date',
    ];
}

/** `className` is 'below-photo' or 'beside-photo'. */
export function renderCaption(record, photo, className) {
    const times = isImported(photo)
        ? formatImportTimes(photo, record)
        : formatCaptureTimes(photo, record);

    return html`<div class="${className}">
        <div class="caption-title">
            <strong>${formatPhotoTitle(photo)}</strong>
            <p class="monospace">
                ${times.map((time) => html`<span>${time}</span>`)}
            </p>
        </div>
        <p>${applyTextDirection(photo.caption)}</p>
        <p class="muted checksum">
            <span>SHA-256 checksum of the full-size file</span>
            <span class="digest">${photo.sha256}</span>
        </p>
    </div>`;
}
