import { ContactFields } from './contact-fields';
import { TextField } from './text-field';

export function DriverFields({ nameField, nextName }) {
    return (
        <>
            <ContactFields nameField={nameField} nextName="address" />
            <TextField
                name="address"
                label="Address"
                type="name"
                nextName="licenseNumber"
            />
            <TextField
                name="licenseNumber"
                label="License number"
                type="identifier"
                nextName="insurer"
            />
            <TextField
                name="insurer"
                label="Insurer"
                type="name"
                nextName="policyNumber"
            />
            <TextField
                name="policyNumber"
                label="Policy number"
                type="identifier"
                nextName={nextName}
            />
        </>
    );
}
