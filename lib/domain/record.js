import { SAFETY_STEP } from './capture-steps';
import { recordSchema } from './record-schema';

export const NO_PDF = { pdfPath: null, pdfBuiltAt: null, pdfSummary: null };

export function createRecord({
    id,
    isPractice,
    createdAt,
    utcOffsetMinutes,
    profile,
}) {
    return recordSchema.parse({
        id,
        revision: 1,
        isPractice,
        status: 'capturing',
        currentStep: SAFETY_STEP,
        accidentAt: createdAt,
        utcOffsetMinutes,
        createdAt,
        updatedAt: createdAt,
        myDetails: profile ?? { updatedAt: createdAt },
    });
}

function getStatus({ currentStep, otherDriver, otherVehicle }) {
    if (currentStep !== null) {
        return 'capturing';
    }

    return otherDriver.name && otherVehicle.plate
        ? 'complete'
        : 'needs_details';
}

/** Every change to a record goes through this function. */
export function reviseRecord(record, changes, updatedAt) {
    const changedRecord = { ...record, ...changes };

    return {
        ...changedRecord,
        status: getStatus(changedRecord),
        revision: record.revision + 1,
        updatedAt,
    };
}

// Timestamps cannot decide this, because the clock can move backwards.
export function isPdfCurrent(record) {
    return record.pdfSummary?.revision === record.revision;
}

export function isCapturing(record) {
    return record.status === 'capturing';
}

export function hasAnswersOrPhotos(record) {
    return record.safety.injured !== null || record.photos.length > 0;
}

/** The photos, witnesses, people and further vehicles, in one array. */
export function getAllListItems(record) {
    return Object.values(record).filter(Array.isArray).flat();
}

export function formatShortId(record) {
    return record.id.slice(0, 8).toUpperCase();
}

export function sortNewestFirst(records) {
    return [...records].sort(
        (first, second) =>
            Date.parse(second.accidentAt) - Date.parse(first.accidentAt),
    );
}
