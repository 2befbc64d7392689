import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countStepPhotos, getReachedLimit } from '../../lib/domain/photos';
import { useServices } from '../../lib/store/services-context';
import { Screen } from '../design-system/screen';
import { BLACK, DARK_COLORS, SPACING } from '../design-system/theme';
import { useAndroidBack } from '../design-system/use-android-back';
import { DarkThemeContext } from '../design-system/use-theme';
import { useRecord } from '../navigation/record-scope';
import { PhotoStrip } from '../photos/photo-strip';
import { CameraHeader } from './camera-header';
import { CameraStatusMessage } from './camera-status-message';
import { CaptureFailureNotice, LimitNotice } from './capture-notices';
import { LiveViewfinder } from './live-viewfinder';
import { RetakeHint } from './retake-hint';
import { ShutterBar } from './shutter-bar';
import { StepPrompt } from './step-prompt';
import { useCameraPermission } from './use-camera-permission';
import { useRetake } from './use-retake';

const THUMBNAIL_SIZE = 56;

function CameraLayout({
    capture,
    step,
    retake,
    headerButton,
    leftButton,
    rightButton,
    banner,
    sheet,
    onBack,
}) {
    const { KeepAwake } = useServices();
    const record = useRecord();
    const isFocused = useIsFocused();
    const isGranted = useCameraPermission();
    const viewfinderRef = useRef(null);
    const [viewfinderStatus, setViewfinderStatus] = useState('starting');
    const [retryCount, setRetryCount] = useState(0);
    const [isTorchOn, setIsTorchOn] = useState(false);

    const status = isGranted === false ? 'denied' : viewfinderStatus;
    const isSaving = capture.savingStep !== null;
    const limit = retake ? null : getReachedLimit(record, step);

    useAndroidBack(onBack);

    function handleShutterPress() {
        capture.capturePhoto({
            viewfinder: viewfinderRef.current,
            step,
            replacedPhoto: retake?.photo,
            onSaved: retake?.endRetake,
        });
    }

    return (
        <Screen sheet={sheet} style={styles.screen}>
            <KeepAwake />
            <CameraHeader
                button={headerButton}
                hasTorch={status !== 'denied'}
                isTorchOn={isTorchOn}
                onTorchChange={setIsTorchOn}
                onBack={onBack}
            />
            <View style={styles.viewfinderArea}>
                {isGranted && (isFocused || isSaving) && (
                    <LiveViewfinder
                        // A new key restarts the camera after a failure.
                        key={retryCount + capture.cameraFailureCount}
                        ref={viewfinderRef}
                        step={step}
                        isTorchOn={isTorchOn}
                        status={status}
                        setStatus={setViewfinderStatus}
                    />
                )}
                <StepPrompt step={step} />
                {status !== 'ready' && (
                    <CameraStatusMessage
                        status={status}
                        onRetry={() => setRetryCount(retryCount + 1)}
                    />
                )}
                <ScrollView
                    style={styles.notices}
                    contentContainerStyle={styles.noticeList}
                >
                    {capture.failure && (
                        <CaptureFailureNotice
                            failure={capture.failure}
                            currentStep={step}
                        />
                    )}
                    {limit && <LimitNotice limit={limit} />}
                    {banner}
                </ScrollView>
            </View>
            {retake ? (
                <RetakeHint photo={retake.photo} size={THUMBNAIL_SIZE} />
            ) : (
                <PhotoStrip
                    photos={record.photos}
                    size={THUMBNAIL_SIZE}
                    followsNewest
                />
            )}
            <ShutterBar
                hasPhoto={!retake && countStepPhotos(record, step) > 0}
                isSaving={isSaving}
                isDisabled={status !== 'ready' || limit !== null}
                leftButton={leftButton}
                rightButton={rightButton}
                onShutterPress={handleShutterPress}
            />
        </Screen>
    );
}

function getRetakeProps(retake, capture) {
    function cancelRetake() {
        capture.clearFailure();
        capture.leaveAfterCapture(retake.endRetake);
    }

    return {
        retake,
        step: retake.photo.step,
        headerButton: { label: 'Cancel', onPress: cancelRetake },
        onBack: cancelRetake,
    };
}

/**
 * The camera of the guide, of extra photos and of a retake. `capture` comes
 * from usePhotoCapture. A retake replaces the step and buttons until it ends.
 */
export function CameraScreen({ capture, ...stepProps }) {
    const retake = useRetake();
    const layoutProps = retake ? getRetakeProps(retake, capture) : stepProps;

    return (
        <DarkThemeContext value={true}>
            <CameraLayout capture={capture} {...layoutProps} />
        </DarkThemeContext>
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: BLACK },
    viewfinderArea: {
        flex: 1,
        justifyContent: 'space-between',
        marginBottom: SPACING.sm,
        backgroundColor: DARK_COLORS.background,
    },
    notices: { flexGrow: 0 },
    noticeList: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.md,
    },
});
