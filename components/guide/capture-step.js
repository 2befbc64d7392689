import { useState } from 'react';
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
    const step = record.currentStep;
    const hasPhoto =
        capture.savingStep === step || countStepPhotos(record, step) > 0;

    function handleFinish() {
        setIsExitSheetOpen(false);
        capture.leaveAfterCapture(() => finishGuide(record.id));
    }

    function openStep(targetStep) {
        resumeBanner.dismiss();
        capture.clearFailure();

        if (targetStep === undefined) {
            handleFinish();
        } else if (targetStep === SAFETY_STEP) {
            capture.leaveAfterCapture(() =>
                setCurrentStep(record.id, targetStep),
            );
        } else {
            setCurrentStep(record.id, targetStep);
        }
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
