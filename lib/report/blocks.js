// Pages of variable length are built from these blocks, which hold all the
// page-break rules. `widths` are in percent. Rows are div elements, because
// WebKit splits a tr across pages and repeats no thead.
import { html } from './html';
import { renderValue } from './template-parts';
import { estimateLineCount } from './text-size';

// A list item with more lines than this can continue on the next page.
const MAX_KEEP_TOGETHER_LINE_COUNT = 16;

export function renderHeading(title) {
    return html`<h2>${title}</h2>`;
}

export function renderNote(text) {
    return html`<p class="note">${text}</p>`;
}

/** Keeps `content` on one page, so it must be shorter than a page. */
export function keepTogether(content) {
    return html`<div class="keep-together">${content}</div>`;
}

/** Keeps `content` on the same page as the first lines of what follows it. */
function keepWithNext(content) {
    return html`<div class="keep-with-next">${content}</div>`;
}

/** Starts on a new page, unless most of the current page is empty. */
export function renderSection({ title, note, blocks }) {
    return html`<section class="text-section">
        <div class="keep-with-next section-heading">
            ${renderHeading(title)} ${note && renderNote(note)}
        </div>
        ${blocks}
    </section>`;
}

export function renderBlock(content) {
    return html`<div class="block">${content}</div>`;
}

/** Two columns of equal width. Use it inside keepTogether. */
export function renderColumns(leftContent, rightContent) {
    return html`<div class="columns">
        <div>${leftContent}</div>
        <div>${rightContent}</div>
    </div>`;
}

export function renderRow(cells, widths, className) {
    const renderedCells = cells.map(
        (cell, index) =>
            html`<div style="width: ${widths[index]}%">${cell}</div>`,
    );

    return html`<div class="row ${className}">${renderedCells}</div>`;
}

/**
 * The label takes no height. WebKit would move a flex row whole to the next
 * page, and a float would be out of order in the extracted text.
 */
function renderTextRow({ label, value }, labelWidth) {
    return html`<div class="row text-row">
        <div style="width: ${labelWidth}%">${label}</div>
        <div style="margin-left: ${labelWidth}%">${renderValue(value)}</div>
    </div>`;
}

function renderRows(rows, widths) {
    return rows.map((cells) => renderRow(cells, widths));
}

function renderRowsBesideCell(rows, widths, mergedCell) {
    const rowWidth = 100 - widths[widths.length - 1];
    const cellWidths = widths.map((width) => (100 * width) / rowWidth);

    return html`<div class="merged">
        <div style="width: ${rowWidth}%">${renderRows(rows, cellWidths)}</div>
        <div class="merged-cell">${mergedCell}</div>
    </div>`;
}

/**
 * For rows that need their header. The whole table stays on one page. The
 * optional `mergedCell` fills the last column, beside all the rows.
 */
export function renderTable({
    heading,
    widths,
    headerCells,
    rows,
    mergedCell,
}) {
    return renderBlock(
        keepTogether([
            heading,
            renderRow(headerCells, widths, 'header'),
            mergedCell
                ? renderRowsBesideCell(rows, widths, mergedCell)
                : renderRows(rows, widths),
        ]),
    );
}

/** Renders facts as a table with one row of equally wide columns. */
export function renderFactTable(facts, heading) {
    return (
        facts.length > 0 &&
        renderTable({
            heading,
            widths: facts.map(() => 100 / facts.length),
            headerCells: facts.map(({ label }) => label),
            rows: [facts.map(({ value }) => renderValue(value))],
        })
    );
}

/**
 * For any number of `items`, each `{ cells, textFacts }`. They continue on the
 * next page without the header, so the first cell must name its item. Each of
 * the optional `textFacts` gets a row below the cells, and can have any length.
 */
export function renderList({ heading, widths, headerCells, items }) {
    const header = [heading, renderRow(headerCells, widths, 'header')];
    const [labelWidth] = widths;

    function renderItem({ cells, textFacts = [] }, index) {
        const firstRows = [index === 0 && header, renderRow(cells, widths)];
        const textRows = textFacts.map((fact) =>
            renderTextRow(fact, labelWidth),
        );
        const lineCount = estimateLineCount(
            textFacts.map(({ value }) => value).join('\n'),
            100 - labelWidth,
        );

        return lineCount > MAX_KEEP_TOGETHER_LINE_COUNT
            ? [keepWithNext(firstRows), textRows]
            : keepTogether([firstRows, textRows]);
    }

    return items.length > 0 && renderBlock(items.map(renderItem));
}

/** For typed text of any length. */
export function renderTextBlock(title, text) {
    return renderBlock([keepWithNext(renderHeading(title)), renderValue(text)]);
}
