import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import {
    formatVehicleName,
    getInvolvedVehicles,
    getVehicleChoices,
} from '../../lib/domain/involved-vehicles';
import { VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { ChoiceChips } from '../design-system/choice-chips';
import { FieldGroupTitle } from '../forms/field-group-title';
import { ScrollingRow } from '../forms/scrolling-row';
import { useRecord } from '../navigation/record-scope';

// More chips scroll in one row, so that the diagram stays visible.
const MAX_WRAPPED_CHIP_COUNT = 4;

export function VehiclePicker({ vehicleId, onChange }) {
    const record = useRecord();
    const { getValues } = useFormContext();
    // From the form, because a draft can hold damage of an omitted other car.
    // Evaluated once, so that clearing that damage does not remove its chip.
    const [vehicles] = useState(() =>
        getInvolvedVehicles({ ...record, damage: getValues() }),
    );
    const chips = (
        <ChoiceChips
            label={VEHICLE_TITLE}
            choices={getVehicleChoices(vehicles)}
            value={vehicleId}
            onChange={onChange}
        />
    );

    if (vehicles.length <= MAX_WRAPPED_CHIP_COUNT) {
        return vehicles.length > 1 && chips;
    }

    return (
        <>
            <ScrollingRow>{chips}</ScrollingRow>
            <FieldGroupTitle>
                {formatVehicleName(vehicles.find(({ id }) => id === vehicleId))}
            </FieldGroupTitle>
        </>
    );
}
