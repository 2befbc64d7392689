import {
    EMPTY_WITNESS,
    MAX_STATEMENT_LENGTH,
    MORE_WITNESS_LABELS,
    WITNESS_LABELS,
    WITNESS_TITLE,
    witnessFormSchema,
} from '../../lib/domain/witness';
import { ContactFields } from '../forms/contact-fields';
import { MoreDetails } from '../forms/optional-fields';
import { TextField } from '../forms/text-field';
import { ListItemEditor } from './list-item-editor';

export function WitnessScreen() {
    return (
        <ListItemEditor
            title={WITNESS_TITLE}
            listName="witnesses"
            noun="witness"
            pluralNoun="witnesses"
            schema={witnessFormSchema}
            emptyItem={EMPTY_WITNESS}
        >
            <ContactFields nextFieldName="statement" />
            <TextField
                name="statement"
                label={WITNESS_LABELS.statement}
                type="paragraphs"
                maxLength={MAX_STATEMENT_LENGTH}
            />
            <MoreDetails fieldNames={Object.keys(MORE_WITNESS_LABELS)}>
                <TextField
                    name="address"
                    label={MORE_WITNESS_LABELS.address}
                    type="name"
                />
            </MoreDetails>
        </ListItemEditor>
    );
}
