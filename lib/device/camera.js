import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// pictureRef keeps the image in memory, so no copy reaches the cache. On
// Android, `exif` would skip the rotation and `skipProcessing` would never
// settle; maxDownsampling retries at a smaller size when memory runs out.
const PICTURE_OPTIONS = { maxDownsampling: 4, pictureRef: true, quality: 1 };

async function hasPermission() {
    const { granted } = await Camera.getCameraPermissionsAsync();

    return granted;
}

async function requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();

    return granted;
}

function Viewfinder({ isTorchOn, onError, onReady, ref }) {
    const cameraViewRef = useRef(null);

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
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
            ratio="4:3"
            ref={cameraViewRef}
            responsiveOrientationWhenOrientationLocked
            style={StyleSheet.absoluteFill}
        />
    );
}

export const camera = { hasPermission, requestPermission, Viewfinder };
