import { useRef, useState } from 'react';
import {
    getNextStep,
    getPreviousStep,
    SAFETY_STEP,
} from '../../lib/domain/capture-steps';
import { countStepPhotos } from '../../lib/domain/photos';
import { useActions } from '../../lib/store/store-context';
import { CameraScreen } from '../camera/camera-screen';
import { usePhotoCapture } from '../camera/use-photo-capture';
import { useRecord } from '../navigation/record-scope';
import { ExitSheet } from './exit-sheet';

export function CaptureStep({ resumeBanner }) {
    const record = useRecord();
    const { finishGuide, setCurrentStep } = useActions();
    const capture = usePhotoCapture();
    const [isExitSheetOpen, setIsExitSheetOpen] = useState(false);
    const targetStepRef = useRef(record.currentStep);
    const step = record.currentStep;
    const hasPhoto =
        capture.savingStep === step || countStepPhotos(record, step) > 0;

    // Reads the ref, so that the last of several taps during a save decides.
    function applyTargetStep() {
        if (targetStepRef.current === undefined) {
            finishGuide(record.id);
        } else {
            setCurrentStep(record.id, targetStepRef.current);
        }
    }

    /** An undefined `targetStep` finishes the guide. */
    function openStep(targetStep) {
        resumeBanner.dismiss();
        capture.clearFailure();
        targetStepRef.current = targetStep;

        if (targetStep === undefined || targetStep === SAFETY_STEP) {
            capture.leaveAfterCapture(applyTargetStep);
        } else {
            applyTargetStep();
        }
    }

    function handleFinish() {
        setIsExitSheetOpen(false);
        openStep(undefined);
    }

    function handleNext() {
        openStep(getNextStep(step));
    }

    return (
        <CameraScreen
            capture={capture}
            step={step}
            resumeBanner={resumeBanner}
            sheet={
                isExitSheetOpen && (
                    <ExitSheet
                        onFinish={handleFinish}
                        onCancel={() => setIsExitSheetOpen(false)}
                    />
                )
            }
            headerButton={{
                label: 'Finish now',
                onPress: () => setIsExitSheetOpen(true),
            }}
            leftButton={{
                label: 'Skip',
                isDisabled: hasPhoto,
                onPress: handleNext,
            }}
            rightButton={{
                label: 'Next',
                variant: hasPhoto ? 'primary' : 'secondary',
                isDisabled: !hasPhoto,
                onPress: handleNext,
            }}
            onBack={() => openStep(getPreviousStep(step))}
        />
    );
}
