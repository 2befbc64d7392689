/**
 * A drawing is data, so that the screens and the report render one definition.
 *
 * @typedef {object} Drawing
 * @property {{ x: number, y: number, width: number, height: number }} viewBox
 * @property {Shape[]} shapes In paint order.
 * @property {DrawingText[]} texts Painted above the shapes.
 *
 * @typedef {PathShape | GroupShape} Shape
 *
 * @typedef {object} PathShape
 * @property {string} path SVG path data.
 * @property {string} fill
 * @property {string} stroke
 * @property {number} strokeWidth
 * @property {string} dashArray
 *
 * @typedef {object} GroupShape
 * @property {Shape[]} children
 * @property {string} [transform] An SVG transform.
 * @property {string} [clipPath] SVG path data.
 *
 * @typedef {object} DrawingText One bold line, centered on x and y.
 * @property {string} text
 * @property {number} x
 * @property {number} y
 * @property {number} rotation Clockwise degrees.
 * @property {number} fontSize
 */

// Drawings are the same in both themes and on paper. Adjacent colors differ in
// lightness, for black-and-white printing.
export const PALETTE = {
    outline: '#12161C',
    detail: '#4B5664',
    edge: '#7F8A98',
    white: '#FFFFFF',
    panel: '#E2E6EB',
    glass: '#DCEAFF',
    amber: '#FFB81F',
    hatch: '#7A4B00',
    blue: '#8ABBFF',
    red: '#C9252D',
    ground: '#EDF3EA',
    road: '#CDD3DB',
};

export function createPath(path, style) {
    return {
        path,
        fill: 'none',
        stroke: 'none',
        strokeWidth: 1,
        dashArray: 'none',
        ...style,
    };
}

/** Reflects `shapes` across x = 0. */
export function mirrorShapes(shapes) {
    return { transform: 'scale(-1 1)', children: shapes };
}

export function getCirclePath(x, y, radius) {
    const arc = `a${radius} ${radius} 0 1 0`;

    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function getRoundedRectanglePath({ x, y, width, height, radius }) {
    const arc = `A${radius} ${radius} 0 0 1`;
    const right = x + width;
    const bottom = y + height;

    return [
        `M${x + radius} ${y}`,
        `H${right - radius}${arc} ${right} ${y + radius}`,
        `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
        `H${x + radius}${arc} ${x} ${bottom - radius}`,
        `V${y + radius}${arc} ${x + radius} ${y}Z`,
    ].join('');
}

export function formatViewBox({ x, y, width, height }) {
    return `${x} ${y} ${width} ${height}`;
}
