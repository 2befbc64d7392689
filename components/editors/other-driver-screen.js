import { DOCUMENT_STEPS } from '../../lib/domain/capture-steps';
import { driverFormSchema, OTHER_DRIVER_TITLE } from '../../lib/domain/driver';
import { getStepPhotos } from '../../lib/domain/photos';
import { DriverFields } from '../forms/driver-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherDriverScreen() {
    const record = useRecord();

    return (
        <RecordFieldEditor
            title={OTHER_DRIVER_TITLE}
            fieldName="otherDriver"
            schema={driverFormSchema}
            referencePhotos={getStepPhotos(record, DOCUMENT_STEPS)}
        >
            <DriverFields />
        </RecordFieldEditor>
    );
}
