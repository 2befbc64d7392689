import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

// pictureRef keeps the image in memory, so no copy reaches the cache. On
// Android, `exif` would skip the rotation and `skipProcessing` would never
// settle; maxDownsampling retries at a smaller size when memory runs out.
const PICTURE_OPTIONS = { maxDownsampling: 4, pictureRef: true, quality: 1 };

// The library's zoom is relative to the lens's maximum, which it does not expose.
const ASSUMED_MAX_ZOOM_ANDROID = 10;
const ASSUMED_MAX_ZOOM_IOS = 100;

/** Android magnifies by zoom × maximum, and iOS by maximum ** zoom. */
function toCameraZoom(zoomScale) {
    if (zoomScale <= 1) {
        return 0;
    }

    const zoom =
        Platform.OS === 'android'
            ? zoomScale / ASSUMED_MAX_ZOOM_ANDROID
            : Math.log(zoomScale) / Math.log(ASSUMED_MAX_ZOOM_IOS);

    // The iOS module does not clamp it.
    return Math.min(zoom, 1);
}

async function hasPermission() {
    const { granted } = await Camera.getCameraPermissionsAsync();

    return granted;
}

async function requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();

    return granted;
}

function Viewfinder({ isTorchOn, zoomScale, onError, onReady, ref }) {
    const cameraViewRef = useRef(null);
    const [isReady, setIsReady] = useState(false);

    function handleReady() {
        setIsReady(true);
        onReady();
    }

    useImperativeHandle(
        ref,
        () => ({
            async takePicture() {
                const picture =
                    await cameraViewRef.current?.takePictureAsync(
                        PICTURE_OPTIONS,
                    );

                // The library resolves with undefined without a native view.
                if (!picture) {
                    throw new Error(`Expected a PictureRef, got ${picture}`);
                }

                return picture;
            },
        }),
        [],
    );

    return (
        <CameraView
            // Unmounting during the animation can leave Android's window white.
            animateShutter={false}
            // iOS drops a torch setting made before the session runs.
            enableTorch={isReady && isTorchOn}
            onCameraReady={handleReady}
            onMountError={onError}
            ratio="4:3"
            ref={cameraViewRef}
            responsiveOrientationWhenOrientationLocked
            style={StyleSheet.absoluteFill}
            zoom={toCameraZoom(zoomScale)}
        />
    );
}

export const camera = { hasPermission, requestPermission, Viewfinder };
