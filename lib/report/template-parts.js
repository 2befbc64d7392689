import { NOT_RECORDED } from '../domain/facts';
import { html, toTrustedMarkup } from './html';
import { STYLESHEET } from './stylesheet';

/** Returns the HTML source for one print call. It can load no URL. */
export function renderDocument(sections) {
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="default-src 'none'; style-src 'unsafe-inline'"
                />
                ${toTrustedMarkup(`<style>${STYLESHEET}</style>`)}
            </head>
            <body>
                ${sections}
            </body>
        </html>`.source;
}

/** Renders text that a user typed, or "Not recorded". */
export function renderValue(text) {
    if (!text) {
        return html`<p class="muted">${NOT_RECORDED}</p>`;
    }

    // Groups of Arabic digits in a phone number would otherwise swap order.
    if (/^[\p{Nd}+() -]+$/u.test(text)) {
        return html`<p><bdo dir="ltr">${text}</bdo></p>`;
    }

    // A long run of empty lines would print as a blank page.
    const lines = text.replace(/\n\s*\n/g, '\n\n');

    return html`<p class="multiline" dir="auto">${lines}</p>`;
}

function renderRow(cells, widths, className) {
    const renderedCells = cells.map(
        (cell, index) =>
            html`<div class="cell" style="width: ${widths[index]}%">
                ${cell}
            </div>`,
    );

    return html`<div class="row ${className}">${renderedCells}</div>`;
}

/**
 * `widths` are in percent. Rows are div elements, because WebKit splits a tr
 * across pages. `heading` stays on the same page as the first row.
 */
export function renderTable({ heading, widths, headerCells, rows }) {
    const [firstRow, ...otherRows] = rows.map((row) => renderRow(row, widths));

    return html`<div class="block">
        <div class="no-page-break">
            ${heading}
            ${headerCells && renderRow(headerCells, widths, 'header')}
            ${firstRow}
        </div>
        ${otherRows}
    </div>`;
}

/** Renders facts as one row of equally wide columns. */
export function renderFactTable(facts, heading) {
    return renderTable({
        heading,
        widths: facts.map(() => 100 / facts.length),
        headerCells: facts.map(({ label }) => label),
        rows: [facts.map(({ value }) => renderValue(value))],
    });
}
