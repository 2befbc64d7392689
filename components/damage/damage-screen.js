import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
    DAMAGE_LABELS,
    DAMAGE_TITLE,
    damageFormSchema,
    MAX_DAMAGE_DESCRIPTION_LENGTH,
    toggleZone,
    ZONE_CHOICES,
} from '../../lib/domain/damage';
import { getAllVehicles } from '../../lib/domain/involved-vehicles';
import { MY_VEHICLE_ID, vehicleIdSchema } from '../../lib/domain/vehicle-ids';
import { useActions } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { ChoiceField } from '../forms/choice-field';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';
import { DamageDiagram } from './damage-diagram';
import { VehiclePicker } from './vehicle-picker';

const formSchema = z.record(vehicleIdSchema, damageFormSchema);

function DamageFields({ vehicleId }) {
    const { setValue } = useFormContext();
    const zones = useWatch({ name: `${vehicleId}.zones` });
    const firstImpactZone = useWatch({ name: `${vehicleId}.firstImpactZone` });

    function handleToggleZone(zone) {
        if (zone === firstImpactZone) {
            setValue(`${vehicleId}.firstImpactZone`, null);
        }

        setValue(`${vehicleId}.zones`, toggleZone(zones, zone));
    }

    return (
        <>
            <DamageDiagram
                zones={zones}
                firstImpactZone={firstImpactZone}
                onToggleZone={handleToggleZone}
            />
            {zones.length > 0 ? (
                <ChoiceField
                    name={`${vehicleId}.firstImpactZone`}
                    label={DAMAGE_LABELS.firstImpactZone}
                    choices={
                        new Map(
                            zones.map((zone) => [zone, ZONE_CHOICES.get(zone)]),
                        )
                    }
                />
            ) : (
                <Text tone="muted" isCentered>
                    Tap each damaged part of the car.
                </Text>
            )}
            <TextField
                name={`${vehicleId}.description`}
                label={DAMAGE_LABELS.description}
                type="sentence"
                maxLength={MAX_DAMAGE_DESCRIPTION_LENGTH}
            />
        </>
    );
}

/** Edits every vehicle's damage, starting at the optional vehicleId param. */
export function DamageScreen({ route }) {
    const record = useRecord();
    const { updateRecord } = useActions();
    const [vehicleId, setVehicleId] = useState(
        route.params.vehicleId ?? MY_VEHICLE_ID,
    );

    return (
        <FormScreen
            title={DAMAGE_TITLE}
            schema={formSchema}
            defaultValues={Object.fromEntries(
                getAllVehicles(record).map(({ id, damage }) => [id, damage]),
            )}
            onInvalid={(errors) => setVehicleId(Object.keys(errors)[0])}
            onSave={(damage) => updateRecord(record.id, { damage })}
        >
            <VehiclePicker vehicleId={vehicleId} onChange={setVehicleId} />
            <DamageFields key={vehicleId} vehicleId={vehicleId} />
        </FormScreen>
    );
}
