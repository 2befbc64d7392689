import { useDeferredValue } from 'react';
import { z } from 'zod';
import {
    CIRCUMSTANCE_LABELS,
    CIRCUMSTANCES_TITLE,
    circumstancesFormSchema,
    CONDITION_LABELS,
    CONDITIONS_TITLE,
    LIGHTING_CHOICES,
    LOCATION_TYPE_CHOICES,
    MAX_ACCOUNT_LENGTH,
    OTHER_PARTY_CHOICES,
    OTHER_PROPERTY_TITLE,
    ROAD_SURFACE_CHOICES,
    TRAFFIC_CONTROL_CHOICES,
    WEATHER_CHOICES,
} from '../../lib/domain/circumstances';
import { getAllVehicles } from '../../lib/domain/involved-vehicles';
import { movementFormSchema } from '../../lib/domain/movement';
import { vehicleIdSchema } from '../../lib/domain/vehicle-ids';
import { useActions } from '../../lib/store/store-context';
import { ChoiceField } from '../forms/choice-field';
import { FieldGroupTitle } from '../forms/field-group-title';
import { FormScreen } from '../forms/form-screen';
import { ConditionalFields } from '../forms/optional-fields';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';
import { MovementFields } from './movement-fields';

// The fields of further vehicles are off screen, and render after the first frame.
const INITIAL_VEHICLE_COUNT = 2;

const formSchema = circumstancesFormSchema.extend({
    movements: z.record(vehicleIdSchema, movementFormSchema),
});

function ConditionFields() {
    return (
        <>
            <FieldGroupTitle>{CONDITIONS_TITLE}</FieldGroupTitle>
            <ChoiceField
                name="weather"
                label={CONDITION_LABELS.weather}
                choices={WEATHER_CHOICES}
            />
            <ChoiceField
                name="lighting"
                label={CONDITION_LABELS.lighting}
                choices={LIGHTING_CHOICES}
            />
            <ChoiceField
                name="roadSurface"
                label={CONDITION_LABELS.roadSurface}
                choices={ROAD_SURFACE_CHOICES}
            />
            <ChoiceField
                name="locationType"
                label={CONDITION_LABELS.locationType}
                choices={LOCATION_TYPE_CHOICES}
            />
            <ChoiceField
                name="trafficControl"
                label={CONDITION_LABELS.trafficControl}
                choices={TRAFFIC_CONTROL_CHOICES}
            />
        </>
    );
}

function VehicleFieldGroups({ vehicles }) {
    const vehicleCount = useDeferredValue(
        vehicles.length,
        INITIAL_VEHICLE_COUNT,
    );

    return vehicles
        .slice(0, vehicleCount)
        .map(({ id, title }) => (
            <MovementFields key={id} vehicleId={id} title={title} />
        ));
}

export function CircumstancesScreen() {
    const record = useRecord();
    const { updateRecord } = useActions();
    const vehicles = getAllVehicles(record);

    return (
        <FormScreen
            title={CIRCUMSTANCES_TITLE}
            schema={formSchema}
            defaultValues={{
                ...record.circumstances,
                movements: Object.fromEntries(
                    vehicles.map(({ id, movement }) => [id, movement]),
                ),
            }}
            onSave={({ movements, ...circumstances }) =>
                updateRecord(record.id, { circumstances, movements })
            }
        >
            <TextField
                name="account"
                label={CIRCUMSTANCE_LABELS.account}
                type="paragraphs"
                maxLength={MAX_ACCOUNT_LENGTH}
            />
            <ChoiceField
                name="otherPartyStatus"
                label={CIRCUMSTANCE_LABELS.otherPartyStatus}
                choices={OTHER_PARTY_CHOICES}
            />
            <ConditionalFields
                fieldNames={['otherVehicleDescription']}
                dependsOn="otherPartyStatus"
                isApplicable={(status) => status === 'unknown'}
            >
                <TextField
                    name="otherVehicleDescription"
                    label={CIRCUMSTANCE_LABELS.otherVehicleDescription}
                    type="sentence"
                    placeholder="Color, make, any part of the plate"
                />
            </ConditionalFields>
            <ConditionFields />
            <VehicleFieldGroups vehicles={vehicles} />
            <FieldGroupTitle>{OTHER_PROPERTY_TITLE}</FieldGroupTitle>
            <TextField
                name="otherProperty"
                label={CIRCUMSTANCE_LABELS.otherProperty}
                type="sentence"
                placeholder="A fence, a sign, an animal"
            />
        </FormScreen>
    );
}
