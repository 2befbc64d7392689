import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StorageReadError } from '../../lib/domain/errors';
import { throwIfAborted } from '../../lib/report/cancellation';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

/**
 * Builds the ZIP that `contents` describes, and shares it. Unmounting or leaving
 * the screen cancels it. `progress` is null unless the ZIP is being built.
 */
export function useArchiveSharing({
    recordId,
    contents,
    onContentsChange,
    onShared,
}) {
    const { sharing } = useServices();
    const { prepareArchive } = useActions();
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);

    useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

    const action = useAsyncAction(async () => {
        controllerRef.current = new AbortController();
        setProgress({ completedCount: 0, totalCount: contents.photoCount });

        const { signal } = controllerRef.current;
        const { path, photoCount } = await prepareArchive(recordId, {
            includesExtraPhotos: contents.includesExtraPhotos,
            signal,
            onProgress: ({ completedCount }) =>
                setProgress({
                    completedCount,
                    totalCount: contents.photoCount,
                }),
        }).finally(() => setProgress(null));

        throwIfAborted(signal);

        // Only a ZIP with the photo count that the sheet stated is shared.
        if (photoCount !== contents.photoCount) {
            onContentsChange();
            throw new StorageReadError(
                `Expected photoCount ${contents.photoCount}, got ${photoCount}`,
            );
        }

        await openSystemDialog(() =>
            sharing.shareFile(path, 'application/zip'),
        );
        onShared();
    });

    return { ...action, progress };
}
