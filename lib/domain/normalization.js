export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

// U+2800 is the blank Braille pattern, which Unicode classifies as a symbol.
const INVISIBLE_TEXT_PATTERN =
    /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Other text keeps its invisible characters: emoji and Persian need joiners. */
export function clearInvisibleText(text) {
    return INVISIBLE_TEXT_PATTERN.test(text) ? '' : text;
}

// Pasted numbers often carry full-width forms, direction marks and
// typographic dashes.
function normalizeIdentifier(text) {
    return collapseWhitespace(
        clearInvisibleText(text)
            .normalize('NFKC')
            .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
            .replace(/\p{Dash}/gu, '-'),
    );
}

export function normalizePlate(text) {
    const plate = normalizeIdentifier(text).replace(/[.·•・:|]/g, ' ');

    return collapseWhitespace(plate).replace(/ ?- ?/g, '-').toUpperCase();
}

export function normalizePhone(text) {
    return collapseWhitespace(normalizeIdentifier(text).replace(/[./]/g, ' '));
}

// Unicode encodes each script's digits as ten consecutive code points from 0,
// and two such ranges can be adjacent.
function toAsciiDigit(digit) {
    const codePoint = digit.codePointAt(0);
    let rangeStart = codePoint;

    while (/\p{Nd}/u.test(String.fromCodePoint(rangeStart - 1))) {
        rangeStart -= 1;
    }

    return String((codePoint - rangeStart) % 10);
}

/** For an emergency number, a year or a VIN. */
export function normalizeCode(text) {
    return normalizeIdentifier(text)
        .replace(/[ -]/g, '')
        .replace(/\p{Nd}/gu, toAsciiDigit)
        .toUpperCase();
}

/** Counts code points, since String.length counts an emoji as two. */
export function countCharacters(text) {
    return Array.from(text).length;
}
