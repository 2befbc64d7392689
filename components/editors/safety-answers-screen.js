import {
    BOOLEAN_CHOICES,
    INJURY_CHOICES,
    SAFETY_LABELS,
    SAFETY_TITLE,
    safetyFormSchema,
} from '../../lib/domain/safety';
import { ChoiceField } from '../forms/choice-field';
import { RecordFieldEditor } from './record-field-editor';

export function SafetyAnswersScreen() {
    return (
        <RecordFieldEditor
            title={SAFETY_TITLE}
            fieldName="safety"
            schema={safetyFormSchema}
        >
            <ChoiceField
                name="injured"
                label={SAFETY_LABELS.injured}
                choices={INJURY_CHOICES}
            />
            <ChoiceField
                name="safePlace"
                label={SAFETY_LABELS.safePlace}
                choices={BOOLEAN_CHOICES}
            />
        </RecordFieldEditor>
    );
}
