import pLimit from 'p-limit';
import { createContext, useState } from 'react';

/**
 * A serial queue for takePicture calls. Unmounting the camera during one loses
 * its photo, so starting a new record over an open camera runs in it too.
 */
export const CameraQueueContext = createContext(null);

export function CameraQueueScope({ children }) {
    const [enqueueCameraTask] = useState(() => pLimit(1));

    return (
        <CameraQueueContext value={enqueueCameraTask}>
            {children}
        </CameraQueueContext>
    );
}
