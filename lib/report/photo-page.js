import { CAPTURE_STEPS } from '../domain/capture-steps';
import { formatDateTime, toLocalTime } from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { joinNonEmpty } from '../domain/text-format';
import { html } from './html';
import { isPortrait } from './page-layout';

function renderPhotoSlot(record, photo) {
    const title = joinNonEmpty([
        `Photo ${photo.number}`,
        CAPTURE_STEPS[photo.step].label,
        isAddedLater(photo) && 'added later',
    ]);
    const localTime = toLocalTime(photo.capturedAt, record);
    const orientation = isPortrait(photo) ? 'portrait' : 'landscape';

    return html`<div class="fixed slot ${orientation}">
        <div class="frame"></div>
        <div class="caption">
            <div class="caption-title">
                <strong>${title}</strong>
                <p class="monospace">
                    <span class="segment"
                        >${formatOffset(photo.offsetSeconds)}</span
                    >
                    <span class="segment">${formatDateTime(localTime)}</span>
                </p>
            </div>
            <p dir="auto">${photo.caption}</p>
            <p class="muted checksum">
                <span class="segment"
                    >SHA-256 checksum of the full-size file</span
                >
                <span class="segment digest">${photo.sha256}</span>
            </p>
        </div>
    </div>`;
}

/** The frames stay empty; drawPhoto fills them in the printed PDF. */
export function renderPhotoPage(record, photos) {
    const slots = photos.map((photo) => renderPhotoSlot(record, photo));

    return html`<section>${slots}</section>`;
}
