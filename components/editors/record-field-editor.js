import { useActions } from '../../lib/store/store-context';
import { FormScreen } from '../forms/form-screen';
import { useRecord } from '../navigation/record-scope';

/** Edits the object record[fieldName], such as otherDriver. */
export function RecordFieldEditor({ fieldName, onSaved, ...formProps }) {
    const record = useRecord();
    const { updateRecord } = useActions();

    async function handleSave(values) {
        await updateRecord(record.id, {
            [fieldName]: { ...record[fieldName], ...values },
        });
        await onSaved?.(values);
    }

    return (
        <FormScreen
            defaultValues={record[fieldName]}
            onSave={handleSave}
            {...formProps}
        />
    );
}
