import {
    LOCATION_LABEL,
    locationFormSchema,
    MAX_LOCATION_LENGTH,
} from '../../lib/domain/location';
import {
    MAX_NOTES_LENGTH,
    NOTES_LABEL,
    notesFormSchema,
} from '../../lib/domain/notes';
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
            label={LOCATION_LABEL}
            hint="A street, junction or landmark, and the town."
            type="sentence"
            schema={locationFormSchema}
            maxLength={MAX_LOCATION_LENGTH}
        />
    );
}

export function NotesScreen() {
    return (
        <RecordTextEditor
            name="notes"
            label={NOTES_LABEL}
            hint="What you remember, in your own words. Notes are printed in the report."
            type="paragraphs"
            schema={notesFormSchema}
            maxLength={MAX_NOTES_LENGTH}
        />
    );
}
