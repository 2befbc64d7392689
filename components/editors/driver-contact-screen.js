import { driverFormSchema, OTHER_DRIVER_TITLE } from '../../lib/domain/driver';
import { Text } from '../design-system/text';
import { ContactFields } from '../forms/contact-fields';
import { RecordFieldEditor } from './record-field-editor';

const contactFormSchema = driverFormSchema.pick({ name: true, phone: true });

export function DriverContactScreen() {
    return (
        <RecordFieldEditor
            title={OTHER_DRIVER_TITLE}
            fieldName="otherDriver"
            schema={contactFormSchema}
        >
            <Text tone="muted">
                No photo will show their phone number. You can add the rest
                later.
            </Text>
            <ContactFields />
        </RecordFieldEditor>
    );
}
