import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import {
    getAllVehicles,
    getInvolvedVehicles,
} from '../../lib/domain/involved-vehicles';
import { SKETCH_TITLE, sketchFormSchema } from '../../lib/domain/sketch';
import { createSketch } from '../../lib/domain/sketch-edits';
import { useActions } from '../../lib/store/store-context';
import { LinkButton } from '../design-system/button';
import { FormScreen } from '../forms/form-screen';
import { useRecord } from '../navigation/record-scope';
import { ItemPalette } from './item-palette';
import { ItemToolbar } from './item-toolbar';
import { LayoutPicker } from './layout-picker';
import { SketchCanvas } from './sketch-canvas';
import { useSketchEditor } from './use-sketch-editor';

const formSchema = z.object({ sketch: sketchFormSchema.nullable() });

function UndoButton({ history, setHistory }) {
    const { setValue } = useFormContext();

    function handlePress() {
        setValue('sketch', history.at(-1).sketch, { shouldValidate: true });
        setHistory(history.slice(0, -1));
    }

    return (
        <LinkButton
            label="Undo"
            isDisabled={history.length === 0}
            onPress={handlePress}
        />
    );
}

function SketchFields({ selectedId, ...editorOptions }) {
    const record = useRecord();
    const { editor, sketch } = useSketchEditor(editorOptions);
    const props = {
        editor,
        sketch,
        selectedId,
        vehicles: getAllVehicles(record),
    };

    return (
        <>
            <LayoutPicker
                layout={sketch.layout}
                onChange={editor.changeLayout}
            />
            <SketchCanvas {...props} />
            <ItemToolbar {...props} />
            <ItemPalette
                items={sketch.items}
                vehicles={getInvolvedVehicles(record)}
                onAdd={editor.addItem}
            />
        </>
    );
}

/**
 * The form's `sketch` is null until the first edit, so that its draft is not
 * superseded when a change to the record's vehicles alters `initialSketch`.
 */
export function SketchScreen() {
    const record = useRecord();
    const { updateRecord } = useActions();
    const [initialSketch] = useState(
        () =>
            record.sketch ??
            createSketch(
                getInvolvedVehicles(record).map(({ id }) => id),
                record.circumstances.locationType,
            ),
    );
    const [history, setHistory] = useState([]);
    const [selectedId, setSelectedId] = useState(null);

    function handleSave({ sketch }) {
        return updateRecord(record.id, { sketch: sketch ?? initialSketch });
    }

    function selectInvalidLabel(errors, { sketch }) {
        setSelectedId(sketch.items[errors.sketch.items.findIndex(Boolean)].id);
    }

    return (
        <FormScreen
            title={SKETCH_TITLE}
            schema={formSchema}
            defaultValues={{ sketch: null }}
            savesUnchangedValues={record.sketch === null}
            headerAction={
                <UndoButton history={history} setHistory={setHistory} />
            }
            deletion={
                record.sketch && {
                    noun: 'sketch',
                    message:
                        'It will be removed from the record and its report.',
                    onDelete: () => updateRecord(record.id, { sketch: null }),
                }
            }
            onInvalid={selectInvalidLabel}
            onSave={handleSave}
        >
            <SketchFields
                initialSketch={initialSketch}
                selectedId={selectedId}
                setHistory={setHistory}
                setSelectedId={setSelectedId}
            />
        </FormScreen>
    );
}
