// A local time is a wall-clock reading, 'YYYY-MM-DDTHH:MM:SS'. Formatting is
// arithmetic, because Intl's output differs between iOS and Android.

export const MILLISECONDS_PER_MINUTE = 60_000;

const WEEKDAY_NAMES = [
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
];

const MONTH_NAMES = [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
];

export function padToTwoDigits(number) {
    return String(number).padStart(2, '0');
}

/** Pass the record, whose offset applies wherever the phone is later. */
export function toLocalTime(timestamp, { utcOffsetMinutes }) {
    const offsetMs = utcOffsetMinutes * MILLISECONDS_PER_MINUTE;

    return new Date(Date.parse(timestamp) + offsetMs)
        .toISOString()
        .slice(0, 19);
}

export function toTimestamp(localTime, { utcOffsetMinutes }) {
    const offsetMs = utcOffsetMinutes * MILLISECONDS_PER_MINUTE;

    return new Date(Date.parse(`${localTime}Z`) - offsetMs).toISOString();
}

export function getAccidentLocalTime(record) {
    return toLocalTime(record.accidentAt, record);
}

/** 2027-01-08 */
export function formatIsoDate(localTime) {
    return localTime.slice(0, 10);
}

/** The date in the phone's time zone. */
export function getToday(clock) {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();

    return formatIsoDate(
        toLocalTime(clock.getTimestamp(), { utcOffsetMinutes }),
    );
}

function getDateParts(localTime) {
    const date = new Date(`${formatIsoDate(localTime)}T00:00:00Z`);

    return {
        weekday: WEEKDAY_NAMES[date.getUTCDay()],
        day: date.getUTCDate(),
        month: MONTH_NAMES[date.getUTCMonth()],
        year: date.getUTCFullYear(),
    };
}

/** 8 Jan 2027. Also accepts a date without a time. */
export function formatDate(localTime) {
    const { day, month, year } = getDateParts(localTime);

    return `${day} ${month.slice(0, 3)} ${year}`;
}

/** Fri 8 Jan 2027 */
export function formatWeekdayDate(localTime) {
    const { weekday } = getDateParts(localTime);

    return `${weekday.slice(0, 3)} ${formatDate(localTime)}`;
}

/** Friday 8 January 2027 */
export function formatLongDate(localTime) {
    const { weekday, day, month, year } = getDateParts(localTime);

    return `${weekday} ${day} ${month} ${year}`;
}

/** 17:42 */
export function formatTime(localTime) {
    return localTime.slice(11, 16);
}

/** 17:42:10 */
export function formatTimeWithSeconds(localTime) {
    return localTime.slice(11, 19);
}

/** 8 Jan 2027, 17:42:10 */
export function formatDateTime(localTime) {
    return `${formatDate(localTime)}, ${formatTimeWithSeconds(localTime)}`;
}

/** Converts 17:42 to 5:42 PM. */
export function toTwelveHourTime(time) {
    const [hours, minutes] = time.split(':').map(Number);
    const period = hours < 12 ? 'AM' : 'PM';

    return `${hours % 12 || 12}:${padToTwoDigits(minutes)} ${period}`;
}

/** UTC−05:00 */
export function formatUtcOffset(utcOffsetMinutes) {
    const sign = utcOffsetMinutes < 0 ? '−' : '+';
    const totalMinutes = Math.abs(utcOffsetMinutes);
    const hours = padToTwoDigits(Math.floor(totalMinutes / 60));

    return `UTC${sign}${hours}:${padToTwoDigits(totalMinutes % 60)}`;
}
