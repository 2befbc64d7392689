// Pages of variable length are built from these blocks, which hold all the
// page-break rules. `widths` are in percent. Rows are div elements, because
// WebKit splits a tr across pages and repeats no thead.
import { html } from './html';
import { renderValue } from './template-parts';

export function renderHeading(title) {
    return html`<h2>${title}</h2>`;
}

/** Keeps `content` on one page, so it must be shorter than a page. */
function keepTogether(content) {
    return html`<div class="keep-together">${content}</div>`;
}

/** Keeps `content` on the same page as the first lines of what follows it. */
function keepWithNext(content) {
    return html`<div class="keep-with-next">${content}</div>`;
}

function renderBlock(content) {
    return html`<div class="block">${content}</div>`;
}

function renderRow(cells, widths, className) {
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

/** For rows that need their header. The whole table stays on one page. */
export function renderTable({ heading, widths, headerCells, rows }) {
    return renderBlock(
        keepTogether([
            heading,
            renderRow(headerCells, widths, 'header'),
            rows.map((cells) => renderRow(cells, widths)),
        ]),
    );
}

/** Renders facts as a table with one row of equally wide columns. */
export function renderFactTable(facts, heading) {
    return renderTable({
        heading,
        widths: facts.map(() => 100 / facts.length),
        headerCells: facts.map(({ label }) => label),
        rows: [facts.map(({ value }) => renderValue(value))],
    });
}

/**
 * For any number of `items`, each `{ cells, textFacts }`. They continue on the
 * next page without the header, so the first cell must name its item. Each of
 * the optional `textFacts` gets a row below the cells, and can have any length.
 */
export function renderList({ heading, widths, headerCells, items }) {
    const header = [heading, renderRow(headerCells, widths, 'header')];

    function renderItem({ cells, textFacts }, index) {
        const firstRows = [index === 0 && header, renderRow(cells, widths)];

        return textFacts
            ? [
                  keepWithNext(firstRows),
                  textFacts.map((fact) => renderTextRow(fact, widths[0])),
              ]
            : keepTogether(firstRows);
    }

    return renderBlock(items.map(renderItem));
}

/** For typed text of any length. */
export function renderTextBlock(title, text) {
    return renderBlock([keepWithNext(renderHeading(title)), renderValue(text)]);
}
