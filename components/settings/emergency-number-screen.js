import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
    emergencyNumberFormSchema,
    findRegionalNumber,
    SETTINGS_LABELS,
} from '../../lib/domain/settings';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useRegion } from '../navigation/region-scope';

function RegionalNumberCard({ countryName, emergencyNumber }) {
    const { setValue } = useFormContext();
    const typedNumber = useWatch({ name: 'emergencyNumber' });

    return (
        <Card style={styles.card}>
            <Text>{`The emergency number in ${countryName} is ${emergencyNumber}.`}</Text>
            {typedNumber !== emergencyNumber && (
                <Button
                    label={`Use ${emergencyNumber}`}
                    variant="secondary"
                    size="small"
                    onPress={() =>
                        setValue('emergencyNumber', emergencyNumber, {
                            shouldValidate: true,
                        })
                    }
                />
            )}
        </Card>
    );
}

export function EmergencyNumberScreen() {
    const settings = useAppStore((state) => state.settings);
    const settingsStatus = useAppStore((state) => state.settingsStatus);
    const { updateSettings } = useActions();
    const regionalNumber = findRegionalNumber(useRegion().regionCode);

    // Saving a changed number also dismisses the banner on Home.
    function handleSave(values) {
        return updateSettings(
            regionalNumber
                ? { ...values, emergencyBannerDismissed: true }
                : values,
        );
    }

    return (
        <FormScreen
            title={SETTINGS_LABELS.emergencyNumber}
            schema={emergencyNumberFormSchema}
            defaultValues={settings}
            readStatus={settingsStatus}
            onSave={handleSave}
        >
            <Text tone="muted">
                The call button opens your dialer with this number.
            </Text>
            <TextField
                name="emergencyNumber"
                label={SETTINGS_LABELS.emergencyNumber}
                type="digits"
            />
            {regionalNumber && <RegionalNumberCard {...regionalNumber} />}
        </FormScreen>
    );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
