import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { useAsyncAction } from '../design-system/use-async-action';

/** Builds and shares the ZIP. Unmounting or leaving the screen cancels it. */
export function useArchiveSharing({ recordId, includesExtraPhotos, onShared }) {
    const { sharing } = useServices();
    const { prepareArchive } = useActions();
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);
    const [missingPhotoNumbers, setMissingPhotoNumbers] = useState([]);

    useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

    const action = useAsyncAction(async () => {
        controllerRef.current = new AbortController();
        setProgress(null);

        const { signal } = controllerRef.current;
        const archive = await prepareArchive(recordId, {
            includesExtraPhotos,
            signal,
            onProgress: setProgress,
        });

        setMissingPhotoNumbers(archive.missingPhotoNumbers);

        if (archive.photoCount > 0 && !signal.aborted) {
            await sharing.shareFile(archive.path, 'application/zip');
        }

        // Otherwise the sheet stays open to say which photos the ZIP lacks.
        if (archive.missingPhotoNumbers.length === 0) {
            onShared();
        }
    });

    return { ...action, missingPhotoNumbers, progress };
}
