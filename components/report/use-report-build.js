import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';

const INITIAL_STATE = {
    status: 'building',
    progress: { completedCount: 0, totalCount: 0 },
};

/**
 * Brings the record's PDF up to date while the screen has focus. `status` is
 * 'building' with `progress`, 'ready', or 'failed' with `error`. Remount the
 * caller to retry.
 */
export function useReportBuild(recordId) {
    const services = useServices();
    const { pauseReportCopies, prepareReport } = useActions();
    const [state, setState] = useState(INITIAL_STATE);

    useEffect(() => pauseReportCopies(recordId), [pauseReportCopies, recordId]);

    useFocusEffect(
        useCallback(() => {
            const controller = new AbortController();

            function updateState(nextState) {
                if (!controller.signal.aborted) {
                    setState(nextState);
                }
            }

            prepareReport(recordId, {
                signal: controller.signal,
                onProgress: (progress) =>
                    updateState({ status: 'building', progress }),
            }).then(
                () => updateState({ status: 'ready' }),
                (error) => {
                    reportUnexpectedError(services, error);
                    updateState({ status: 'failed', error });
                },
            );

            return () => controller.abort();
        }, [prepareReport, recordId, services]),
    );

    return state;
}
