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
import { FormScreen } from '../forms/form-screen';
import { VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { useListItemEditor } from './use-list-item-editor';

export function PartyScreen() {
    const record = useRecord();
    const { item, saveItem, deletion } = useListItemEditor(
        'additionalParties',
        'vehicle',
    );
    const { driver, vehicle } = item ?? EMPTY_PARTY;

    return (
        <FormScreen
            title={PARTY_TITLE}
            schema={partyFormSchema}
            defaultValues={{ ...vehicle, ...driver }}
            referencePhotos={getStepPhotos(record, [...TEXT_STEPS, EXTRA_STEP])}
            deletion={deletion}
            onSave={saveItem}
        >
            <FieldGroupTitle>{VEHICLE_TITLE}</FieldGroupTitle>
            <VehicleFields nextFieldName="name" />
            <FieldGroupTitle>{DRIVER_TITLE}</FieldGroupTitle>
            <DriverFields />
        </FormScreen>
    );
}
