import { DOCUMENT_STEPS } from '../../lib/domain/capture-steps';
import { driverFormSchema } from '../../lib/domain/form-schemas';
import { getStepPhotos } from '../../lib/domain/photos';
import { DriverFields } from '../forms/driver-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherDriverScreen() {
    const record = useRecord();

    return (
        <RecordFieldEditor
            title="Other driver"
            fieldName="otherDriver"
            schema={driverFormSchema}
            referencePhotos={getStepPhotos(record, DOCUMENT_STEPS)}
        >
            <DriverFields />
        </RecordFieldEditor>
    );
}
