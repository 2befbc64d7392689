import {
    emergencyNumberFormSchema,
    SETTINGS_LABELS,
} from '../../lib/domain/settings';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';

export function EmergencyNumberScreen() {
    const settings = useAppStore((state) => state.settings);
    const { updateSettings } = useActions();

    return (
        <FormScreen
            title={SETTINGS_LABELS.emergencyNumber}
            schema={emergencyNumberFormSchema}
            defaultValues={settings}
            onSave={updateSettings}
        >
            <Text tone="muted">
                The call button in the safety check opens your dialer with this
                number.
            </Text>
            <TextField
                name="emergencyNumber"
                label={SETTINGS_LABELS.emergencyNumber}
                type="digits"
            />
        </FormScreen>
    );
}
