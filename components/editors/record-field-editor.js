import { useActions } from '../../lib/store/store-context';
import { FormScreen } from '../forms/form-screen';
import { useRecord } from '../navigation/record-scope';

/** Edits the object record[fieldName], such as otherDriver. */
export function RecordFieldEditor({ fieldName, ...formProps }) {
    const record = useRecord();
    const { updateRecord } = useActions();

    function handleSave(values) {
        return updateRecord(record.id, {
            [fieldName]: { ...record[fieldName], ...values },
        });
    }

    return (
        <FormScreen
            defaultValues={record[fieldName]}
            onSave={handleSave}
            {...formProps}
        />
    );
}
