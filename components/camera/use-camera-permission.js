import { useEffect, useState } from 'react';
import { useServices } from '../../lib/store/services-context';
import { useAppForeground } from '../navigation/use-app-foreground';

/** Returns null until the system has answered, then a boolean. */
export function useCameraPermission() {
    const { camera } = useServices();
    const [isGranted, setIsGranted] = useState(null);

    useEffect(() => {
        camera
            .requestPermission()
            .then(setIsGranted, () => setIsGranted(false));
    }, [camera]);

    // The user may be returning from the system settings.
    useAppForeground(() => {
        camera.hasPermission().then(setIsGranted, () => setIsGranted(false));
    });

    return isGranted;
}
