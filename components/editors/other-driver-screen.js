import {
    createDriverFormSchema,
    MORE_DRIVER_LABELS,
    OTHER_DRIVER_TITLE,
} from '../../lib/domain/driver';
import { DOCUMENT_KINDS } from '../../lib/domain/photo-subjects';
import { getPhotosOfKinds } from '../../lib/domain/photos';
import { useServices } from '../../lib/store/services-context';
import { DriverFields, MoreDriverFields } from '../forms/driver-fields';
import { MoreDetails } from '../forms/optional-fields';
import { useRecord } from '../navigation/record-scope';
import { RecordFieldEditor } from './record-field-editor';

export function OtherDriverScreen() {
    const { clock } = useServices();
    const record = useRecord();

    return (
        <RecordFieldEditor
            title={OTHER_DRIVER_TITLE}
            fieldName="otherDriver"
            schema={createDriverFormSchema(clock)}
            referencePhotos={getPhotosOfKinds(record, DOCUMENT_KINDS)}
        >
            <DriverFields />
            <MoreDetails fieldNames={Object.keys(MORE_DRIVER_LABELS)}>
                <MoreDriverFields />
            </MoreDetails>
        </RecordFieldEditor>
    );
}
