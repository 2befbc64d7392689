import { getGlyphs, getImages, readOperations } from './read-pdf-operators';

// Boxes are { left, bottom, right, top }, in points from the page's lower left.

function toTextItem({ str, transform, width, height }) {
    const [left, bottom] = transform.slice(4);

    return {
        text: str,
        left,
        bottom,
        right: left + width,
        top: bottom + height,
    };
}

/** Resolves with `{ size, text, textItems, glyphs, images }` for each page. */
export async function readPdfPages(bytes) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const pdf = await pdfjs.getDocument({
        data: new Uint8Array(bytes),
        verbosity: 0,
    }).promise;
    const pages = [];

    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const page = await pdf.getPage(pageNumber);
        const { items } = await page.getTextContent();
        const textItems = items.filter(({ str }) => str.trim()).map(toTextItem);
        const operations = await readOperations(page, pdfjs);

        pages.push({
            size: page.view.slice(2),
            text: textItems.map(({ text }) => text).join(' '),
            textItems,
            glyphs: getGlyphs(operations, pdfjs),
            images: getImages(operations, pdfjs),
        });
    }

    await pdf.destroy();

    return pages;
}

/** The page's text without its footer. */
export function getBodyText(page) {
    return page.text.replace(/ ?Accident report · .*/, '');
}

export function findTextItem(page, text) {
    return page.textItems.find((item) => item.text === text);
}

function areOverlapping(first, second) {
    const tolerance = 1.5;
    const width =
        Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height =
        Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom);

    return width > tolerance && height > tolerance;
}

export function findOverlaps({ textItems, images }) {
    const boxes = [...textItems, ...images];

    return boxes.filter((box) =>
        boxes.some((other) => other !== box && areOverlapping(box, other)),
    );
}

function areAligned(firstPosition, secondPosition) {
    return Math.abs(firstPosition - secondPosition) < 2;
}

/** The text of `firstItem` and of the lines that it wraps to. */
function getCellText(textItems, firstItem) {
    const items = textItems.slice(textItems.indexOf(firstItem));
    const lineCount = items.findIndex(
        ({ left }) => !areAligned(left, firstItem.left),
    );

    return items
        .slice(0, lineCount)
        .map(({ text }) => text)
        .join(' ');
}

/** The cells to the left of a value, and the line above it. */
function findLabels(textItems, { left, bottom }) {
    const rowLabels = textItems
        .filter((item) => areAligned(item.bottom, bottom) && item.left < left)
        .map((item) => getCellText(textItems, item));
    const itemAbove = textItems.findLast(
        (item) => areAligned(item.left, left) && item.bottom > bottom,
    );

    return [...rowLabels, itemAbove?.text ?? ''];
}

function findValueLabels(pages, value) {
    return pages.flatMap(({ textItems }) =>
        textItems
            .filter(({ text }) => text === value)
            .flatMap((item) => findLabels(textItems, item)),
    );
}

// The report sets some labels in upper case, with letter spacing.
function normalizeLabel(label) {
    return label.replace(/ /g, '').toLowerCase();
}

export function hasLabeledValue(pages, label, value) {
    return findValueLabels(pages, value)
        .map(normalizeLabel)
        .includes(normalizeLabel(label));
}
