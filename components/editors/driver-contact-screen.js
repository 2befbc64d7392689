import {
    createDriverFormSchema,
    OTHER_DRIVER_TITLE,
} from '../../lib/domain/driver';
import { useServices } from '../../lib/store/services-context';
import { Text } from '../design-system/text';
import { ContactFields } from '../forms/contact-fields';
import { RecordFieldEditor } from './record-field-editor';

export function DriverContactScreen() {
    const { clock } = useServices();

    return (
        <RecordFieldEditor
            title={OTHER_DRIVER_TITLE}
            fieldName="otherDriver"
            schema={createDriverFormSchema(clock).pick({
                name: true,
                phone: true,
            })}
        >
            <Text tone="muted">
                No photo will show their phone number. You can add the rest
                later.
            </Text>
            <ContactFields />
        </RecordFieldEditor>
    );
}
