import {
    DIRECTION_CHOICES,
    MANEUVER_CHOICES,
    MOVEMENT_LABELS,
} from '../../lib/domain/movement';
import { OTHER_VEHICLE_ID } from '../../lib/domain/vehicle-ids';
import { ChoiceField } from '../forms/choice-field';
import { FieldGroupTitle } from '../forms/field-group-title';
import { ConditionalFields } from '../forms/optional-fields';
import { TextField } from '../forms/text-field';

export function MovementFields({ vehicleId, title }) {
    const path = `movements.${vehicleId}`;
    const isOtherVehicle = vehicleId === OTHER_VEHICLE_ID;

    return (
        <ConditionalFields
            fieldNames={[path]}
            dependsOn="otherPartyStatus"
            isApplicable={(status) => !isOtherVehicle || status !== 'none'}
        >
            <FieldGroupTitle>{title}</FieldGroupTitle>
            <ChoiceField
                name={`${path}.maneuver`}
                label={MOVEMENT_LABELS.maneuver}
                choices={MANEUVER_CHOICES}
            />
            <ConditionalFields
                fieldNames={[`${path}.direction`]}
                dependsOn={`${path}.maneuver`}
                isApplicable={(maneuver) => maneuver !== 'parked'}
            >
                <ChoiceField
                    name={`${path}.direction`}
                    label={MOVEMENT_LABELS.direction}
                    choices={DIRECTION_CHOICES}
                />
            </ConditionalFields>
            <ConditionalFields
                fieldNames={[`${path}.driverInjuries`]}
                dependsOn="otherPartyStatus"
                isApplicable={(status) =>
                    !isOtherVehicle || status !== 'unknown'
                }
            >
                <TextField
                    name={`${path}.driverInjuries`}
                    label={MOVEMENT_LABELS.driverInjuries}
                    type="sentence"
                    placeholder="Leave empty if there are none"
                />
            </ConditionalFields>
        </ConditionalFields>
    );
}
