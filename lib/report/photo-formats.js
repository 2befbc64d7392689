import { hasSmallPrint, isPaperwork } from '../domain/photo-subjects';

// The more photos a report has, the smaller each copy, so that it fits an email.
const PHOTO_TIERS = [
    { maxPhotoCount: 40, maxLongEdge: 1600, quality: 0.7 },
    { maxPhotoCount: 65, maxLongEdge: 1280, quality: 0.6 },
    { maxPhotoCount: 95, maxLongEdge: 1024, quality: 0.6 },
    { maxPhotoCount: Infinity, maxLongEdge: 800, quality: 0.5 },
];

// The smallest format in which a card's small print stays legible.
const SMALL_PRINT_FORMAT = { maxLongEdge: 1280, quality: 0.6 };

// These count only paperwork. A whole A4 sheet gets about 190, 135 or 110 dpi.
const PAPERWORK_TIERS = [
    { maxPhotoCount: 20, maxLongEdge: 2200, quality: 0.6 },
    { maxPhotoCount: 60, maxLongEdge: 1600, quality: 0.6 },
    { maxPhotoCount: Infinity, ...SMALL_PRINT_FORMAT },
];

function selectTierFormat(tiers, photos) {
    const { maxLongEdge, quality } = tiers.find(
        ({ maxPhotoCount }) => photos.length <= maxPhotoCount,
    );

    return { maxLongEdge, quality };
}

/** `photos` are all the photos of the report. */
export function selectPhotoFormat(photo, photos) {
    if (isPaperwork(photo)) {
        return selectTierFormat(PAPERWORK_TIERS, photos.filter(isPaperwork));
    }

    const format = selectTierFormat(PHOTO_TIERS, photos);
    const isTooSmall =
        hasSmallPrint(photo) &&
        format.maxLongEdge < SMALL_PRINT_FORMAT.maxLongEdge;

    return isTooSmall ? SMALL_PRINT_FORMAT : format;
}
