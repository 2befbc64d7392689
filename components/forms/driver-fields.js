import { DRIVER_LABELS, MORE_DRIVER_LABELS } from '../../lib/domain/driver';
import { ContactFields } from './contact-fields';
import { DateTimeField } from './date-time-field';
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

export function PolicyExpiryField() {
    return (
        <DateTimeField
            name="policyExpiry"
            label={MORE_DRIVER_LABELS.policyExpiry}
            mode="date"
            isClearable
        />
    );
}

export function MoreDriverFields({ hasPolicyExpiry = true }) {
    return (
        <>
            <TextField
                name="email"
                label={MORE_DRIVER_LABELS.email}
                type="email"
            />
            <DateTimeField
                name="birthDate"
                label={MORE_DRIVER_LABELS.birthDate}
                mode="date"
                isClearable
            />
            <TextField
                name="licenseRegion"
                label={MORE_DRIVER_LABELS.licenseRegion}
                type="name"
                nextFieldName="policyholder"
            />
            <TextField
                name="policyholder"
                label={MORE_DRIVER_LABELS.policyholder}
                type="name"
            />
            <DateTimeField
                name="policyStart"
                label={MORE_DRIVER_LABELS.policyStart}
                mode="date"
                isClearable
            />
            {hasPolicyExpiry && <PolicyExpiryField />}
            <TextField
                name="insurerCode"
                label={MORE_DRIVER_LABELS.insurerCode}
                type="identifier"
            />
        </>
    );
}
