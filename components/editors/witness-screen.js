import {
    EMPTY_WITNESS,
    MAX_STATEMENT_LENGTH,
    WITNESS_LABELS,
    WITNESS_TITLE,
    witnessFormSchema,
} from '../../lib/domain/witness';
import { ContactFields } from '../forms/contact-fields';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useListItemEditor } from './use-list-item-editor';

export function WitnessScreen() {
    const { item, saveItem, deletion } = useListItemEditor(
        'witnesses',
        'witness',
    );

    return (
        <FormScreen
            title={WITNESS_TITLE}
            schema={witnessFormSchema}
            defaultValues={item ?? EMPTY_WITNESS}
            deletion={deletion}
            onSave={saveItem}
        >
            <ContactFields nextFieldName="statement" />
            <TextField
                name="statement"
                label={WITNESS_LABELS.statement}
                type="paragraphs"
                maxLength={MAX_STATEMENT_LENGTH}
            />
        </FormScreen>
    );
}
