import {
    EMPTY_PERSON,
    PERSON_LABELS,
    PERSON_TITLE,
    personFormSchema,
    POSITION_CHOICES,
} from '../../lib/domain/person';
import { INJURY_CHOICES } from '../../lib/domain/safety';
import { ChoiceField } from '../forms/choice-field';
import { ContactFields } from '../forms/contact-fields';
import { FormScreen } from '../forms/form-screen';
import { useListItemEditor } from './use-list-item-editor';

export function PersonScreen() {
    const { item, saveItem, deletion } = useListItemEditor('people', 'person');

    return (
        <FormScreen
            title={PERSON_TITLE}
            schema={personFormSchema}
            defaultValues={item ?? EMPTY_PERSON}
            deletion={deletion}
            onSave={saveItem}
        >
            <ContactFields />
            <ChoiceField
                name="position"
                label={PERSON_LABELS.position}
                labels={POSITION_CHOICES}
            />
            <ChoiceField
                name="injured"
                label={PERSON_LABELS.injured}
                labels={INJURY_CHOICES}
            />
        </FormScreen>
    );
}
