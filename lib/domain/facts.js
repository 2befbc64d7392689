/**
 * A field as the screens and the report show it.
 *
 * @typedef {object} Fact
 * @property {string} name The field's name.
 * @property {string} label
 * @property {string} value Display text; '' when the field is empty.
 * @property {boolean} [isSupplementary] Shown only when it has a value.
 */

export const NOT_RECORDED = 'Not recorded';
export const MORE_DETAILS_TITLE = 'More details';

/**
 * Returns a fact for each entry of `labels`, in their order. `formatters`
 * converts the fields that are not text.
 *
 * @returns {Fact[]}
 */
export function createFacts(labels, values, formatters = {}) {
    return Object.entries(labels).map(([name, label]) => {
        const formatValue = formatters[name] ?? String;

        return {
            name,
            label,
            value: values[name] === null ? '' : formatValue(values[name]),
        };
    });
}

export function createSupplementaryFacts(labels, values, formatters) {
    return createFacts(labels, values, formatters).map((fact) => ({
        ...fact,
        isSupplementary: true,
    }));
}

export function isFactShown({ isSupplementary, value }) {
    return !isSupplementary || value !== '';
}

export function omitEmptyFacts(facts) {
    return facts.filter(({ value }) => value !== '');
}

export function createChoiceFormatter(choices) {
    return (value) => choices.get(value);
}

export function findFact(facts, name) {
    return facts.find((fact) => fact.name === name);
}

/** True when a field, at any depth, is neither '' nor null. */
export function hasAnyValue(fields) {
    return Object.values(fields).some((value) => {
        if (value === null || value === '') {
            return false;
        }

        return typeof value !== 'object' || hasAnyValue(value);
    });
}
