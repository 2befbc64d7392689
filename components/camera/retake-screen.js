import { CameraScreen } from './camera-screen';
import { usePhotoCapture } from './use-photo-capture';

export function RetakeScreen() {
    return <CameraScreen capture={usePhotoCapture()} />;
}
