import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../lib/store/services-context';
import { Button } from '../design-system/button';
import { IconTile } from '../design-system/icon';
import { useIsShortScreen } from '../design-system/screen';
import { Text } from '../design-system/text';
import { AMBER, SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

/** Only the text scrolls, so that no notice can push `button` out of view. */
function CameraProblem({ icon, tone, title, message, button }) {
    const isShortScreen = useIsShortScreen();

    useAnnouncement(title);

    return (
        <View style={[styles.container, styles.problem]}>
            <ScrollView
                style={styles.scroll}
                contentContainerStyle={styles.text}
            >
                {!isShortScreen && <IconTile name={icon} tone={tone} isLarge />}
                <Text
                    role="heading"
                    aria-level={2}
                    variant={isShortScreen ? 'heading' : 'title'}
                    isCentered
                >
                    {title}
                </Text>
                <Text tone="muted" isCentered>
                    {message}
                </Text>
            </ScrollView>
            <Button size="large" style={styles.button} {...button} />
        </View>
    );
}

function CameraDeniedMessage() {
    const { linking } = useServices();
    const { runAction, error } = useAsyncAction(() =>
        openSystemDialog(() => linking.openSettings()),
    );

    return (
        <CameraProblem
            icon="camera"
            title="Camera access is off"
            message={
                error
                    ? "Settings did not open. Allow the camera for Scenekeep in your phone's Settings app."
                    : 'Allow the camera in settings to take photos. You can also go on without them.'
            }
            button={{ label: 'Open settings', onPress: runAction }}
        />
    );
}

export function CameraStatusMessage({ status, onRetry }) {
    if (status === 'denied') {
        return <CameraDeniedMessage />;
    }

    if (status === 'failed') {
        return (
            <CameraProblem
                icon="warning"
                tone="danger"
                title="The camera did not start"
                message="Another app may be using it. You can also go on without photos."
                button={{ label: 'Try again', onPress: onRetry }}
            />
        );
    }

    return (
        <View style={styles.container}>
            <ActivityIndicator aria-label="Starting camera" color={AMBER} />
            <Text tone="muted">Starting camera</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.md,
    },
    problem: {
        minHeight: 112,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.sm,
    },
    scroll: { flexGrow: 0, alignSelf: 'stretch' },
    text: { alignItems: 'center', gap: SPACING.sm },
    button: { minWidth: 240 },
});
