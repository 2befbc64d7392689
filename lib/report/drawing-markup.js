import { applyTextDirection } from '../domain/text-direction';
import { formatViewBox, PALETTE } from '../drawing/shapes';
import { html } from './html';

// Element ids are unique across all the drawings of one HTML document.
let clipPathCount = 0;

function renderPath({ path, fill, stroke, strokeWidth, dashArray }) {
    return html`<path
        d="${path}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${dashArray}"
    />`;
}

function renderClippedGroup({ clipPath, children }) {
    clipPathCount += 1;

    const id = `clip-${clipPathCount}`;

    return html`<clipPath id="${id}"><path d="${clipPath}" /></clipPath>
        <g clip-path="url(#${id})">${children.map(renderShape)}</g>`;
}

function renderShape(shape) {
    if (shape.path) {
        return renderPath(shape);
    }

    return shape.clipPath
        ? renderClippedGroup(shape)
        : html`<g transform="${shape.transform}"
              >${shape.children.map(renderShape)}</g
          >`;
}

function renderText({ text, x, y, rotation, fontSize }) {
    return html`<text
        transform="translate(${x} ${y}) rotate(${rotation})"
        dy="0.35em"
        font-size="${fontSize}"
        font-weight="700"
        text-anchor="middle"
        fill="${PALETTE.outline}"
        >${applyTextDirection(text)}</text
    >`;
}

/** Renders a Drawing as inline SVG, which the stylesheet sizes. */
export function renderDrawing({ viewBox, shapes, texts }) {
    return html`<svg
        viewBox="${formatViewBox(viewBox)}"
        stroke-linecap="round"
        stroke-linejoin="round"
    >
        ${shapes.map(renderShape)} ${texts.map(renderText)}
    </svg>`;
}
