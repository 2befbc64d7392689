import { html } from './html';
import { FIXED_PAGE_HEIGHT, toPercent } from './page-layout';

/**
 * Prints as exactly one page, whatever its text. Each box has a fixed position
 * and clips its content, so no text can move a frame or run beneath one.
 *
 * @typedef {object} FixedPage
 * @property {{ box: Box, content: object }[]} textBoxes
 * @property {{ box: Box, photo: object }[]} frames Printed empty; drawPhoto
 *     fills them in the PDF.
 */

function formatBoxStyle({ left, top, width, height }) {
    return [
        `left: ${toPercent(left)}`,
        `top: ${toPercent(top, FIXED_PAGE_HEIGHT)}`,
        `width: ${toPercent(width)}`,
        `height: ${toPercent(height, FIXED_PAGE_HEIGHT)}`,
    ].join('; ');
}

function renderFrame({ box }) {
    return html`<div style="${formatBoxStyle(box)}" class="frame"></div>`;
}

function renderTextBox({ box, content }) {
    return html`<div style="${formatBoxStyle(box)}">${content}</div>`;
}

/** @param {FixedPage} fixedPage */
export function renderFixedPage({ frames, textBoxes }) {
    return html`<section class="fixed-page">
        ${frames.map(renderFrame)} ${textBoxes.map(renderTextBox)}
    </section>`;
}
