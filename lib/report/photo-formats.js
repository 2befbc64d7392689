import { hasSmallPrint, isPaperwork } from '../domain/photo-subjects';

// The more photos a report has, the smaller each copy, so that it fits an email.
const FORMAT_TIERS = [
    { maxPhotoCount: 40, maxLongEdge: 1600, quality: 0.7 },
    { maxPhotoCount: 65, maxLongEdge: 1280, quality: 0.6 },
    { maxPhotoCount: 95, maxLongEdge: 1024, quality: 0.6 },
    { maxPhotoCount: Infinity, maxLongEdge: 800, quality: 0.5 },
];

// The smallest format in which a card's small print stays legible.
const SMALL_PRINT_FORMAT = { maxLongEdge: 1280, quality: 0.6 };

// About 190 dpi for a whole A4 sheet, at which 6 pt print stays legible.
const PAPERWORK_FORMAT = { maxLongEdge: 2200, quality: 0.6 };

export function selectPhotoFormat(photo, photoCount) {
    if (isPaperwork(photo)) {
        return PAPERWORK_FORMAT;
    }

    const { maxLongEdge, quality } = FORMAT_TIERS.find(
        ({ maxPhotoCount }) => photoCount <= maxPhotoCount,
    );
    const isTooSmall =
        hasSmallPrint(photo) && maxLongEdge < SMALL_PRINT_FORMAT.maxLongEdge;

    return isTooSmall ? SMALL_PRINT_FORMAT : { maxLongEdge, quality };
}
