import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../lib/store/services-context';
import { Button } from '../design-system/button';
import { StateMessage } from '../design-system/state-message';
import { Text } from '../design-system/text';
import { AMBER, SPACING } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

function CameraDeniedMessage() {
    const { linking } = useServices();
    const { runAction, error } = useAsyncAction(() =>
        openSystemDialog(() => linking.openSettings()),
    );

    return (
        <StateMessage
            icon="camera"
            title="Camera access is off"
            message={
                error
                    ? "Settings did not open. Allow the camera for Scenekeep in your phone's Settings app."
                    : 'Allow the camera in settings to take photos. You can also go on without them.'
            }
        >
            <Button label="Open settings" size="large" onPress={runAction} />
        </StateMessage>
    );
}

export function CameraStatusMessage({ status, onRetry }) {
    if (status === 'denied') {
        return <CameraDeniedMessage />;
    }

    if (status === 'failed') {
        return (
            <StateMessage
                icon="warning"
                tone="danger"
                title="The camera did not start"
                message="Another app may be using it. You can also go on without photos."
            >
                <Button label="Try again" size="large" onPress={onRetry} />
            </StateMessage>
        );
    }

    return (
        <View style={styles.starting}>
            <ActivityIndicator aria-label="Starting camera" color={AMBER} />
            <Text tone="muted">Starting camera</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    starting: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.md,
    },
});
