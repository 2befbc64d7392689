import { useState } from 'react';
import { useServices } from '../../lib/store/services-context';
import { useAppStore } from '../../lib/store/store-context';
import { openSystemDialog } from '../navigation/open-system-dialog';

export function useDialer() {
    const { linking } = useServices();
    const { emergencyNumber } = useAppStore((state) => state.settings);
    const [hasFailed, setHasFailed] = useState(false);

    // No guard against repeated taps: a pending call must not block a retry.
    function openDialer() {
        setHasFailed(false);
        openSystemDialog(() => linking.openURL(`tel:${emergencyNumber}`)).catch(
            () => setHasFailed(true),
        );
    }

    return { emergencyNumber, hasFailed, openDialer };
}
