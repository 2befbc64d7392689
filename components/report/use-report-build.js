import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useActions } from '../../lib/store/store-context';

const INITIAL_STATE = { status: 'building', progress: null };

/**
 * Brings the record's PDF up to date while the screen has focus. `status` is
 * 'building', 'ready' or 'failed'. Remount the caller to retry.
 */
export function useReportBuild(recordId) {
    const { prepareReport } = useActions();
    const [state, setState] = useState(INITIAL_STATE);

    useFocusEffect(
        useCallback(() => {
            const controller = new AbortController();

            function updateState(status, progress = null) {
                if (!controller.signal.aborted) {
                    setState({ status, progress });
                }
            }

            prepareReport(recordId, {
                signal: controller.signal,
                onProgress: (progress) => updateState('building', progress),
            }).then(
                () => updateState('ready'),
                () => updateState('failed'),
            );

            return () => controller.abort();
        }, [prepareReport, recordId]),
    );

    return state;
}
