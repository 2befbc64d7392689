import {
    degrees,
    drawImage,
    drawText,
    PDFContentStream,
} from '@cantoo/pdf-lib';

const UPRIGHT = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

// PDFPage's own draw methods compress their stream. That saves a few bytes and
// allocates about 200 KB for each page, so these streams stay uncompressed.
function appendOperators(page, operators) {
    const { context } = page.doc;
    const stream = PDFContentStream.of(context.obj({}), operators, false);

    page.node.addContentStream(context.register(stream));
}

/** `box` is `{ x, y, width, height }`. */
export function appendImage(page, image, box) {
    const imageName = page.node.newXObject('Photo', image.ref);

    appendOperators(page, drawImage(imageName, { ...UPRIGHT, ...box }));
}

/** `anchor` is the fraction of the text's width that lies left of `x`. */
export function appendText(
    page,
    text,
    { x, y, anchor = 0, font, size, color },
) {
    const operators = drawText(font.encodeText(text), {
        ...UPRIGHT,
        x: x - anchor * font.widthOfTextAtSize(text, size),
        y,
        font: page.node.newFontDictionary(font.name, font.ref),
        size,
        color,
    });

    appendOperators(page, operators);
}
