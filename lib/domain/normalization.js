export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

// Pasted numbers often carry full-width forms, direction marks and
// typographic dashes.
function normalizeIdentifier(text) {
    return collapseWhitespace(
        text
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

export function normalizeEmergencyNumber(text) {
    return normalizeIdentifier(text).replace(/[ -]/g, '');
}

/** Counts code points, since String.length counts an emoji as two. */
export function countCharacters(text) {
    return Array.from(text).length;
}
