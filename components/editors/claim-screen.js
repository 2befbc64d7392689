import {
    CLAIM_LABELS,
    CLAIM_TITLE,
    claimFormSchema,
} from '../../lib/domain/claim';
import { TextField } from '../forms/text-field';
import { RecordFieldEditor } from './record-field-editor';

export function ClaimScreen() {
    return (
        <RecordFieldEditor
            title={CLAIM_TITLE}
            fieldName="claim"
            schema={claimFormSchema}
        >
            <TextField
                name="number"
                label={CLAIM_LABELS.number}
                type="identifier"
                nextFieldName="contact"
            />
            <TextField
                name="contact"
                label={CLAIM_LABELS.contact}
                type="name"
                nextFieldName="vehicleLocation"
            />
            <TextField
                name="vehicleLocation"
                label={CLAIM_LABELS.vehicleLocation}
                type="name"
            />
        </RecordFieldEditor>
    );
}
