import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StorageReadError } from '../../lib/domain/errors';
import { throwIfAborted } from '../../lib/report/cancellation';
import { useServices } from '../../lib/store/services-context';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

/**
 * Builds a ZIP with `prepareZip({ onProgress, signal })`, and shares it.
 * Unmounting or leaving the screen cancels it. `progress` is null unless the ZIP
 * is being built.
 */
export function useArchiveSharing({
    prepareZip,
    expectedPhotoCount,
    onContentsChange,
    onShared,
}) {
    const { sharing } = useServices();
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);

    useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

    function handleProgress({ completedCount }) {
        setProgress({ completedCount, totalCount: expectedPhotoCount });
    }

    const action = useAsyncAction(async () => {
        controllerRef.current = new AbortController();
        handleProgress({ completedCount: 0 });

        const { signal } = controllerRef.current;
        const { path, photoCount } = await prepareZip({
            onProgress: handleProgress,
            signal,
        }).finally(() => setProgress(null));

        throwIfAborted(signal);

        // Only a ZIP with the photo count that the sheet stated is shared.
        if (photoCount !== expectedPhotoCount) {
            onContentsChange();
            throw new StorageReadError(
                `Expected photoCount ${expectedPhotoCount}, got ${photoCount}`,
            );
        }

        await openSystemDialog(() =>
            sharing.shareFile(path, 'application/zip'),
        );
        onShared();
    });

    return { ...action, progress };
}
