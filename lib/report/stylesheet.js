import { CONTENT_SIZE, FIXED_PAGE_HEIGHT, toPercent } from './page-layout';

// WebKit ignores break-after: avoid. Instead, keep-with-next needs this much
// space on its page, and its negative margin returns that to what follows.
const RESERVED_HEIGHT = '44pt';

// As tall as the tallest block that can follow a section's heading.
const SECTION_RESERVED_HEIGHT = '470pt';

export const STYLESHEET = `
@page { size: ${CONTENT_SIZE.width}pt ${CONTENT_SIZE.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
    color: #12161C;
    font: 9.5pt/1.35 -apple-system, Roboto, Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
}
h1 { margin-top: 18pt; font-size: 30pt; line-height: 1.1; letter-spacing: -0.4pt; }
h2 { padding-bottom: 5pt; font-size: 13pt; }
svg { display: block; flex: none; }
.monospace, .digest { font-family: ui-monospace, Menlo, monospace; }
.monospace { font-size: 8pt; }
.muted { color: #4B5664; }
.multiline { white-space: pre-line; }
.no-wrap { white-space: nowrap; }
.note { padding-bottom: 8pt; color: #4B5664; font-size: 9pt; }
.split { display: flex; justify-content: space-between; align-items: center; }

section + .fixed-page { page-break-before: always; }
.text-section + .text-section { margin-top: 20pt; }
.keep-together, .keep-with-next { page-break-inside: avoid; }
.keep-with-next { margin-bottom: -${RESERVED_HEIGHT}; }
.keep-with-next::after { content: ""; display: block; height: ${RESERVED_HEIGHT}; }
.section-heading { margin-bottom: -${SECTION_RESERVED_HEIGHT}; }
.section-heading::after { height: ${SECTION_RESERVED_HEIGHT}; }
.section-heading h2 { padding-bottom: 7pt; font-size: 15pt; line-height: 1.2; }
.section-heading h2::after { content: ""; display: block; width: 30pt; margin-top: 3pt; border-top: 2.25pt solid #FFB81F; }
.block + .block > :first-child { padding-top: 10pt; }
.block + .block h2 { padding-top: 3pt; }
.columns { display: flex; justify-content: space-between; align-items: flex-start; }
.columns > div { width: 48.5%; }

.row { display: flex; align-items: baseline; border-bottom: 0.6pt solid #D5DAE1; }
.row > div { flex: none; padding: 3.5pt 6pt; }
.text-row { display: block; }
.text-row > :first-child { height: 0; margin-bottom: -7pt; }
.header { background: #ECEFF3; font-weight: 700; }
.merged { display: flex; }
.merged-cell { flex: 1; padding: 3.5pt 6pt; border: solid #D5DAE1; border-width: 0 0 0.6pt 0.6pt; }

.account { font-size: 10.5pt; }
.sketch svg { width: 100%; }
.legend { display: flex; flex-wrap: wrap; padding-top: 3pt; font-size: 8pt; }
.legend-entry { display: flex; align-items: center; height: 14pt; white-space: nowrap; }
.legend-entry:not(:last-child) { margin-right: 10pt; }
.legend-entry > * { margin-right: 3pt; }
.legend svg { width: 11pt; height: 11pt; }
.roof-text { padding: 0 3pt; border: 0.6pt solid; border-radius: 3pt; line-height: 10pt; }
.heading-with-legend { display: flex; justify-content: space-between; align-items: baseline; }
.damage { display: flex; padding: 4pt 0; font-size: 9pt; }
.damage svg { width: 64pt; height: 120pt; margin-right: 10pt; }
.no-diagram { flex: none; align-self: flex-start; width: 64pt; margin-right: 10pt; padding: 9pt; background: #ECEFF3; font-size: 8pt; text-align: center; }
.damage .fact-label { padding-top: 5pt; }

.fixed-page { position: relative; overflow: hidden; padding-top: ${toPercent(FIXED_PAGE_HEIGHT)}; }
.fixed-page > div { position: absolute; overflow: hidden; }
.frame { background: #F4F6F8; }

.below-photo { font-size: 9pt; line-height: 11pt; }
.below-photo .caption-title { display: flex; justify-content: space-between; padding-bottom: 2pt; white-space: nowrap; }
.below-photo .monospace { font-size: 7.5pt; }
.below-photo span:first-child { padding-right: 8pt; }
.beside-photo { font-size: 10.5pt; }
.beside-photo .caption-title { padding-bottom: 10pt; }
.beside-photo strong { display: block; padding-bottom: 4pt; font-size: 12pt; }
.beside-photo span { display: block; }
.beside-photo .checksum { position: absolute; bottom: 0; }
.beside-photo .digest { font-size: 6pt; }
.checksum { padding-top: 1pt; font-size: 6.5pt; line-height: 9pt; }

.brand { display: flex; align-items: center; font-size: 13pt; font-weight: 700; }
.brand svg { width: 26pt; height: 26pt; margin-right: 8pt; }
.statement { padding-top: 6pt; font-size: 11pt; font-weight: 700; }
.accent-rule { width: 60pt; margin-top: 9pt; border-top: 3pt solid #FFB81F; }
/* Only the summary can shrink, so no font can move the tables off the page. */
.cover-body { display: flex; flex-direction: column; height: 99%; }
.cover-summary { display: flex; overflow: hidden; margin-bottom: 11pt; }
.cover-parties { padding-bottom: 11pt; }
.cover-parties .row { align-items: center; }
.cover-parties > .row p { line-height: 11pt; }
.record-id { text-align: right; }
.cover-note { padding-top: 4pt; color: #4B5664; font-size: 8pt; }
.frame-spacer { flex: none; margin-right: 18pt; }
.fact + .fact { padding-top: 9pt; }
.fact-label { color: #4B5664; font-size: 7.5pt; font-weight: 700; text-transform: uppercase; }
.fact-value { padding: 1pt 0; font-size: 13pt; font-weight: 700; line-height: 1.25; }
.fact-value .muted, strong .muted { font-weight: 400; }
.fact-note { color: #4B5664; font-size: 8.5pt; line-height: 10pt; }
.compact .fact + .fact { padding-top: 6pt; }
.compact .fact-value { font-size: 11pt; }
.clamped p { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.one-line p { -webkit-line-clamp: 1; }
.two-lines p { font-size: 9pt; line-height: 10pt; }
.three-lines p { font-size: 9.5pt; line-height: 12pt; -webkit-line-clamp: 3; }
.row .two-lines { margin: -2pt 0; }
`;
