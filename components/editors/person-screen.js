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
import { ListItemEditor } from './list-item-editor';

export function PersonScreen() {
    return (
        <ListItemEditor
            title={PERSON_TITLE}
            listName="people"
            noun="person"
            pluralNoun="people"
            schema={personFormSchema}
            emptyItem={EMPTY_PERSON}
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
        </ListItemEditor>
    );
}
