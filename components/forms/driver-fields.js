import { DRIVER_LABELS } from '../../lib/domain/driver';
import { ContactFields } from './contact-fields';
import { TextField } from './text-field';

export function DriverFields({ nameField, nextFieldName }) {
    return (
        <>
            <ContactFields nameField={nameField} nextFieldName="address" />
            <TextField
                name="address"
                label={DRIVER_LABELS.address}
                type="name"
                nextFieldName="licenseNumber"
            />
            <TextField
                name="licenseNumber"
                label={DRIVER_LABELS.licenseNumber}
                type="identifier"
                nextFieldName="insurer"
            />
            <TextField
                name="insurer"
                label={DRIVER_LABELS.insurer}
                type="name"
                nextFieldName="policyNumber"
            />
            <TextField
                name="policyNumber"
                label={DRIVER_LABELS.policyNumber}
                type="identifier"
                nextFieldName={nextFieldName}
            />
        </>
    );
}
