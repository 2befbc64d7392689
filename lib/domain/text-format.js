export function formatCount(count, singularNoun) {
    return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function joinNonEmpty(values, separator = ' · ') {
    return values.filter(Boolean).join(separator);
}
