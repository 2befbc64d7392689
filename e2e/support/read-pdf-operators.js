// Positions are in points from the page's lower left.

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

/** Resolves with each operator, its arguments and the matrix that applies. */
export async function readOperations(page, { OPS, Util }) {
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [IDENTITY_MATRIX];

    return fnArray.map((operator, index) => {
        if (operator === OPS.save) {
            matrices.push(matrices.at(-1));
        } else if (operator === OPS.restore) {
            matrices.pop();
        } else if (operator === OPS.transform) {
            matrices.push(Util.transform(matrices.pop(), argsArray[index]));
        }

        return { operator, args: argsArray[index], matrix: matrices.at(-1) };
    });
}

export function getImages(operations, { OPS }) {
    return operations
        .filter(({ operator }) => operator === OPS.paintImageXObject)
        .map(({ args: [, pixelWidth, pixelHeight], matrix }) => {
            const [width, , , height, left, bottom] = matrix;

            return {
                pixelWidth,
                pixelHeight,
                left,
                bottom,
                right: left + width,
                top: bottom + height,
            };
        });
}

/**
 * Returns `{ text, x, y }` for each glyph as it is painted. PDF.js's own text
 * extraction would reorder right-to-left text.
 */
export function getGlyphs(operations, { OPS, Util }) {
    const glyphs = [];
    let fontSize;
    let lineMatrix;
    let advance;

    function startLine(matrix) {
        lineMatrix = matrix;
        advance = 0;
    }

    function translateLine(x, y) {
        return Util.transform(lineMatrix, [1, 0, 0, 1, x, y]);
    }

    // A number between glyphs is kerning. Both are in thousandths of fontSize.
    function showText(elements, matrix) {
        for (const element of elements) {
            if (typeof element === 'number') {
                advance -= (element * fontSize) / 1000;
            } else {
                const [x, y] = Util.transform(
                    matrix,
                    translateLine(advance, 0),
                ).slice(4);

                glyphs.push({ text: element.unicode, x, y });
                advance += (element.width * fontSize) / 1000;
            }
        }
    }

    for (const { operator, args, matrix } of operations) {
        if (operator === OPS.beginText) {
            startLine(IDENTITY_MATRIX);
        } else if (operator === OPS.setTextMatrix) {
            startLine(args[0]);
        } else if (operator === OPS.moveText) {
            startLine(translateLine(...args));
        } else if (operator === OPS.setFont) {
            fontSize = args[1];
        } else if (operator === OPS.showText) {
            showText(args[0], matrix);
        }
    }

    return glyphs;
}
