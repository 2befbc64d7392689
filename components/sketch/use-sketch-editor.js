import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
    addItem,
    changeLayout,
    removeItem,
    rotateItem,
    updateItem,
} from '../../lib/domain/sketch-edits';

/** `editor` keeps its identity, so that an edit renders only its own item. */
export function useSketchEditor({ initialSketch, setHistory, setSelectedId }) {
    const { getValues, setValue } = useFormContext();
    const editedSketch = useWatch({ name: 'sketch' });

    const editor = useMemo(() => {
        function getSketch() {
            return getValues('sketch') ?? initialSketch;
        }

        /** Consecutive edits with one `undoGroup` are undone together. */
        function commitSketch(sketch, undoGroup) {
            if (isEqual(sketch, getSketch())) {
                return;
            }

            const undoStep = { sketch: getValues('sketch'), undoGroup };

            setHistory((history) =>
                undoGroup && history.at(-1)?.undoGroup === undoGroup
                    ? history
                    : [...history, undoStep],
            );
            setValue('sketch', sketch, { shouldValidate: true });
        }

        return {
            addItem(fields) {
                const sketch = addItem(getSketch(), fields);

                commitSketch(sketch);
                setSelectedId(sketch.items.at(-1).id);
            },
            changeLayout: (layout) =>
                commitSketch(changeLayout(getSketch(), layout)),
            moveItem: (id, position) =>
                commitSketch(updateItem(getSketch(), id, position)),
            removeItem: (id) => commitSketch(removeItem(getSketch(), id)),
            rotateItem: (id, degrees) =>
                commitSketch(rotateItem(getSketch(), id, degrees)),
            selectItem: setSelectedId,
            setLabelText: (id, text) =>
                commitSketch(
                    updateItem(getSketch(), id, { text }),
                    `text ${id}`,
                ),
        };
    }, [getValues, initialSketch, setHistory, setSelectedId, setValue]);

    return { editor, sketch: editedSketch ?? initialSketch };
}
