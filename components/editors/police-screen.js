import {
    POLICE_LABELS,
    POLICE_TITLE,
    policeFormSchema,
} from '../../lib/domain/police';
import { TextField } from '../forms/text-field';
import { RecordFieldEditor } from './record-field-editor';

export function PoliceScreen() {
    return (
        <RecordFieldEditor
            title={POLICE_TITLE}
            fieldName="police"
            schema={policeFormSchema}
        >
            <TextField
                name="agency"
                label={POLICE_LABELS.agency}
                type="name"
                nextFieldName="reportNumber"
            />
            <TextField
                name="reportNumber"
                label={POLICE_LABELS.reportNumber}
                type="identifier"
                nextFieldName="officerName"
            />
            <TextField
                name="officerName"
                label={POLICE_LABELS.officerName}
                type="name"
                nextFieldName="badgeNumber"
            />
            <TextField
                name="badgeNumber"
                label={POLICE_LABELS.badgeNumber}
                type="identifier"
            />
        </RecordFieldEditor>
    );
}
