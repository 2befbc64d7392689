import pTimeout, { TimeoutError } from 'p-timeout';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CameraError, ImageDecodeError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { useRecord } from '../navigation/record-scope';

// On Android a capture can stay pending forever.
export const CAPTURE_TIMEOUT_MS = 10_000;

const CAMERA_ERROR_TYPES = [CameraError, ImageDecodeError, TimeoutError];

async function takePicture(viewfinder) {
    try {
        return await pTimeout(viewfinder.takePicture(), {
            milliseconds: CAPTURE_TIMEOUT_MS,
        });
    } catch (cause) {
        throw new CameraError('takePicture rejected or timed out', { cause });
    }
}

export function usePhotoCapture() {
    const { clock, haptics } = useServices();
    const { addPhoto, retakePhoto } = useActions();
    const record = useRecord();
    const pendingCaptureRef = useRef(null);
    const [savingStep, setSavingStep] = useState(null);
    const [failure, setFailure] = useState(null);
    const [cameraFailureCount, setCameraFailureCount] = useState(0);

    async function savePicture({ viewfinder, step, replacedPhoto }) {
        const capturedAt = clock.getTimestamp();
        const image = await takePicture(viewfinder);

        if (replacedPhoto) {
            await retakePhoto(replacedPhoto, { image, capturedAt });
        } else {
            await addPhoto(record.id, { image, step, capturedAt });
        }

        AccessibilityInfo.announceForAccessibility('Photo saved');
        haptics.playTick().catch(() => {
            // Some phones have no haptics; the thumbnail confirms the save too.
        });
    }

    function reportFailure(error, step) {
        const isCameraFailure = CAMERA_ERROR_TYPES.some(
            (type) => error instanceof type,
        );

        setFailure({ step, isCameraFailure });

        if (isCameraFailure) {
            setCameraFailureCount((count) => count + 1);
        }
    }

    async function capturePhoto({ onSaved, ...request }) {
        if (pendingCaptureRef.current) {
            return;
        }

        pendingCaptureRef.current = { onSaved };
        setFailure(null);
        setSavingStep(request.step);

        try {
            await savePicture(request);
            pendingCaptureRef.current.onSaved?.();
        } catch (error) {
            reportFailure(error, request.step);
        } finally {
            pendingCaptureRef.current = null;
            setSavingStep(null);
        }
    }

    /**
     * Unmounting the camera would lose a pending photo. `leaveCamera` waits for
     * it, and does not run when it fails, so that the user sees the error.
     */
    function leaveAfterCapture(leaveCamera) {
        if (pendingCaptureRef.current) {
            pendingCaptureRef.current.onSaved = leaveCamera;
        } else {
            leaveCamera();
        }
    }

    return {
        cameraFailureCount,
        capturePhoto,
        clearFailure: () => setFailure(null),
        failure,
        leaveAfterCapture,
        savingStep,
    };
}
