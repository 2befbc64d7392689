import {
    formatLongDate,
    formatUtcOffset,
    toLocalTime,
    toTimestamp,
    toTwelveHourTime,
} from '../local-time';

const TIMESTAMP = '2026-12-31T22:30:00.000Z';

describe.each([
    [345, '2027-01-01T04:15:00', 'UTC+05:45'],
    [-210, '2026-12-31T19:00:00', 'UTC−03:30'],
    [0, '2026-12-31T22:30:00', 'UTC+00:00'],
])(
    'at an offset of %d minutes',
    (utcOffsetMinutes, localTime, expectedLabel) => {
        test('converts a timestamp to local time', () => {
            expect(toLocalTime(TIMESTAMP, { utcOffsetMinutes })).toBe(
                localTime,
            );
        });

        test('converts local time to a timestamp', () => {
            expect(toTimestamp(localTime, { utcOffsetMinutes })).toBe(
                TIMESTAMP,
            );
        });

        test('formats the offset', () => {
            expect(formatUtcOffset(utcOffsetMinutes)).toBe(expectedLabel);
        });
    },
);

test.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['17:42', '5:42 PM'],
])('converts %s to %s', (time, expectedTime) => {
    expect(toTwelveHourTime(time)).toBe(expectedTime);
});

test('spells the weekday and the month', () => {
    expect(formatLongDate('2028-02-29T23:59:59')).toBe(
        'Tuesday 29 February 2028',
    );
});
