import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/design-system/button';
import { StateMessage } from '../components/design-system/state-message';
import { DialerFailureNotice } from '../components/help/dialer-failure-notice';
import { useDialer } from '../components/help/use-dialer';

export function RecoveryScreen({ onRestart }) {
    const insets = useSafeAreaInsets();
    const dialer = useDialer();

    return (
        <View
            style={{
                flex: 1,
                paddingTop: insets.top,
                paddingBottom: insets.bottom,
            }}
        >
            <StateMessage
                icon="warning"
                tone="danger"
                title="Something went wrong"
                message="This screen could not be shown. Your saved photos and details are safe."
            >
                <Button label="Back to Home" onPress={onRestart} />
                <Button
                    label={`Emergency? Call ${dialer.emergencyNumber}`}
                    icon="phone"
                    variant="secondary"
                    tone="danger"
                    onPress={dialer.openDialer}
                />
                <DialerFailureNotice dialer={dialer} />
            </StateMessage>
        </View>
    );
}
