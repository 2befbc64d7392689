import { PageSizes } from '@cantoo/pdf-lib';
import { CONTENT_SIZE } from './page-layout';
import { translateContent } from './pdf-operators';

const LETTER_REGION_CODES = ['CA', 'MX', 'US'];
const SIZE_TOLERANCE_POINTS = 2;

/** Returns `[width, height]` in points. */
export function getPaperSize(regionCode) {
    return LETTER_REGION_CODES.includes(regionCode)
        ? PageSizes.Letter
        : PageSizes.A4;
}

/** The content's edges on `page`, in PDF coordinates, whose y axis points up. */
export function getContentEdges(page) {
    const left = (page.getWidth() - CONTENT_SIZE.width) / 2;
    const bottom = (page.getHeight() - CONTENT_SIZE.height) / 2;

    return {
        left,
        bottom,
        right: left + CONTENT_SIZE.width,
        top: bottom + CONTENT_SIZE.height,
    };
}

function assertContentSize({ width, height }) {
    const deviation = Math.max(
        Math.abs(width - CONTENT_SIZE.width),
        Math.abs(height - CONTENT_SIZE.height),
    );

    if (deviation > SIZE_TOLERANCE_POINTS) {
        throw new Error(
            `Expected a printed page of ${CONTENT_SIZE.width} × ${CONTENT_SIZE.height} pt, got ${width} × ${height}`,
        );
    }
}

/** Enlarges a printed page to `paperSize`, with its content in the center. */
export function placeOnPaper(page, paperSize) {
    const printedBox = page.getMediaBox();

    assertContentSize(printedBox);

    // setSize also resizes a crop box, but keeps the printed page's origin.
    page.setSize(...paperSize);
    page.setMediaBox(0, 0, ...paperSize);

    const { left, top } = getContentEdges(page);

    translateContent(page, {
        x: left - printedBox.x,
        y: top - (printedBox.y + printedBox.height),
        clipBox: printedBox,
    });
}
