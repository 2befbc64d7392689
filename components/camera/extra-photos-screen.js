import { EXTRA_STEP } from '../../lib/domain/capture-steps';
import { useGoBack } from '../navigation/use-go-back';
import { CameraScreen } from './camera-screen';
import { usePhotoCapture } from './use-photo-capture';
import { useResumeBanner } from './use-resume-banner';

export function ExtraPhotosScreen() {
    const capture = usePhotoCapture();
    const resumeBanner = useResumeBanner();
    const goBack = useGoBack();

    function handleDone() {
        capture.leaveAfterCapture(goBack);
    }

    return (
        <CameraScreen
            capture={capture}
            resumeBanner={resumeBanner}
            step={EXTRA_STEP}
            rightButton={{
                label: 'Done',
                variant: 'primary',
                onPress: handleDone,
            }}
            onBack={handleDone}
        />
    );
}
