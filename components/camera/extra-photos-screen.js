import { EXTRA_STEP } from '../../lib/domain/capture-steps';
import { useGoBack } from '../navigation/use-go-back';
import { CameraScreen } from './camera-screen';
import { usePhotoCapture } from './use-photo-capture';

export function ExtraPhotosScreen() {
    const capture = usePhotoCapture();
    const goBack = useGoBack();

    function handleDone() {
        capture.leaveAfterCapture(goBack);
    }

    return (
        <CameraScreen
            capture={capture}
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
