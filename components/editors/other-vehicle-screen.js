import { getStepPhotos } from '../../lib/domain/photos';
import {
    OTHER_VEHICLE_TITLE,
    vehicleFormSchema,
} from '../../lib/domain/vehicle';
import { VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherVehicleScreen() {
    const record = useRecord();

    return (
        <RecordFieldEditor
            title={OTHER_VEHICLE_TITLE}
            fieldName="otherVehicle"
            schema={vehicleFormSchema}
            referencePhotos={getStepPhotos(record, ['plate'])}
        >
            <VehicleFields />
        </RecordFieldEditor>
    );
}
