import { useNavigation } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import { use, useRef, useState } from 'react';
import {
    CameraError,
    ImageDecodeError,
    reportUnexpectedError,
    StorageTimeoutError,
} from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useRecord } from '../navigation/record-scope';
import { CameraQueueContext, CaptureFailureContext } from './camera-scope';

// On Android, takePicture sometimes never settles.
export const CAPTURE_TIMEOUT_MS = 10_000;

export function isCameraFailure(error) {
    return error instanceof CameraError || error instanceof ImageDecodeError;
}

async function takePicture(viewfinder) {
    try {
        return await pTimeout(viewfinder.takePicture(), {
            milliseconds: CAPTURE_TIMEOUT_MS,
        });
    } catch (cause) {
        throw new CameraError('takePicture rejected or timed out', { cause });
    }
}

/** Captures one photo at a time, and holds its progress and its failure. */
export function usePhotoCapture() {
    const services = useServices();
    const navigation = useNavigation();
    const record = useRecord();
    const enqueueCameraTask = use(CameraQueueContext);
    const [failure, setFailure] = use(CaptureFailureContext);
    const pendingCaptureRef = useRef(null);
    const [savingStep, setSavingStep] = useState(null);
    const [cameraFailureCount, setCameraFailureCount] = useState(0);

    function confirmSave() {
        services.screenReader.announce('Photo saved');
        services.haptics.playTick().catch(() => {
            // Some phones have no haptics; the thumbnail confirms the save too.
        });
    }

    /** A timeout is replaced by the outcome of its write. */
    function publishFailure(newFailure) {
        setFailure(newFailure);

        if (newFailure.error instanceof StorageTimeoutError) {
            newFailure.error.operation.then(
                () =>
                    setFailure((current) =>
                        current === newFailure ? null : current,
                    ),
                (error) => {
                    reportUnexpectedError(services, error);
                    setFailure({ ...newFailure, error });
                },
            );
        }
    }

    /** Resolves with 'saved', 'canceled' or 'failed'. */
    async function runCapture({ viewfinder, step, savePhoto, signal }) {
        const capturedAt = services.clock.getTimestamp();

        try {
            const image = await enqueueCameraTask(takePicture, viewfinder);

            await savePhoto({ image, capturedAt });
            confirmSave();

            return 'saved';
        } catch (error) {
            reportUnexpectedError(services, error);

            if (isCameraFailure(error)) {
                setCameraFailureCount((count) => count + 1);
            }

            if (signal?.aborted) {
                return 'canceled';
            }

            publishFailure({ error, recordId: record.id, step });

            return 'failed';
        }
    }

    async function capturePhoto(request) {
        if (pendingCaptureRef.current) {
            return;
        }

        setFailure(null);
        setSavingStep(request.step);
        pendingCaptureRef.current = runCapture(request);
        await pendingCaptureRef.current;
        pendingCaptureRef.current = null;
        setSavingStep(null);
    }

    /**
     * Unmounting the camera would lose a pending photo, so `leaveCamera` waits
     * for it. It does not run after a failure, which the user must see, or when
     * another screen has opened meanwhile.
     */
    async function leaveAfterCapture(leaveCamera) {
        const outcome = await pendingCaptureRef.current;

        if (outcome !== 'failed' && navigation.isFocused()) {
            setFailure(null);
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
