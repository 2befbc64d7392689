import { SAFETY_STEP } from './capture-steps';
import { EMPTY_PROFILE } from './profile';

export const EMPTY_DRIVER = {
    name: '',
    phone: '',
    address: '',
    licenseNumber: '',
    insurer: '',
    policyNumber: '',
};

export const EMPTY_VEHICLE = { make: '', model: '', color: '', plate: '' };

export const NO_PDF = { pdfPath: null, pdfBuiltAt: null, pdfSummary: null };

export function createRecord({
    id,
    isPractice,
    createdAt,
    utcOffsetMinutes,
    profile,
}) {
    return {
        id,
        revision: 1,
        isPractice,
        status: 'capturing',
        currentStep: SAFETY_STEP,
        accidentAt: createdAt,
        accidentAtEdited: null,
        utcOffsetMinutes,
        createdAt,
        updatedAt: createdAt,
        safety: { injured: null, safePlace: null, callTapped: false },
        myDetails: profile ?? { ...EMPTY_PROFILE, updatedAt: createdAt },
        otherDriver: EMPTY_DRIVER,
        otherVehicle: EMPTY_VEHICLE,
        additionalParties: [],
        witnesses: [],
        people: [],
        police: {
            agency: '',
            reportNumber: '',
            officerName: '',
            badgeNumber: '',
        },
        locationText: '',
        notes: '',
        photos: [],
        ...NO_PDF,
    };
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

/** True when a field, at any depth, is neither empty nor null. */
export function hasAnyValue(fields) {
    return Object.values(fields).some((value) =>
        value instanceof Object ? hasAnyValue(value) : Boolean(value),
    );
}

export function sortNewestFirst(records) {
    return [...records].sort(
        (first, second) =>
            Date.parse(second.accidentAt) - Date.parse(first.accidentAt),
    );
}
