import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
    addItem,
    changeLayout,
    removeItem,
    retainVehicles,
    rotateItem,
    updateItem,
} from '../../lib/domain/sketch-edits';

/**
 * The form's `sketch` is null until the first edit. Its draft therefore stays
 * valid when the record gains or loses a vehicle.
 */
export function useSketchEditor({
    initialSketch,
    vehicleIds,
    setHistory,
    setSelectedId,
}) {
    const { getValues, setValue } = useFormContext();
    const editedSketch = useWatch({ name: 'sketch' });

    const editor = useMemo(() => {
        function getSketch() {
            return retainVehicles(
                getValues('sketch') ?? initialSketch,
                vehicleIds,
            );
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
    }, [
        getValues,
        initialSketch,
        setHistory,
        setSelectedId,
        setValue,
        vehicleIds,
    ]);

    return {
        editor,
        sketch: retainVehicles(editedSketch ?? initialSketch, vehicleIds),
    };
}
