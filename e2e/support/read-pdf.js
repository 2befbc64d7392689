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

async function readImages(page, { OPS, Util }) {
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [[1, 0, 0, 1, 0, 0]];
    const images = [];

    for (const [index, operator] of fnArray.entries()) {
        if (operator === OPS.save) {
            matrices.push(matrices.at(-1));
        } else if (operator === OPS.restore) {
            matrices.pop();
        } else if (operator === OPS.transform) {
            matrices.push(Util.transform(matrices.pop(), argsArray[index]));
        } else if (operator === OPS.paintImageXObject) {
            const [, pixelWidth, pixelHeight] = argsArray[index];
            const [width, , , height, left, bottom] = matrices.at(-1);

            images.push({
                pixelWidth,
                pixelHeight,
                left,
                bottom,
                right: left + width,
                top: bottom + height,
            });
        }
    }

    return images;
}

/** Resolves with `{ text, textItems, images }` for each page. */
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

        pages.push({
            text: textItems.map(({ text }) => text).join(' '),
            textItems,
            images: await readImages(page, pdfjs),
        });
    }

    await pdf.destroy();

    return pages;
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

/** The row label and the column label of each occurrence of `value`. */
function findValueLabels(pages, value) {
    return pages.flatMap(({ textItems }) =>
        textItems
            .filter(({ text }) => text === value)
            .flatMap(({ left, bottom }) => [
                textItems.find((item) => areAligned(item.bottom, bottom)),
                textItems.findLast(
                    (item) =>
                        areAligned(item.left, left) && item.bottom > bottom,
                ),
            ])
            .map((item) => item?.text ?? ''),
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
