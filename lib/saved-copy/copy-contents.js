import { canShowDocument, isDocumentPhoto } from '../domain/photo-subjects';
import { getReportPhotos } from '../domain/photos';
import { MAX_ENTRY_BYTES, MAX_TOTAL_BYTES } from './limits';

// Both functions take a record whose PDF is current.

/**
 * The report's photos with their printed `number`, then the photos that are
 * left out of it, numbered from 1. A photo that may show a document is included
 * only when the PDF prints it.
 */
export function getCopyPhotos(record) {
    const { missingPhotoNumbers } = record.pdfSummary;
    const reportPhotos = getReportPhotos(record).filter(
        (photo) =>
            !canShowDocument(photo) ||
            !missingPhotoNumbers.includes(photo.number),
    );
    const excludedPhotos = record.photos
        .filter((photo) => photo.isExcluded && !canShowDocument(photo))
        .map((photo, index) => ({ ...photo, number: index + 1 }));

    return [...reportPhotos, ...excludedPhotos];
}

/** What a saved copy will hold. `byteCounts` comes from measurePhotos. */
export function getCopyContents(record, byteCounts) {
    const photos = getCopyPhotos(record).filter(({ id }) => byteCounts[id]);
    const copiedIds = new Set(photos.map(({ id }) => id));
    const omittedDocumentCount = record.photos.filter(
        (photo) => photo.isExcluded && canShowDocument(photo),
    ).length;
    const byteCount = photos.reduce(
        (total, { id }) => total + byteCounts[id],
        record.pdfSummary.byteCount,
    );

    return {
        byteCount,
        photoCount: photos.length,
        hasDocumentPhotos: photos.some(isDocumentPhoto),
        excludedPhotoCount: photos.filter((photo) => photo.isExcluded).length,
        omittedDocumentCount,
        missingPhotoCount:
            record.photos.length - photos.length - omittedDocumentCount,
        // A photo that is left out of the report has no number.
        missingPhotoNumbers: getReportPhotos(record)
            .filter(({ id }) => !copiedIds.has(id))
            .map(({ number }) => number),
        // Such a copy would be refused when it is opened.
        isTooLarge:
            record.pdfSummary.byteCount > MAX_ENTRY_BYTES ||
            byteCount > MAX_TOTAL_BYTES,
    };
}
