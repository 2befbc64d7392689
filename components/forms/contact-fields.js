import { TextField } from './text-field';

export function ContactFields({ nameField = 'name', nextName }) {
    return (
        <>
            <TextField
                name={nameField}
                label="Name"
                type="name"
                nextName="phone"
            />
            <TextField
                name="phone"
                label="Phone"
                type="phone"
                nextName={nextName}
            />
        </>
    );
}
