// The HTML and the code that draws over its PDF share these lengths, in points.

export const PAGE = {
    width: 595,
    height: 842,
    margins: { top: 44, right: 42, bottom: 46, left: 42 },
};

export const CONTENT_WIDTH =
    PAGE.width - PAGE.margins.left - PAGE.margins.right;

export const PHOTOS_PER_PAGE = 2;
export const FRAME_HEIGHT = 280;
export const CAPTION_HEIGHT = 92;
export const COVER_HEADER_HEIGHT = 132;

/** `offset` is the distance below the top margin. PDF's y axis points up. */
export function getFrameRectangle(page, offset) {
    return {
        x: PAGE.margins.left,
        y: page.getHeight() - PAGE.margins.top - offset - FRAME_HEIGHT,
        width: CONTENT_WIDTH,
        height: FRAME_HEIGHT,
    };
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
