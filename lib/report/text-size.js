// The print engine lays out the text, so its size can only be estimated here.

// At the body's font size under WebKit, which prints larger than Chromium.
const CONTENT_WIDTH_EMS = 50;
const CELL_PADDING_EMS = 1.3;

// CJK characters and the halves of a surrogate pair.
const WIDE_CHARACTER = /[\u2E80-\uFFEF]/g;

/** The length of `text`, in which a full-width character counts twice. */
export function getDisplayLength(text) {
    return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

/** An upper estimate: it takes every character to be one em wide. */
export function estimateLineCount(text, widthPercent) {
    const lineLength = Math.floor(
        (CONTENT_WIDTH_EMS * widthPercent) / 100 - CELL_PADDING_EMS,
    );

    return text
        .split('\n')
        .map((line) => Math.max(1, Math.ceil(line.length / lineLength)))
        .reduce((total, lineCount) => total + lineCount);
}
