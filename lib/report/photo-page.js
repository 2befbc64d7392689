import { CAPTURE_STEPS } from '../domain/capture-steps';
import { formatDateTime, toLocalTime } from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { applyTextDirection } from '../domain/text-direction';
import { joinNonEmpty } from '../domain/text-format';
import { html } from './html';
import {
    CONTENT_SIZE,
    FIXED_PAGE_HEIGHT,
    splitIntoGroups,
} from './page-layout';

const PHOTOS_PER_PAGE = 2;

// A slot holds one photo and its text. These boxes are relative to the slot.
const SLOT_HEIGHT = FIXED_PAGE_HEIGHT / PHOTOS_PER_PAGE;
const LANDSCAPE_SLOT = {
    className: 'landscape',
    frame: { left: 0, top: 0, width: CONTENT_SIZE.width, height: 256 },
    caption: { left: 0, top: 261, width: CONTENT_SIZE.width, height: 87 },
};
const PORTRAIT_SLOT = {
    className: 'portrait',
    frame: { left: 0, top: 0, width: 240, height: 320 },
    caption: { left: 255, top: 0, width: 258, height: 320 },
};

function renderCaption(record, photo, className) {
    const title = joinNonEmpty([
        `Photo ${photo.number}`,
        CAPTURE_STEPS[photo.step].label,
        isAddedLater(photo) && 'added later',
    ]);
    const localTime = toLocalTime(photo.capturedAt, record);

    return html`<div class="${className}">
        <div class="caption-title">
            <strong>${title}</strong>
            <p class="monospace">
                <span>${formatOffset(photo.offsetSeconds)}</span>
                <span>${formatDateTime(localTime)}</span>
            </p>
        </div>
        <p>${applyTextDirection(photo.caption)}</p>
        <p class="muted checksum">
            <span>SHA-256 checksum of the full-size file</span>
            <span class="digest">${photo.sha256}</span>
        </p>
    </div>`;
}

function createSlot(record, photo, slotIndex) {
    const { className, frame, caption } =
        photo.height > photo.width ? PORTRAIT_SLOT : LANDSCAPE_SLOT;

    function toPageBox(box) {
        return { ...box, top: box.top + slotIndex * SLOT_HEIGHT };
    }

    return {
        frame: { box: toPageBox(frame), photo },
        textBox: {
            box: toPageBox(caption),
            content: renderCaption(record, photo, className),
        },
    };
}

export function groupPhotosByPage(photos) {
    return splitIntoGroups(photos, PHOTOS_PER_PAGE);
}

/** Returns a FixedPage for each pair of photos. */
export function createPhotoPages(record, photos) {
    return groupPhotosByPage(photos).map((group) => {
        const slots = group.map((photo, slotIndex) =>
            createSlot(record, photo, slotIndex),
        );

        return {
            frames: slots.map(({ frame }) => frame),
            textBoxes: slots.map(({ textBox }) => textBox),
        };
    });
}
