import { isPaperwork } from '../domain/photo-subjects';
import {
    CONTENT_SIZE,
    FIXED_PAGE_HEIGHT,
    scaleToFit,
    splitIntoGroups,
} from './page-layout';
import { renderCaption } from './photo-caption';

const PHOTOS_PER_PAGE = 2;

// A slot holds one photo and its text. These boxes are relative to the slot.
const SLOT_HEIGHT = FIXED_PAGE_HEIGHT / PHOTOS_PER_PAGE;
const CAPTION_GAP = 5;
const CAPTION_HEIGHT = 87;
const LANDSCAPE_FRAME_SIZE = {
    width: CONTENT_SIZE.width,
    height: SLOT_HEIGHT - CAPTION_GAP - CAPTION_HEIGHT,
};
const MAX_PAPERWORK_SIZE = {
    width: CONTENT_SIZE.width,
    height: FIXED_PAGE_HEIGHT - CAPTION_GAP - CAPTION_HEIGHT,
};
const PORTRAIT_LAYOUT = {
    className: 'beside-photo',
    frame: { left: 0, top: 0, width: 240, height: 320 },
    caption: { left: 255, top: 0, width: 258, height: 320 },
};

/** A centered frame with its caption below. */
function createStackedLayout({ width, height }) {
    return {
        className: 'below-photo',
        frame: {
            left: (CONTENT_SIZE.width - width) / 2,
            top: 0,
            width,
            height,
        },
        caption: {
            left: 0,
            top: height + CAPTION_GAP,
            width: CONTENT_SIZE.width,
            height: CAPTION_HEIGHT,
        },
    };
}

function getSlotLayout(photo) {
    if (isPaperwork(photo)) {
        return createStackedLayout(scaleToFit(photo, MAX_PAPERWORK_SIZE));
    }

    return photo.height > photo.width
        ? PORTRAIT_LAYOUT
        : createStackedLayout(LANDSCAPE_FRAME_SIZE);
}

function createSlot(record, photo, slotIndex) {
    const { className, frame, caption } = getSlotLayout(photo);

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
    const scenePhotos = photos.filter((photo) => !isPaperwork(photo));

    return [
        ...splitIntoGroups(scenePhotos, PHOTOS_PER_PAGE),
        ...splitIntoGroups(photos.filter(isPaperwork), 1),
    ];
}

/** Returns a FixedPage for each pair of photos, and each photo of paperwork. */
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
