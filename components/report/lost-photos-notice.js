import { useEffect, useState } from 'react';
import { reportUnexpectedError } from '../../lib/domain/errors';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';
import { useRecord } from '../navigation/record-scope';
import { describeMissingPhotos } from './report-labels';

/** Verifying every checksum takes seconds, so the preview does not wait for it. */
function useLostPhotoNumbers(recordId) {
    const services = useServices();
    const { findLostPhotoNumbers } = useActions();
    const [photoNumbers, setPhotoNumbers] = useState([]);

    useEffect(() => {
        const controller = new AbortController();

        findLostPhotoNumbers(recordId, { signal: controller.signal }).then(
            setPhotoNumbers,
            (error) => reportUnexpectedError(services, error),
        );

        return () => controller.abort();
    }, [findLostPhotoNumbers, recordId, services]);

    return photoNumbers;
}

function describeCopies(copyCount, lostCount) {
    if (copyCount === 0) {
        return undefined;
    }

    return copyCount === lostCount
        ? 'The report still has a smaller copy.'
        : `The report still has a smaller copy of ${copyCount} of them.`;
}

/** Names the photos that the report lacks, or has only as a reduced copy. */
export function LostPhotosNotice() {
    const { id, pdfSummary } = useRecord();
    const { missingPhotoNumbers } = pdfSummary;
    const lostPhotoNumbers = useLostPhotoNumbers(id);
    const photoNumbers = [
        ...new Set([...missingPhotoNumbers, ...lostPhotoNumbers]),
    ].sort((first, second) => first - second);
    const copyCount = photoNumbers.length - missingPhotoNumbers.length;

    if (photoNumbers.length === 0) {
        return null;
    }

    return (
        <Notice
            tone="accent"
            title={describeMissingPhotos(photoNumbers)}
            message={describeCopies(copyCount, photoNumbers.length)}
        />
    );
}
