import { CONTACT_LABELS } from '../../lib/domain/contact';
import { TextField } from './text-field';

export function ContactFields({ nameField = 'name', nextFieldName }) {
    return (
        <>
            <TextField
                name={nameField}
                label={CONTACT_LABELS.name}
                type="name"
                nextFieldName="phone"
            />
            <TextField
                name="phone"
                label={CONTACT_LABELS.phone}
                type="phone"
                nextFieldName={nextFieldName}
            />
        </>
    );
}
