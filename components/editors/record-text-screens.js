import {
    locationFormSchema,
    MAX_LENGTHS,
    notesFormSchema,
} from '../../lib/domain/form-schemas';
import { useActions } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';

function RecordTextEditor({ name, label, hint, schema, ...fieldProps }) {
    const record = useRecord();
    const { updateRecord } = useActions();

    return (
        <FormScreen
            title={label}
            schema={schema}
            defaultValues={{ [name]: record[name] }}
            onSave={(values) => updateRecord(record.id, values)}
        >
            <Text tone="muted">{hint}</Text>
            <TextField
                name={name}
                label={label}
                autoFocus={record[name] === ''}
                {...fieldProps}
            />
        </FormScreen>
    );
}

export function LocationScreen() {
    return (
        <RecordTextEditor
            name="locationText"
            label="Location"
            hint="A street, junction or landmark, and the town."
            type="sentence"
            schema={locationFormSchema}
            maxLength={MAX_LENGTHS.location}
        />
    );
}

export function NotesScreen() {
    return (
        <RecordTextEditor
            name="notes"
            label="Notes"
            hint="What you remember, in your own words. Notes are printed in the report."
            type="paragraphs"
            schema={notesFormSchema}
            maxLength={MAX_LENGTHS.notes}
        />
    );
}
