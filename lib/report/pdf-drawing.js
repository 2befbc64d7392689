import { rgb, StandardFonts } from '@cantoo/pdf-lib';
import { formatDate, getAccidentLocalTime } from '../domain/local-time';
import { formatShortId } from '../domain/record';
import { joinNonEmpty } from '../domain/text-format';
import { getContentEdges } from './paper';
import { appendImage, appendText } from './pdf-operators';
import { DOCUMENT_TITLE } from './template-parts';

const MUTED_COLOR = rgb(0.29, 0.34, 0.39);
const PRACTICE_COLOR = rgb(0.09, 0.34, 0.71);

// From the edge of the content to the text's baseline.
const FOOTER_OFFSET_POINTS = 19;
const PRACTICE_MARK_OFFSET_POINTS = 12;

export async function embedFonts(pdf) {
    return {
        regular: await pdf.embedFont(StandardFonts.Helvetica),
        bold: await pdf.embedFont(StandardFonts.HelveticaBold),
    };
}

/** Draws `image` whole inside `box`, or a placeholder when it is null. */
export function drawPhoto({ page, box, image, fonts }) {
    const { left, top } = getContentEdges(page);
    const centerX = left + box.left + box.width / 2;
    const centerY = top - box.top - box.height / 2;

    if (image === null) {
        appendText(page, 'Photo file missing or damaged', {
            anchor: 0.5,
            x: centerX,
            y: centerY,
            font: fonts.bold,
            size: 12,
            color: MUTED_COLOR,
        });

        return;
    }

    const { width, height } = image.scaleToFit(box.width, box.height);

    appendImage(page, image, {
        x: centerX - width / 2,
        y: centerY - height / 2,
        width,
        height,
    });
}

/** WebKit repeats no HTML element on every page, so these marks are drawn. */
export function stampPages({ pdf, record, fonts }) {
    const pages = pdf.getPages();
    const { left, bottom, right, top } = getContentEdges(pages[0]);
    const footer = {
        y: bottom - FOOTER_OFFSET_POINTS,
        font: fonts.regular,
        size: 8,
        color: MUTED_COLOR,
    };
    const title = joinNonEmpty([
        DOCUMENT_TITLE,
        formatDate(getAccidentLocalTime(record)),
        `Record ${formatShortId(record)}`,
    ]);

    pages.forEach((page, pageIndex) => {
        const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;

        appendText(page, title, { ...footer, x: left });
        appendText(page, pageLabel, { ...footer, x: right, anchor: 1 });

        if (record.isPractice) {
            appendText(page, 'PRACTICE', {
                anchor: 0.5,
                x: page.getWidth() / 2,
                y: top + PRACTICE_MARK_OFFSET_POINTS,
                font: fonts.bold,
                size: 14,
                color: PRACTICE_COLOR,
            });
        }
    });
}
