import { EXTRA_STEP } from './capture-steps';
import {
    canShowDocument,
    getPhotoKind,
    hasKind,
    isDocumentPhoto,
    isImported,
    isPaperwork,
} from './photo-subjects';

export const MAX_PHOTOS_PER_STEP = 20;
export const MAX_PHOTOS_PER_RECORD = 200;

export function getPhotosOfKinds(record, kinds) {
    return record.photos.filter((photo) => hasKind(photo, kinds));
}

export function countStepPhotos(record, step) {
    return record.photos.filter((photo) => photo.step === step).length;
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

/** The photo for a record's list thumbnail and its report's cover. */
export function findCoverPhoto(photos) {
    return (
        photos.find((photo) => getPhotoKind(photo) === 'scene_wide') ??
        photos.find((photo) => !canShowDocument(photo))
    );
}

export function getCameraPhotos(photos) {
    return photos.filter((photo) => !isImported(photo));
}

export function getImportedPhotos(photos) {
    return photos.filter(isImported);
}

function sortCameraPhotosFirst(photos) {
    return [...getCameraPhotos(photos), ...getImportedPhotos(photos)];
}

/**
 * The photos that the report prints, each with its printed `number`, in page
 * order: camera photos, imported photos, then paperwork.
 */
export function getReportPhotos(record) {
    const photos = sortCameraPhotosFirst(record.photos).filter(
        (photo) => !photo.isExcluded,
    );

    return [
        ...photos.filter((photo) => !isPaperwork(photo)),
        ...photos.filter(isPaperwork),
    ].map((photo, index) => ({ ...photo, number: index + 1 }));
}

/**
 * Every photo as the screens list them: the timeline, then imported photos.
 * Each has its `number` in the report, which is null when it is left out.
 */
export function getListedPhotos(record) {
    const numbers = new Map(
        getReportPhotos(record).map(({ id, number }) => [id, number]),
    );

    return sortCameraPhotosFirst(record.photos).map((photo) => ({
        ...photo,
        number: numbers.get(photo.id) ?? null,
    }));
}

export function formatPhotoNumber({ number }) {
    return `Photo ${number}`;
}

/** The rows of the report's evidence timeline, in capture order. */
export function getTimelinePhotos(record) {
    return getCameraPhotos(getListedPhotos(record)).filter(
        (photo) => !photo.isExcluded,
    );
}

/** Documents leave the phone only in the PDF, never in the ZIP archive. */
export function getArchivePhotos(record, { includesExtraPhotos }) {
    const isOmitted = includesExtraPhotos ? isDocumentPhoto : canShowDocument;

    return getReportPhotos(record).filter((photo) => !isOmitted(photo));
}
