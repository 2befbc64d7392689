import { useEffect, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { getArchiveContents } from '../../lib/report/archive-contents';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';

/**
 * Checks the record's photos. `contents` is null until the first check ends,
 * and `error` is set when one rejects.
 */
export function useArchiveContents(record, extraPhotosChoice) {
    const services = useServices();
    const { measureArchivePhotos } = useActions();
    const [checkCount, setCheckCount] = useState(1);
    const [{ byteCounts, error }, setOutcome] = useState({});

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;

        measureArchivePhotos(record.id, { signal }).then(
            (result) => setOutcome({ byteCounts: result }),
            (checkError) => {
                reportUnexpectedError(services, checkError);

                if (!signal.aborted) {
                    setOutcome({ error: checkError });
                }
            },
        );

        return () => controller.abort();
    }, [checkCount, measureArchivePhotos, record.id, services]);

    return {
        contents: byteCounts
            ? getArchiveContents(record, byteCounts, extraPhotosChoice)
            : null,
        error,
        repeatCheck: () => setCheckCount((count) => count + 1),
    };
}
