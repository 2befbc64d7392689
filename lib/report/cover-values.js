// Each value on the cover has a maximum height, so that all of them fit one
// page. A long one is set smaller, and ends in an ellipsis if it still overflows.
import { html } from './html';
import { renderValue } from './template-parts';
import { getDisplayLength } from './text-size';

const MAX_SINGLE_LINE_LENGTH = 26;
const MAX_FULL_VALUE_LENGTH = 60;

/** The cover may shorten such a value, so a later page must repeat it. */
export function isTooLongForCover(value) {
    return getDisplayLength(value) > MAX_FULL_VALUE_LENGTH;
}

/** At most two lines, unless `className` is 'one-line' or 'three-lines'. */
export function renderClampedValue(value, className) {
    return html`<div class="clamped ${className}">${renderValue(value)}</div>`;
}

/** One line, or two smaller ones. */
export function renderCoverLine(value) {
    const className =
        getDisplayLength(value) > MAX_SINGLE_LINE_LENGTH
            ? 'two-lines'
            : 'one-line';

    return renderClampedValue(value, className);
}

/** The whole value, or three smaller lines if it is too long for the cover. */
export function renderCoverParagraph(value) {
    return isTooLongForCover(value)
        ? renderClampedValue(value, 'three-lines')
        : renderValue(value);
}
