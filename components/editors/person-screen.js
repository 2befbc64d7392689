import { personFormSchema } from '../../lib/domain/form-schemas';
import { INJURY_LABELS, POSITION_LABELS } from '../../lib/domain/labels';
import { ChoiceField } from '../forms/choice-field';
import { ContactFields } from '../forms/contact-fields';
import { FormScreen } from '../forms/form-screen';
import { useListItemEditor } from './use-list-item-editor';

const EMPTY_PERSON = { name: '', phone: '', position: null, injured: null };

export function PersonScreen() {
    const { item, saveItem, deletion } = useListItemEditor('people', 'person');

    return (
        <FormScreen
            title="Passenger or other person"
            schema={personFormSchema}
            defaultValues={item ?? EMPTY_PERSON}
            deletion={deletion}
            onSave={saveItem}
        >
            <ContactFields />
            <ChoiceField
                name="position"
                label="Where they were"
                labels={POSITION_LABELS}
            />
            <ChoiceField name="injured" label="Hurt" labels={INJURY_LABELS} />
        </FormScreen>
    );
}
