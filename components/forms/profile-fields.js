import { DRIVER_TITLE } from '../../lib/domain/driver';
import { PROFILE_LABELS, toProfileFieldName } from '../../lib/domain/profile';
import { VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { DateTimeField } from './date-time-field';
import { DriverFields } from './driver-fields';
import { FieldGroupTitle } from './field-group-title';
import { VehicleFields } from './vehicle-fields';

export function ProfileFields() {
    return (
        <>
            <FieldGroupTitle>{DRIVER_TITLE}</FieldGroupTitle>
            <DriverFields
                nameField={toProfileFieldName('name')}
                nextFieldName="plate"
            />
            <DateTimeField
                name="policyExpiry"
                label={PROFILE_LABELS.policyExpiry}
                mode="date"
                isClearable
            />
            <FieldGroupTitle>{VEHICLE_TITLE}</FieldGroupTitle>
            <VehicleFields toFieldName={toProfileFieldName} />
        </>
    );
}
