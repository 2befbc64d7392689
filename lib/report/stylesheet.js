import { CONTENT_SIZE, FIXED_PAGE_HEIGHT, toPercent } from './page-layout';

// WebKit ignores break-after: avoid. Instead, keep-with-next needs this much
// room on its page, and its negative margin returns the room to what follows.
const RESERVED_HEIGHT = '44pt';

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
h1 { margin-top: 40pt; font-size: 32pt; line-height: 1.1; letter-spacing: -0.4pt; }
h2 { padding-bottom: 7pt; font-size: 14pt; }
.monospace, .digest { font-family: ui-monospace, Menlo, monospace; }
.monospace { font-size: 8pt; }
.muted { color: #4B5664; }
.multiline { white-space: pre-line; }
.note { padding-bottom: 8pt; color: #4B5664; font-size: 9pt; }
.split { display: flex; justify-content: space-between; align-items: center; }

section + section { page-break-before: always; }
.keep-together, .keep-with-next { page-break-inside: avoid; }
.keep-with-next { margin-bottom: -${RESERVED_HEIGHT}; }
.keep-with-next::after { content: ""; display: block; height: ${RESERVED_HEIGHT}; }
.block + .block h2 { padding-top: 16pt; }

.row { display: flex; align-items: baseline; border-bottom: 0.6pt solid #D5DAE1; }
.row > div { flex: none; padding: 4.5pt 6pt; }
.text-row { display: block; }
.text-row > :first-child { height: 0; margin-bottom: -9pt; }
.header { background: #ECEFF3; font-weight: 700; }

.fixed-page { position: relative; overflow: hidden; padding-top: ${toPercent(FIXED_PAGE_HEIGHT)}; }
.fixed-page > div { position: absolute; overflow: hidden; }
.frame { background: #F4F6F8; }

.landscape { font-size: 9pt; line-height: 11pt; }
.landscape .caption-title { display: flex; justify-content: space-between; padding-bottom: 2pt; white-space: nowrap; }
.landscape span:first-child { padding-right: 4pt; }
.portrait { font-size: 10.5pt; }
.portrait .caption-title { padding-bottom: 10pt; }
.portrait strong { display: block; padding-bottom: 4pt; font-size: 12pt; }
.portrait span { display: block; }
.portrait .checksum { position: absolute; bottom: 0; }
.portrait .digest { font-size: 6pt; }
.checksum { padding-top: 1pt; font-size: 6.5pt; line-height: 9pt; }

.brand { display: flex; align-items: center; font-size: 13pt; font-weight: 700; }
.brand svg { width: 26pt; height: 26pt; margin-right: 8pt; }
.statement { padding-top: 12pt; font-size: 11.5pt; font-weight: 700; }
.accent-rule { width: 60pt; margin-top: 12pt; border-top: 3pt solid #FFB81F; }
.cover-summary { display: flex; padding-bottom: 22pt; }
.frame-spacer { flex: none; margin-right: 20pt; }
.fact + .fact { padding-top: 14pt; }
.fact-label { padding-bottom: 2pt; color: #4B5664; font-size: 7.5pt; font-weight: 700; text-transform: uppercase; }
.fact-value { font-size: 14pt; font-weight: 700; line-height: 1.3; }
.fact-value .muted, strong .muted { font-weight: 400; }
.fact-note { padding-top: 3pt; color: #4B5664; font-size: 9pt; }
.shortened p { display: -webkit-box; overflow: hidden; font-size: 10pt; -webkit-box-orient: vertical; -webkit-line-clamp: 5; }
`;
