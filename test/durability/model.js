export const TYPED_TEXT_PATTERN = /typed-\d+;/g;

/** What the user has seen, and may therefore expect after any later launch. */
export function createModel() {
    // For each typed field: `selectValue(state)`, the `expectedValues` that it
    // may hold, and its `recentValues` since the last launch without a fault.
    const fields = new Map();
    let textCount = 0;

    function createText() {
        textCount += 1;

        return `typed-${textCount};`;
    }

    /** Until `saveValue` resolves, either the old or the new value is valid. */
    async function trackSave({ name, selectValue, value }, saveValue) {
        const field = fields.get(name) ?? {
            selectValue,
            expectedValues: [undefined],
            recentValues: [undefined],
        };

        fields.set(name, field);
        field.expectedValues.push(value);
        field.recentValues.push(value);
        await saveValue();
        field.expectedValues = [value];
    }

    /** Stops tracking each field whose name contains `namePart`. */
    function untrackFields(namePart) {
        [...fields.keys()]
            .filter((name) => name.includes(namePart))
            .forEach((name) => fields.delete(name));
    }

    /** Call it when every key and its copy are known to be equal. */
    function markReplicated() {
        fields.forEach((field) => {
            field.recentValues = [...field.expectedValues];
        });
    }

    /** A change that reached only its key is lost when that key is damaged. */
    function allowRecentValues() {
        fields.forEach((field) => {
            field.expectedValues = [...field.recentValues];
        });
    }

    return {
        /** An id is added when its deletion completes. */
        deletedIds: [],
        fields,
        /** A photo is removed when its deletion starts. */
        shownPhotos: new Map(),
        allowRecentValues,
        createText,
        markReplicated,
        trackSave,
        untrackFields,
    };
}
