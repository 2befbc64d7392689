import {
    CONTENT_WIDTH,
    COVER_FRAME,
    LANDSCAPE_FRAME,
    PAGE,
    PORTRAIT_FRAME,
    SLOT_HEIGHT,
} from './page-layout';

const { top, right, bottom, left } = PAGE.margins;

// WebKit prints absolute lengths 6.7% too large. A vertical padding in percent
// refers to the content width, which is the same in every engine.
function toPercent(length) {
    return `${(100 * length) / CONTENT_WIDTH}%`;
}

export const STYLESHEET = `
@page {
    size: ${PAGE.width}pt ${PAGE.height}pt;
    margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
}
* { box-sizing: border-box; margin: 0; }
body {
    color: #12161C;
    font: 9.5pt/1.35 -apple-system, Roboto, Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
}
section + section { page-break-before: always; }
h1 { margin-top: 36pt; font-size: 30pt; line-height: 1.1; letter-spacing: -0.4pt; }
h2 { padding-bottom: 7pt; font-size: 14pt; }
[dir="auto"] { text-align: left; }
.monospace, .digest { font-family: ui-monospace, Menlo, monospace; }
.monospace { font-size: 8pt; }
.muted { color: #4B5664; }
.multiline { white-space: pre-line; }
.note { padding-bottom: 8pt; color: #4B5664; font-size: 9pt; }
.no-page-break, .row { page-break-inside: avoid; }
.block + .block { padding-top: 18pt; }
.split { display: flex; justify-content: space-between; align-items: center; }

.row { display: flex; align-items: baseline; border-bottom: 0.6pt solid #D5DAE1; }
.cell { flex: none; padding: 5pt 6pt; }
.header { background: #ECEFF3; font-weight: 700; }

.fixed { position: relative; overflow: hidden; }
.fixed > div { position: absolute; top: 0; right: 0; left: 0; }
.frame { background: #F4F6F8; }

.slot { padding-top: ${toPercent(SLOT_HEIGHT)}; }
.landscape .frame { padding-top: ${toPercent(LANDSCAPE_FRAME.height)}; }
.landscape .caption { padding-top: ${toPercent(LANDSCAPE_FRAME.height + 6)}; font-size: 9pt; line-height: 11pt; }
.landscape .caption-title { display: flex; justify-content: space-between; padding-bottom: 2pt; white-space: nowrap; }
.portrait .frame { width: ${toPercent(PORTRAIT_FRAME.width)}; padding-top: ${toPercent(PORTRAIT_FRAME.height)}; }
.portrait .caption { padding-left: ${toPercent(PORTRAIT_FRAME.width + 14)}; font-size: 10.5pt; }
.portrait .caption-title { padding-bottom: 10pt; }
.portrait .caption-title strong { display: block; padding-bottom: 4pt; font-size: 12pt; }
.portrait .caption-title .segment { display: block; }
.portrait .checksum { position: absolute; top: 0; left: 0; padding-top: ${toPercent(PORTRAIT_FRAME.height + 4)}; }
.segment:first-child { padding-right: 4pt; }
.checksum { padding-top: 1pt; font-size: 6.5pt; line-height: 9pt; }

.cover-header { padding-top: ${toPercent(COVER_FRAME.top)}; }
.cover-frame { padding-top: ${toPercent(COVER_FRAME.height)}; }
.brand { display: flex; align-items: center; font-size: 13pt; font-weight: 700; }
.brand svg { width: 24pt; height: 24pt; margin-right: 8pt; }
.accent-rule { width: 54pt; margin-top: 9pt; border-top: 3pt solid #FFB81F; }
.fact { padding-top: 16pt; }
.fact-label { color: #4B5664; font-size: 8.5pt; font-weight: 700; }
.fact-value { font-size: 14pt; font-weight: 700; line-height: 1.3; }
.fact-value.long { font-size: 9.5pt; }
.fact-value .muted, strong .muted { font-weight: 400; }
.statement { margin-right: 1pt; padding: 10pt 12pt; border: 1.2pt solid #12161C; font-size: 11pt; font-weight: 700; }
`;
