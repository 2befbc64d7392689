import { policeFormSchema } from '../../lib/domain/form-schemas';
import { TextField } from '../forms/text-field';
import { RecordFieldEditor } from './record-field-editor';

export function PoliceScreen() {
    return (
        <RecordFieldEditor
            title="Police"
            fieldName="police"
            schema={policeFormSchema}
        >
            <TextField
                name="agency"
                label="Agency"
                type="name"
                nextName="reportNumber"
            />
            <TextField
                name="reportNumber"
                label="Report number"
                type="identifier"
                nextName="officerName"
            />
            <TextField
                name="officerName"
                label="Officer's name"
                type="name"
                nextName="badgeNumber"
            />
            <TextField
                name="badgeNumber"
                label="Badge number"
                type="identifier"
            />
        </RecordFieldEditor>
    );
}
