import { CAPTURE_STEPS } from '../domain/capture-steps';
import {
    formatIsoDate,
    formatTime,
    getAccidentLocalTime,
} from '../domain/local-time';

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

/** photo-003-license-plate.jpg */
export function getPhotoFileName({ number, step }) {
    const label = CAPTURE_STEPS[step].label.toLowerCase().replace(/ /g, '-');

    return `photo-${String(number).padStart(3, '0')}-${label}.jpg`;
}
