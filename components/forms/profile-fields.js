import { DateTimeField } from './date-time-field';
import { DriverFields } from './driver-fields';
import { FieldGroupTitle } from './field-group-title';
import { VehicleFields } from './vehicle-fields';

export function ProfileFields() {
    return (
        <>
            <FieldGroupTitle>Driver and policy</FieldGroupTitle>
            <DriverFields nameField="fullName" nextName="plate" />
            <DateTimeField
                name="policyExpiry"
                label="Policy expiry"
                mode="date"
                isClearable
            />
            <FieldGroupTitle>Vehicle</FieldGroupTitle>
            <VehicleFields
                makeField="vehicleMake"
                modelField="vehicleModel"
                colorField="vehicleColor"
            />
        </>
    );
}
