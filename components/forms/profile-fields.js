import { DRIVER_TITLE, MORE_DRIVER_LABELS } from '../../lib/domain/driver';
import { toProfileFieldName } from '../../lib/domain/profile';
import { MORE_VEHICLE_LABELS, VEHICLE_TITLE } from '../../lib/domain/vehicle';
import {
    DriverFields,
    MoreDriverFields,
    PolicyExpiryField,
} from './driver-fields';
import { FieldGroupTitle } from './field-group-title';
import { MoreDetails } from './optional-fields';
import { MoreVehicleFields, VehicleFields } from './vehicle-fields';

const MORE_FIELD_NAMES = Object.keys({
    ...MORE_DRIVER_LABELS,
    ...MORE_VEHICLE_LABELS,
}).filter((name) => name !== 'policyExpiry');

export function ProfileFields() {
    return (
        <>
            <FieldGroupTitle>{DRIVER_TITLE}</FieldGroupTitle>
            <DriverFields
                nameField={toProfileFieldName('name')}
                nextFieldName="plate"
            />
            <PolicyExpiryField />
            <FieldGroupTitle>{VEHICLE_TITLE}</FieldGroupTitle>
            <VehicleFields toFieldName={toProfileFieldName} />
            <MoreDetails fieldNames={MORE_FIELD_NAMES}>
                <MoreDriverFields hasPolicyExpiry={false} />
                <MoreVehicleFields />
            </MoreDetails>
        </>
    );
}
