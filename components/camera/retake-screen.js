import { useGoBack } from '../navigation/use-go-back';
import { CameraScreen } from './camera-screen';
import { usePhotoCapture } from './use-photo-capture';
import { useResumeBanner } from './use-resume-banner';

export function RetakeScreen() {
    const capture = usePhotoCapture();
    const resumeBanner = useResumeBanner();
    const goBack = useGoBack();

    return (
        <CameraScreen
            capture={capture}
            resumeBanner={resumeBanner}
            onRetakeEnd={goBack}
        />
    );
}
