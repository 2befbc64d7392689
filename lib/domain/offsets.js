import { padToTwoDigits } from './local-time';

const SECONDS_PER_HOUR = 3600;
const ADDED_LATER_AFTER_SECONDS = 2 * SECONDS_PER_HOUR;

export function getElapsedSeconds(startTimestamp, endTimestamp) {
    const elapsedMs = Date.parse(endTimestamp) - Date.parse(startTimestamp);

    return elapsedMs / 1000;
}

// Whole seconds of each timestamp, so that an offset always equals the
// difference between the two times that the report prints.
export function getOffsetSeconds(accidentAt, capturedAt) {
    return (
        Math.floor(Date.parse(capturedAt) / 1000) -
        Math.floor(Date.parse(accidentAt) / 1000)
    );
}

export function recomputeOffsets(photos, accidentAt) {
    return photos.map((photo) => ({
        ...photo,
        offsetSeconds: getOffsetSeconds(accidentAt, photo.capturedAt),
    }));
}

function formatDuration(totalSeconds) {
    const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
    const minutes = padToTwoDigits(Math.floor(totalSeconds / 60) % 60);
    const seconds = padToTwoDigits(totalSeconds % 60);

    return hours > 0
        ? `${hours}:${minutes}:${seconds}`
        : `${minutes}:${seconds}`;
}

export function formatOffset(offsetSeconds) {
    return offsetSeconds < 0
        ? `−${formatDuration(-offsetSeconds)} before accident`
        : `+${formatDuration(offsetSeconds)} after accident`;
}

export function isAddedLater({ offsetSeconds }) {
    return offsetSeconds > ADDED_LATER_AFTER_SECONDS;
}
