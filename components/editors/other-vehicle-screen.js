import { vehicleFormSchema } from '../../lib/domain/form-schemas';
import { getStepPhotos } from '../../lib/domain/photos';
import { VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherVehicleScreen() {
    const record = useRecord();

    return (
        <RecordFieldEditor
            title="Other vehicle"
            fieldName="otherVehicle"
            schema={vehicleFormSchema}
            referencePhotos={getStepPhotos(record, ['plate'])}
        >
            <VehicleFields />
        </RecordFieldEditor>
    );
}
