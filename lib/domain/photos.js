import { DOCUMENT_STEPS, EXTRA_STEP } from './capture-steps';

export const MAX_PHOTOS_PER_STEP = 20;
export const MAX_PHOTOS_PER_RECORD = 200;

export function getStepPhotos(record, steps) {
    return record.photos.filter((photo) => steps.includes(photo.step));
}

export function countStepPhotos(record, step) {
    return getStepPhotos(record, [step]).length;
}

/** @returns {'record' | 'step' | null} */
export function getReachedLimit(record, step) {
    if (record.photos.length >= MAX_PHOTOS_PER_RECORD) {
        return 'record';
    }

    // Without this exemption, eight steps could never reach the record limit.
    if (step === EXTRA_STEP) {
        return null;
    }

    return countStepPhotos(record, step) >= MAX_PHOTOS_PER_STEP ? 'step' : null;
}

function isDocumentPhoto(photo) {
    return DOCUMENT_STEPS.includes(photo.step);
}

// An extra photo can be of anything, including a license.
function canShowDocument(photo) {
    return isDocumentPhoto(photo) || photo.step === EXTRA_STEP;
}

/** The photo that stands for a record in lists and on the report's cover. */
export function findCoverPhoto(photos) {
    return (
        photos.find((photo) => photo.step === 'scene_wide') ??
        photos.find((photo) => !canShowDocument(photo))
    );
}

/** The photos that the report prints, each with its printed `number`. */
export function getReportPhotos(record) {
    return record.photos
        .filter((photo) => !photo.isExcluded)
        .map((photo, index) => ({ ...photo, number: index + 1 }));
}

/** Documents leave the phone only in the PDF, never in the ZIP archive. */
export function getArchivePhotos(record, { includesExtraPhotos }) {
    const isOmitted = includesExtraPhotos ? isDocumentPhoto : canShowDocument;

    return getReportPhotos(record).filter((photo) => !isOmitted(photo));
}
