import {
    getInvolvedVehicles,
    getVehicleChoices,
} from '../../lib/domain/involved-vehicles';
import {
    EMPTY_PERSON,
    MORE_PERSON_LABELS,
    PERSON_LABELS,
    PERSON_TITLE,
    personFormSchema,
    POSITION_CHOICES,
} from '../../lib/domain/person';
import { INJURY_CHOICES } from '../../lib/domain/safety';
import { ChoiceField } from '../forms/choice-field';
import { ContactFields } from '../forms/contact-fields';
import { ConditionalFields, MoreDetails } from '../forms/optional-fields';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';
import { ListItemEditor } from './list-item-editor';

export function PersonScreen() {
    const [, ...otherVehicles] = getInvolvedVehicles(useRecord());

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
                choices={POSITION_CHOICES}
            />
            <ConditionalFields
                fieldNames={['vehicleId']}
                dependsOn="position"
                isApplicable={(position) =>
                    position === 'another_car' && otherVehicles.length > 1
                }
            >
                <ChoiceField
                    name="vehicleId"
                    label={MORE_PERSON_LABELS.vehicleId}
                    choices={getVehicleChoices(otherVehicles)}
                />
            </ConditionalFields>
            <ChoiceField
                name="injured"
                label={PERSON_LABELS.injured}
                choices={INJURY_CHOICES}
            />
            <ConditionalFields
                fieldNames={['injuries']}
                dependsOn="injured"
                isApplicable={(injured) =>
                    injured === 'yes' || injured === 'unsure'
                }
            >
                <TextField
                    name="injuries"
                    label={MORE_PERSON_LABELS.injuries}
                    type="sentence"
                />
            </ConditionalFields>
            <MoreDetails fieldNames={['address']}>
                <TextField
                    name="address"
                    label={MORE_PERSON_LABELS.address}
                    type="name"
                />
            </MoreDetails>
        </ListItemEditor>
    );
}
