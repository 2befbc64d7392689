import { CAPTURE_STEPS } from '../domain/capture-steps';
import { joinNonEmpty } from '../domain/labels';
import { formatDateTime, toLocalTime } from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { html } from './html';

function renderPhotoSlot(record, photo) {
    const title = joinNonEmpty([
        `Photo ${photo.number}`,
        CAPTURE_STEPS[photo.step].label,
        isAddedLater(photo) && 'added later',
    ]);
    const time = joinNonEmpty([
        formatOffset(photo.offsetSeconds),
        formatDateTime(toLocalTime(photo.capturedAt, record)),
    ]);

    return html`<div class="frame"></div>
        <div class="fixed caption-band">
            <div>
                <div class="split">
                    <strong>${title}</strong>
                    <p class="monospace">${time}</p>
                </div>
                <p dir="auto">${photo.caption}</p>
                <p class="monospace muted checksum">
                    SHA-256 checksum of the full-size file: ${photo.sha256}
                </p>
            </div>
        </div>`;
}

/** The frames stay empty; drawPhoto fills them in the printed PDF. */
export function renderPhotoPage(record, photos) {
    const slots = photos.map((photo) => renderPhotoSlot(record, photo));

    return html`<section>${slots}</section>`;
}
