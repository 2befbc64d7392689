import isEqual from 'fast-deep-equal';

/**
 * One unsaved field of a form. An array is one field.
 *
 * @typedef {object} FieldChange
 * @property {string[]} path The keys that lead to the field.
 * @property {*} savedValue The field's value when editing began.
 * @property {*} value
 */

function isObject(value) {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function haveSameKeys(first, second) {
    return (
        isObject(first) &&
        isObject(second) &&
        isEqual(Object.keys(first).sort(), Object.keys(second).sort())
    );
}

function getField(values, path) {
    return path.reduce((value, key) => value?.[key], values);
}

function replaceField(values, [key, ...remainingKeys], value) {
    if (key === undefined) {
        return value;
    }

    return {
        ...values,
        [key]: replaceField(values[key], remainingKeys, value),
    };
}

/** @returns {FieldChange[]} */
export function listChanges(savedValues, values, parentPath = []) {
    return Object.entries(savedValues).flatMap(([key, savedValue]) => {
        const path = [...parentPath, key];
        const value = values[key];

        if (isEqual(savedValue, value)) {
            return [];
        }

        if (haveSameKeys(savedValue, value)) {
            return listChanges(savedValue, value, path);
        }

        // A copy, because a form mutates its nested values in place.
        return [{ path, savedValue, value: structuredClone(value) }];
    });
}

/** Skips each change whose field has been saved with another value since. */
export function applyChanges(savedValues, changes) {
    return changes
        .filter(({ path, savedValue }) =>
            isEqual(getField(savedValues, path), savedValue),
        )
        .reduce(
            (values, { path, value }) => replaceField(values, path, value),
            savedValues,
        );
}
