import { safetyFormSchema } from '../../lib/domain/form-schemas';
import { BOOLEAN_LABELS, INJURY_LABELS } from '../../lib/domain/labels';
import { ChoiceField } from '../forms/choice-field';
import { RecordFieldEditor } from './record-field-editor';

export function SafetyAnswersScreen() {
    return (
        <RecordFieldEditor
            title="Safety answers"
            fieldName="safety"
            schema={safetyFormSchema}
        >
            <ChoiceField
                name="injured"
                label="Anyone hurt"
                labels={INJURY_LABELS}
            />
            <ChoiceField
                name="safePlace"
                label="In a safe place"
                labels={BOOLEAN_LABELS}
            />
        </RecordFieldEditor>
    );
}
