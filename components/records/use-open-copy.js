import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { waitForTimeout } from '../../lib/domain/event-loop';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { DOUBLE_TAP_MS } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

// File providers label a ZIP inconsistently.
const ZIP_MIME_TYPES = [
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
];

/**
 * Picks a saved copy and stages it. `state` is null, or has one of `progress`,
 * `stagedCopy` and `error`. Closing it or leaving the screen discards the copy.
 */
export function useOpenCopy() {
    const services = useServices();
    const { discardStagedCopy, stageSavedCopy } = useActions();
    const controllerRef = useRef(null);
    const [state, setState] = useState(null);

    const closeCopy = useCallback(() => {
        controllerRef.current?.abort();
        setState(null);
    }, []);

    useFocusEffect(useCallback(() => closeCopy, [closeCopy]));

    async function pickAndStageCopy(signal) {
        function updateState(nextState) {
            if (!signal.aborted) {
                setState(nextState);
            }
        }

        try {
            const pickedFile = await openSystemDialog(() =>
                services.filePicker.pickFile(ZIP_MIME_TYPES),
            );

            if (pickedFile === null) {
                return;
            }

            updateState({ progress: { completedCount: 0, totalCount: 0 } });

            const stagedCopy = await stageSavedCopy(pickedFile, {
                onProgress: (progress) => updateState({ progress }),
                signal,
            });

            signal.addEventListener('abort', () =>
                discardStagedCopy(stagedCopy),
            );
            updateState({ stagedCopy });
        } catch (error) {
            reportUnexpectedError(services, error);
            updateState({ error });
        }
    }

    // Only a double tap is ignored. Android's picker can stay pending forever
    // after the activity is destroyed, and must not disable the button.
    const { runAction: openCopy } = useAsyncAction(() => {
        closeCopy();
        controllerRef.current = new AbortController();
        pickAndStageCopy(controllerRef.current.signal);

        return waitForTimeout(DOUBLE_TAP_MS);
    });

    return { closeCopy, openCopy, state };
}
