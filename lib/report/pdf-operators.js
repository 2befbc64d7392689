import {
    clip,
    degrees,
    drawImage,
    drawText,
    endPath,
    PDFContentStream,
    popGraphicsState,
    pushGraphicsState,
    rectangle,
    translate,
} from '@cantoo/pdf-lib';

const UPRIGHT = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

// PDFPage's own draw methods compress their stream. That saves a few bytes and
// allocates about 200 KB for each page, so these streams stay uncompressed.
function registerStream({ doc: { context } }, operators) {
    return context.register(
        PDFContentStream.of(context.obj({}), operators, false),
    );
}

function appendOperators(page, operators) {
    page.node.addContentStream(registerStream(page, operators));
}

/** Moves the existing content by `x` and `y`, clipped to its own `clipBox`. */
export function translateContent(page, { x, y, clipBox }) {
    page.node.normalize();
    page.node.wrapContentStreams(
        registerStream(page, [
            pushGraphicsState(),
            translate(x, y),
            rectangle(clipBox.x, clipBox.y, clipBox.width, clipBox.height),
            clip(),
            endPath(),
        ]),
        registerStream(page, [popGraphicsState()]),
    );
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
