import { useEffect, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';

/**
 * Checks a record's photos. `byteCounts`, from measurePhotos, is undefined until
 * the first check ends, and `error` is set when one rejects.
 */
export function useArchiveCheck(recordId) {
    const services = useServices();
    const { measurePhotos } = useActions();
    const [checkCount, setCheckCount] = useState(1);
    const [{ byteCounts, error }, setOutcome] = useState({});

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;

        measurePhotos(recordId, { signal }).then(
            (result) => setOutcome({ byteCounts: result }),
            (checkError) => {
                reportUnexpectedError(services, checkError);

                if (!signal.aborted) {
                    setOutcome({ error: checkError });
                }
            },
        );

        return () => controller.abort();
    }, [checkCount, measurePhotos, recordId, services]);

    return {
        byteCounts,
        error,
        repeatCheck: () => setCheckCount((count) => count + 1),
    };
}
