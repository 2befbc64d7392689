import escapeHtml from 'escape-html';

class Markup {
    constructor(source) {
        this.source = source;
    }
}

function toSource(value) {
    if (value instanceof Markup) {
        return value.source;
    }

    if (Array.isArray(value)) {
        return value.map(toSource).join('');
    }

    return value === false ? '' : escapeHtml(value ?? '');
}

/**
 * Template tag that escapes every value except the results of other `html`
 * calls. As in JSX, arrays are joined, and false, null and undefined are empty.
 */
export function html(strings, ...values) {
    return new Markup(String.raw({ raw: strings }, ...values.map(toSource)));
}

/** For the app's own constants only, never for text that a user typed. */
export function toTrustedMarkup(source) {
    return new Markup(source);
}
