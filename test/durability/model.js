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

    /** Until `runAction` resolves, either the old or the new value is valid. */
    async function trackChange(changedFields, value, runAction) {
        for (const field of changedFields) {
            field.expectedValues.push(value);
            field.recentValues.push(value);
        }

        await runAction();

        for (const field of changedFields) {
            field.expectedValues = [value];
        }
    }

    function trackSave({ name, selectValue, value }, runAction) {
        if (!fields.has(name)) {
            fields.set(name, {
                selectValue,
                expectedValues: [undefined],
                recentValues: [undefined],
            });
        }

        return trackChange([fields.get(name)], value, runAction);
    }

    /** `runAction` removes each field whose name contains `namePart`. */
    function trackRemoval(namePart, runAction) {
        const removedFields = [...fields.keys()]
            .filter((name) => name.includes(namePart))
            .map((name) => fields.get(name));

        return trackChange(removedFields, undefined, runAction);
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
        trackRemoval,
        trackSave,
    };
}
