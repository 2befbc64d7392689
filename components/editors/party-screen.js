import { EXTRA_STEP, TEXT_STEPS } from '../../lib/domain/capture-steps';
import { DRIVER_TITLE } from '../../lib/domain/driver';
import {
    EMPTY_PARTY,
    PARTY_TITLE,
    partyFormSchema,
} from '../../lib/domain/party';
import { getStepPhotos } from '../../lib/domain/photos';
import { VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { DriverFields } from '../forms/driver-fields';
import { FieldGroupTitle } from '../forms/field-group-title';
import { VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { ListItemEditor } from './list-item-editor';

export function PartyScreen() {
    const record = useRecord();

    return (
        <ListItemEditor
            title={PARTY_TITLE}
            listName="additionalParties"
            noun="vehicle"
            pluralNoun="vehicles"
            schema={partyFormSchema}
            emptyItem={EMPTY_PARTY}
            toFormValues={({ driver, vehicle }) => ({ ...vehicle, ...driver })}
            referencePhotos={getStepPhotos(record, [...TEXT_STEPS, EXTRA_STEP])}
        >
            <FieldGroupTitle>{VEHICLE_TITLE}</FieldGroupTitle>
            <VehicleFields nextFieldName="name" />
            <FieldGroupTitle>{DRIVER_TITLE}</FieldGroupTitle>
            <DriverFields />
        </ListItemEditor>
    );
}
