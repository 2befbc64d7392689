import { use, useEffect, useEffectEvent } from 'react';
import { CameraQueueContext } from '../components/camera/camera-scope';
import { useServices } from '../lib/store/services-context';
import { useActions } from '../lib/store/store-context';

/** Starts a record when the icon shortcut is used while the app is running. */
export function useShortcut(onRecordStarted) {
    const { shortcut } = useServices();
    const { startRecord } = useActions();
    const enqueueCameraTask = use(CameraQueueContext);
    const handleShortcut = useEffectEvent(() =>
        onRecordStarted(startRecord({ isPractice: false })),
    );

    useEffect(
        () => shortcut.subscribe(() => enqueueCameraTask(handleShortcut)),
        [enqueueCameraTask, shortcut],
    );
}
