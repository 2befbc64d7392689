import { useIsFocused, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countStepPhotos, getReachedLimit } from '../../lib/domain/photos';
import { useServices } from '../../lib/store/services-context';
import { Screen } from '../design-system/screen';
import { LimitedFontScale } from '../design-system/text';
import { BLACK, DARK_COLORS, SPACING } from '../design-system/theme';
import { useAndroidBack } from '../design-system/use-android-back';
import { HelpSheet } from '../help/help-sheet';
import { useRecord } from '../navigation/record-scope';
import { PhotoStrip } from '../photos/photo-strip';
import { CameraHeader } from './camera-header';
import { CameraStatusMessage } from './camera-status-message';
import { CaptureNotice, LimitNotice } from './capture-notices';
import { LiveViewfinder } from './live-viewfinder';
import { ResumeBanner } from './resume-banner';
import { RetakeHint } from './retake-hint';
import { ShutterBar } from './shutter-bar';
import { StepPrompt } from './step-prompt';
import { useCameraPermission } from './use-camera-permission';

const THUMBNAIL_SIZE = 56;

export function CameraLayout({
    capture,
    resumeBanner,
    step,
    replacedPhoto,
    headerButton,
    leftButton,
    rightButton,
    sheet,
    onBack,
    onCapture,
}) {
    const { KeepAwake } = useServices();
    const record = useRecord();
    const route = useRoute();
    const isFocused = useIsFocused();
    const isGranted = useCameraPermission();
    const viewfinderRef = useRef(null);
    const [viewfinderStatus, setViewfinderStatus] = useState('starting');
    const [retryCount, setRetryCount] = useState(0);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [isHelpOpen, setIsHelpOpen] = useState(false);

    const status = isGranted === false ? 'denied' : viewfinderStatus;
    const isSaving = capture.savingStep !== null;
    const limit = replacedPhoto ? null : getReachedLimit(record, step);
    // A retake counts as a step of its own, for the zoom and the tap guard.
    const stepKey = replacedPhoto?.id ?? step;
    const helpSheet = isHelpOpen && (
        <HelpSheet onClose={() => setIsHelpOpen(false)} />
    );

    useAndroidBack(onBack);

    function handleShutterPress() {
        resumeBanner.dismiss();
        onCapture(viewfinderRef.current);
    }

    return (
        <Screen sheet={helpSheet || sheet} style={styles.screen}>
            <KeepAwake />
            <CameraHeader
                stepKey={stepKey}
                button={headerButton}
                hasTorch={status !== 'denied'}
                isTorchOn={isTorchOn}
                onTorchChange={setIsTorchOn}
                onHelpPress={() => setIsHelpOpen(true)}
                onBack={onBack}
            />
            <View style={styles.viewfinderArea}>
                {isGranted && (isFocused || isSaving) && (
                    <LiveViewfinder
                        // A new key restarts the camera after a failure.
                        key={retryCount + capture.cameraFailureCount}
                        ref={viewfinderRef}
                        stepKey={stepKey}
                        isTorchOn={isTorchOn}
                        status={status}
                        setStatus={setViewfinderStatus}
                    />
                )}
                <StepPrompt step={step} subject={replacedPhoto?.subject} />
                <LimitedFontScale>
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
                        {resumeBanner.isVisible && (
                            <ResumeBanner onDismiss={resumeBanner.dismiss} />
                        )}
                        <CaptureNotice
                            failure={capture.failure}
                            currentStep={step}
                        />
                        {limit && <LimitNotice limit={limit} />}
                    </ScrollView>
                </LimitedFontScale>
            </View>
            {replacedPhoto ? (
                <RetakeHint photo={replacedPhoto} size={THUMBNAIL_SIZE} />
            ) : (
                <PhotoStrip
                    photos={record.photos}
                    size={THUMBNAIL_SIZE}
                    cameraRouteKey={route.key}
                    followsNewest
                />
            )}
            <ShutterBar
                stepKey={stepKey}
                hasPhoto={!replacedPhoto && countStepPhotos(record, step) > 0}
                isSaving={isSaving}
                isDisabled={status !== 'ready' || limit !== null}
                leftButton={leftButton}
                rightButton={rightButton}
                onShutterPress={handleShutterPress}
            />
        </Screen>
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
