// The HTML and the code that draws over its PDF share these lengths, in points.

/**
 * @typedef {object} Box Measured from the top-left corner of the content.
 * @property {number} left
 * @property {number} top
 * @property {number} width
 * @property {number} height
 */

/**
 * The print engines disagree about margins, so they print only this area. It
 * fits A4 and Letter, and Android converts multiples of 9 without rounding.
 */
export const CONTENT_SIZE = { width: 513, height: 702 };

/** Shorter than the content, so that rounding cannot add a blank page. */
export const FIXED_PAGE_HEIGHT = 696;

/** WebKit prints absolute lengths 6.7% too large, but percentages exactly. */
export function toPercent(length, referenceLength = CONTENT_SIZE.width) {
    return `${((100 * length) / referenceLength).toFixed(3)}%`;
}

export function scaleToFit({ width, height }, maxSize) {
    const scale = Math.min(maxSize.width / width, maxSize.height / height);

    return { width: width * scale, height: height * scale };
}

export function splitIntoGroups(items, groupSize) {
    const groupCount = Math.ceil(items.length / groupSize);

    return Array.from({ length: groupCount }, (_, groupIndex) =>
        items.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize),
    );
}
