import { useState } from 'react';
import { useServices } from '../../lib/store/services-context';
import { useAppStore } from '../../lib/store/store-context';

export function useDialer() {
    const { linking } = useServices();
    const { emergencyNumber } = useAppStore((state) => state.settings);
    const [hasFailed, setHasFailed] = useState(false);

    // No guard against repeated taps: a pending call must not block a retry.
    function openDialer() {
        setHasFailed(false);
        linking.openURL(`tel:${emergencyNumber}`).catch(() => {
            // Expected on a tablet, and after a canceled call prompt on iOS.
            setHasFailed(true);
        });
    }

    return { emergencyNumber, hasFailed, openDialer };
}
