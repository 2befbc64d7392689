import { useEffect, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useAppForeground } from '../navigation/use-app-foreground';

/** A rejected `request` counts as a denial, so that the guide can continue. */
function resolvePermission(services, request) {
    return request.catch((error) => {
        reportUnexpectedError(services, error);

        return false;
    });
}

/** Returns null until the permission request settles, then a boolean. */
export function useCameraPermission() {
    const services = useServices();
    const { camera } = services;
    const [isGranted, setIsGranted] = useState(null);

    useEffect(() => {
        resolvePermission(services, camera.requestPermission()).then(
            setIsGranted,
        );
    }, [camera, services]);

    // The user may be returning from the system settings.
    useAppForeground(() => {
        resolvePermission(services, camera.hasPermission()).then(setIsGranted);
    });

    return isGranted;
}
