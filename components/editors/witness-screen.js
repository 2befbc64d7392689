import { MAX_LENGTHS, witnessFormSchema } from '../../lib/domain/form-schemas';
import { ContactFields } from '../forms/contact-fields';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useListItemEditor } from './use-list-item-editor';

const EMPTY_WITNESS = { name: '', phone: '', statement: '' };

export function WitnessScreen() {
    const { item, saveItem, deletion } = useListItemEditor(
        'witnesses',
        'witness',
    );

    return (
        <FormScreen
            title="Witness"
            schema={witnessFormSchema}
            defaultValues={item ?? EMPTY_WITNESS}
            deletion={deletion}
            onSave={saveItem}
        >
            <ContactFields nextName="statement" />
            <TextField
                name="statement"
                label="Statement"
                type="paragraphs"
                maxLength={MAX_LENGTHS.statement}
            />
        </FormScreen>
    );
}
