// Marks and embeddings, because older WebKit ignores Unicode's isolates.
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_EMBEDDING = '\u202B';
const POP_DIRECTIONAL_FORMATTING = '\u202C';

// Anything outside the right-to-left Unicode blocks, plus Arabic numerals.
const LEFT_TO_RIGHT_SEGMENT =
    /[^\u0590-\u065F\u066D-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E900}-\u{1E95F}]+/gu;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669]/;

// Words, digit groups and balanced parentheses, with the separators between
// them: "+1 (202) 555-0143", "7TRW-204".
const ALPHANUMERIC_RUN =
    /[+#\p{Sc}]?(?:[\p{L}\p{Nd}]|\([^()]*\))(?:[^()]*(?:[\p{L}\p{M}\p{Nd}%]|\([^()]*\)))*/gu;
const NUMBER_BETWEEN_WORDS = /^ \p{Nd}+ $/u;

// A direction control, or a control character that would be drawn as a box.
const PASTED_CONTROL = /\p{Bidi_Control}|(?!\s)\p{Cc}/gu;

function countLetters(text) {
    return text.match(/\p{L}/gu)?.length ?? 0;
}

function getRightToLeftCharacters(text) {
    return text.replace(LEFT_TO_RIGHT_SEGMENT, '');
}

/** A separator between two left-to-right marks cannot reorder its groups. */
function markRun(run) {
    const markedRun = run.replace(
        /\p{Nd}+%?/gu,
        (group) => LEFT_TO_RIGHT_MARK + group + LEFT_TO_RIGHT_MARK,
    );

    return LEFT_TO_RIGHT_MARK + markedRun;
}

function markSegment(segment) {
    // A mark would split the right-to-left phrase around such a number.
    return NUMBER_BETWEEN_WORDS.test(segment)
        ? segment
        : segment.replace(ALPHANUMERIC_RUN, markRun);
}

function markLine(line) {
    const markedLine = line.replace(LEFT_TO_RIGHT_SEGMENT, markSegment);
    const isRightToLeft =
        countLetters(getRightToLeftCharacters(line)) > countLetters(line) / 2;

    // The leading mark gives every line the same base direction and alignment.
    return isRightToLeft
        ? `${LEFT_TO_RIGHT_MARK}${RIGHT_TO_LEFT_EMBEDDING}${markedLine}${POP_DIRECTIONAL_FORMATTING}`
        : `${LEFT_TO_RIGHT_MARK}${markedLine}`;
}

/**
 * Returns `text` for display, with invisible controls that give each line the
 * direction of most of its letters and keep digit groups in the typed order.
 * Text with no right-to-left script gets no controls. Never store the result.
 */
export function applyTextDirection(text) {
    const plainText = text.replace(PASTED_CONTROL, '');
    const needsControls =
        getRightToLeftCharacters(plainText) !== '' ||
        ARABIC_INDIC_DIGIT.test(plainText);

    return needsControls ? plainText.replace(/.+/g, markLine) : plainText;
}
