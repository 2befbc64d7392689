import { useState } from 'react';
import { isCapturing } from '../../lib/domain/record';
import { isSameScene } from '../../lib/domain/scene-duration';
import { useServices } from '../../lib/store/services-context';
import { useRecord } from '../navigation/record-scope';
import { useAppForeground } from '../navigation/use-app-foreground';

/**
 * An old record must not receive a new accident's photos unnoticed. The banner
 * becomes visible when the user returns over an hour after the guide began, or
 * after a finished record's camera was opened.
 */
export function useResumeBanner(isInitiallyVisible = false) {
    const { clock } = useServices();
    const record = useRecord();
    const [openedAt] = useState(() => clock.getTimestamp());
    const [isVisible, setIsVisible] = useState(isInitiallyVisible);

    useAppForeground(() => {
        const startedAt = isCapturing(record) ? record.createdAt : openedAt;

        if (!isSameScene(startedAt, clock.getTimestamp())) {
            setIsVisible(true);
        }
    });

    return { isVisible, dismiss: () => setIsVisible(false) };
}
