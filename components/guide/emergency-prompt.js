import { StyleSheet } from 'react-native';
import { Notice } from '../design-system/notice';
import { Text } from '../design-system/text';
import { SafetyPrompt } from './safety-prompt';

export function EmergencyPrompt({
    dialer,
    onCall,
    onContinue,
    ...promptProps
}) {
    const { emergencyNumber } = dialer;

    return (
        <SafetyPrompt
            icon="phone"
            tone="danger"
            title="Get help first"
            message="Photos can wait. The button opens your dialer with"
            {...promptProps}
            buttons={[
                {
                    label: 'Call emergency services',
                    icon: 'phone',
                    variant: 'danger',
                    style: styles.callButton,
                    onPress: onCall,
                },
                { label: 'Continue to photos', onPress: onContinue },
            ]}
        >
            <Text variant="monoDisplay" selectable>
                {emergencyNumber}
            </Text>
            {dialer.hasFailed && (
                // iOS also rejects when the user cancels its call prompt.
                <Notice
                    title={`If the dialer did not open, dial ${emergencyNumber} by hand`}
                />
            )}
        </SafetyPrompt>
    );
}

const styles = StyleSheet.create({ callButton: { minHeight: 88 } });
