import { EXTRA_STEP, TEXT_STEPS } from '../../lib/domain/capture-steps';
import { partyFormSchema } from '../../lib/domain/form-schemas';
import { getStepPhotos } from '../../lib/domain/photos';
import { EMPTY_DRIVER, EMPTY_VEHICLE } from '../../lib/domain/record';
import { DriverFields } from '../forms/driver-fields';
import { FieldGroupTitle } from '../forms/field-group-title';
import { FormScreen } from '../forms/form-screen';
import { VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { useListItemEditor } from './use-list-item-editor';

const EMPTY_PARTY = { driver: EMPTY_DRIVER, vehicle: EMPTY_VEHICLE };

/** A party is a further vehicle with its driver. */
export function PartyScreen() {
    const record = useRecord();
    const { item, saveItem, deletion } = useListItemEditor(
        'additionalParties',
        'vehicle',
    );
    const { driver, vehicle } = item ?? EMPTY_PARTY;

    return (
        <FormScreen
            title="Another vehicle"
            schema={partyFormSchema}
            defaultValues={{ ...vehicle, ...driver }}
            referencePhotos={getStepPhotos(record, [...TEXT_STEPS, EXTRA_STEP])}
            deletion={deletion}
            onSave={saveItem}
        >
            <FieldGroupTitle>Vehicle</FieldGroupTitle>
            <VehicleFields nextName="name" />
            <FieldGroupTitle>Driver and policy</FieldGroupTitle>
            <DriverFields />
        </FormScreen>
    );
}
