import {
    formatIsoDate,
    formatTime,
    getAccidentLocalTime,
} from '../domain/local-time';
import { getPhotoLabel } from '../domain/photo-subjects';

// No file name contains text that a user typed.

/** accident-report-2027-01-08-1742.pdf */
function getExportFileName(record, noun, extension) {
    const prefix = record.isPractice ? 'practice' : 'accident';
    const localTime = getAccidentLocalTime(record);
    const date = formatIsoDate(localTime);
    const time = formatTime(localTime).replace(':', '');

    return `${prefix}-${noun}-${date}-${time}.${extension}`;
}

export function getReportFileName(record) {
    return getExportFileName(record, 'report', 'pdf');
}

export function getArchiveFileName(record) {
    return getExportFileName(record, 'photos', 'zip');
}

export function getSavedCopyFileName(record) {
    return getExportFileName(record, 'record', 'zip');
}

/** photo-003-license-plate.jpg, or left-out-001-damage.jpg in a saved copy. */
export function getPhotoFileName(photo) {
    const prefix = photo.isExcluded ? 'left-out' : 'photo';
    const number = String(photo.number).padStart(3, '0');
    const label = getPhotoLabel(photo)
        .toLowerCase()
        .replace(/'/g, '')
        .replace(/[^a-z]+/g, '-');

    return `${prefix}-${number}-${label}.jpg`;
}
