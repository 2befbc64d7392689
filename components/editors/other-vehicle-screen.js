import { getPhotosOfKinds } from '../../lib/domain/photos';
import {
    MORE_VEHICLE_LABELS,
    OTHER_VEHICLE_TITLE,
    vehicleFormSchema,
} from '../../lib/domain/vehicle';
import { MoreDetails } from '../forms/optional-fields';
import { MoreVehicleFields, VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherVehicleScreen() {
    const record = useRecord();

    return (
        <RecordFieldEditor
            title={OTHER_VEHICLE_TITLE}
            fieldName="otherVehicle"
            schema={vehicleFormSchema}
            referencePhotos={getPhotosOfKinds(record, ['plate'])}
        >
            <VehicleFields />
            <MoreDetails fieldNames={Object.keys(MORE_VEHICLE_LABELS)}>
                <MoreVehicleFields />
            </MoreDetails>
        </RecordFieldEditor>
    );
}
