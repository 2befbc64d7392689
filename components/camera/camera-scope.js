import pLimit from 'p-limit';
import { createContext, useState } from 'react';

/**
 * A serial queue for takePicture calls. Unmounting the camera during one loses
 * its photo, so starting a new record over an open camera runs in it too.
 */
export const CameraQueueContext = createContext(null);

/**
 * The last photo's failure and its setter. When a new record replaces an open
 * camera, the new record's camera reports that failure.
 */
export const CaptureFailureContext = createContext(null);

/** Provides the state that outlives a camera screen. */
export function CameraScope({ children }) {
    const [enqueueCameraTask] = useState(() => pLimit(1));
    const failureState = useState(null);

    return (
        <CameraQueueContext value={enqueueCameraTask}>
            <CaptureFailureContext value={failureState}>
                {children}
            </CaptureFailureContext>
        </CameraQueueContext>
    );
}
