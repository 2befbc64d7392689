// The HTML and the code that draws over its PDF share these lengths, in points.

export const PAGE = {
    width: 595,
    height: 842,
    margins: { top: 44, right: 42, bottom: 46, left: 42 },
};

export const CONTENT_WIDTH =
    PAGE.width - PAGE.margins.left - PAGE.margins.right;

const PHOTOS_PER_PAGE = 2;

/** A slot holds one photo's frame and its caption. */
export const SLOT_HEIGHT = 372;

// A frame's `top` is its distance below the page's top margin.
export const COVER_FRAME = { top: 132, width: CONTENT_WIDTH, height: 290 };
export const LANDSCAPE_FRAME = { width: CONTENT_WIDTH, height: 280 };
export const PORTRAIT_FRAME = { width: 261, height: 348 };

export function isPortrait(photo) {
    return photo.height > photo.width;
}

export function getPhotoFrame(photo, slotIndex) {
    const frame = isPortrait(photo) ? PORTRAIT_FRAME : LANDSCAPE_FRAME;

    return { ...frame, top: slotIndex * SLOT_HEIGHT };
}

export function groupPhotosByPage(photos) {
    const pageCount = Math.ceil(photos.length / PHOTOS_PER_PAGE);

    return Array.from({ length: pageCount }, (_, pageIndex) =>
        photos.slice(
            pageIndex * PHOTOS_PER_PAGE,
            (pageIndex + 1) * PHOTOS_PER_PAGE,
        ),
    );
}
