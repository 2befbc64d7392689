import { NOT_RECORDED } from '../domain/facts';
import { applyTextDirection } from '../domain/text-direction';
import { html, toTrustedMarkup } from './html';
import { STYLESHEET } from './stylesheet';

export const DOCUMENT_TITLE = 'Accident report';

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

    // A long run of empty lines would print as a blank page.
    const lines = text.replace(/\n\s*\n/g, '\n\n');

    return html`<p class="multiline">${applyTextDirection(lines)}</p>`;
}
