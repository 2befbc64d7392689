import { MILLISECONDS_PER_MINUTE, padToTwoDigits } from './local-time';
import { formatCount } from './text-format';

const SECONDS_PER_HOUR = 3600;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_YEAR = 365 * MINUTES_PER_DAY;
const ADDED_LATER_THRESHOLD_SECONDS = 2 * SECONDS_PER_HOUR;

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

/** Null for an imported photo, which has no `capturedAt`. */
export function getPhotoOffsetSeconds({ capturedAt }, accidentAt) {
    return capturedAt === null
        ? null
        : getOffsetSeconds(accidentAt, capturedAt);
}

export function recomputeOffsets(photos, accidentAt) {
    return photos.map((photo) => ({
        ...photo,
        offsetSeconds: getPhotoOffsetSeconds(photo, accidentAt),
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
    return offsetSeconds > ADDED_LATER_THRESHOLD_SECONDS;
}

function formatMinutes(totalMinutes) {
    if (totalMinutes >= MINUTES_PER_YEAR) {
        return `about ${formatCount(Math.round(totalMinutes / MINUTES_PER_YEAR), 'year')}`;
    }

    return [
        [Math.floor(totalMinutes / MINUTES_PER_DAY), 'day'],
        [Math.floor(totalMinutes / 60) % 24, 'hour'],
        [totalMinutes % 60, 'minute'],
    ]
        .filter(([count]) => count > 0)
        .map(([count, unit]) => formatCount(count, unit))
        .join(' ');
}

/** 1 hour 20 minutes earlier. Ignores seconds, which no screen shows. */
export function formatTimeShift(oldTimestamp, newTimestamp) {
    const minutes =
        Math.floor(Date.parse(newTimestamp) / MILLISECONDS_PER_MINUTE) -
        Math.floor(Date.parse(oldTimestamp) / MILLISECONDS_PER_MINUTE);

    return `${formatMinutes(Math.abs(minutes))} ${minutes < 0 ? 'earlier' : 'later'}`;
}
