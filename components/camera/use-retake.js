import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useActions } from '../../lib/store/store-context';
import { useRecord } from '../navigation/record-scope';
import { useRetainedValue } from '../navigation/use-retained-value';

/** Returns null unless the route's retakePhotoId param asks for a retake. */
export function useRetake(capture, onEnd) {
    const { retakePhoto } = useActions();
    const isFocused = useIsFocused();
    const { retakePhotoId } = useRoute().params;
    const listedPhoto = useRecord().photos.find(
        ({ id }) => id === retakePhotoId,
    );
    const photo = useRetainedValue(listedPhoto);
    const controllerRef = useRef(null);
    const isReplaced = Boolean(retakePhotoId) && !listedPhoto;
    const handleEnd = useEffectEvent(onEnd);

    // Ends a retake that was saved while another screen had the focus.
    useEffect(() => {
        if (isReplaced && isFocused) {
            handleEnd();
        }
    }, [isFocused, isReplaced]);

    function captureReplacement(viewfinder) {
        // A repeated shutter press must not replace the pending controller.
        controllerRef.current ??= new AbortController();

        const { signal } = controllerRef.current;

        capture.capturePhoto({
            viewfinder,
            step: photo.step,
            signal,
            savePhoto: (picture) => retakePhoto(photo, { ...picture, signal }),
        });
        capture.leaveAfterCapture(onEnd);
    }

    function cancelRetake() {
        controllerRef.current?.abort();
        controllerRef.current = null;
        capture.clearFailure();
        capture.leaveAfterCapture(onEnd);
    }

    return retakePhotoId ? { photo, cancelRetake, captureReplacement } : null;
}
