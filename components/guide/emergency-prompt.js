import { StyleSheet } from 'react-native';
import { LimitedFontScale, Text } from '../design-system/text';
import { DialerFailureNotice } from '../help/dialer-failure-notice';
import { CALL_LABEL } from '../help/use-emergency-call';
import { SafetyPrompt } from './safety-prompt';

/** The font scale is limited, so that the number needs no scrolling. */
export function EmergencyPrompt({
    dialer,
    onCall,
    onContinue,
    ...promptProps
}) {
    return (
        <LimitedFontScale>
            <SafetyPrompt
                icon="phone"
                tone="danger"
                title="Get help first"
                message="Photos can wait. The button opens your dialer with"
                {...promptProps}
                notice={<DialerFailureNotice dialer={dialer} />}
                buttons={[
                    {
                        label: CALL_LABEL,
                        icon: 'phone',
                        variant: 'danger',
                        style: styles.callButton,
                        onPress: onCall,
                    },
                    { label: 'Continue to photos', onPress: onContinue },
                ]}
            >
                <Text variant="monoDisplay" selectable>
                    {dialer.emergencyNumber}
                </Text>
            </SafetyPrompt>
        </LimitedFontScale>
    );
}

const styles = StyleSheet.create({ callButton: { minHeight: 88 } });
