import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { getImportTitle, isFullyImported } from './import-messages';

const INITIAL_STATE = { phase: 'picking' };

/**
 * Starts an import on mounting, and stops it on unmounting. `onComplete` is
 * called when there is no result to show. `state.phase` is 'picking',
 * 'confirming' (a recovered selection), 'saving' or 'ended'.
 */
export function usePhotoImport(recordId, onComplete) {
    const { screenReader } = useServices();
    const { importPhotos, pauseReportCopies } = useActions();
    const [attemptNumber, setAttemptNumber] = useState(1);
    const [state, setState] = useState(INITIAL_STATE);

    const handleResult = useEffectEvent((result) => {
        if (isFullyImported(result)) {
            screenReader.announce(getImportTitle(result));
            onComplete();
        } else {
            setState({ phase: 'ended', result });
        }
    });

    // Resizing for the report would hold a second decoded photo in memory.
    useEffect(() => pauseReportCopies(recordId), [pauseReportCopies, recordId]);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        let isMounted = true;

        function stopImport() {
            controller.abort();
        }

        function confirmRecovery(photoCount) {
            return new Promise((resolve) => {
                function handleAnswer(isConfirmed) {
                    setState(INITIAL_STATE);
                    resolve(isConfirmed);
                }

                signal.addEventListener('abort', () => resolve(false));
                setState({
                    phase: 'confirming',
                    photoCount,
                    onAnswer: handleAnswer,
                });
            });
        }

        importPhotos(recordId, {
            signal,
            confirmRecovery,
            onProgress: (progress) =>
                setState({ phase: 'saving', progress, onStop: stopImport }),
        }).then((result) => isMounted && handleResult(result));

        return () => {
            isMounted = false;
            stopImport();
        };
    }, [attemptNumber, importPhotos, recordId]);

    function restartImport() {
        setState(INITIAL_STATE);
        setAttemptNumber(attemptNumber + 1);
    }

    return { state, restartImport };
}
