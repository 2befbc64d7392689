import {
    formatOffset,
    formatTimeShift,
    getOffsetSeconds,
    isAddedLater,
} from '../offsets';

test.each([
    [0, '+00:00 after accident'],
    [3599, '+59:59 after accident'],
    [3600, '+1:00:00 after accident'],
    [90_061, '+25:01:01 after accident'],
    [-75, '−01:15 before accident'],
])('formats an offset of %d seconds as %j', (offsetSeconds, expectedLabel) => {
    expect(formatOffset(offsetSeconds)).toBe(expectedLabel);
});

test.each([
    [7200, false],
    [7201, true],
])('at %d seconds, isAddedLater is %s', (offsetSeconds, expectedResult) => {
    expect(isAddedLater({ offsetSeconds })).toBe(expectedResult);
});

test('an offset equals the difference between the two printed times', () => {
    expect(
        getOffsetSeconds(
            '2027-01-08T10:00:00.900Z',
            '2027-01-08T10:00:05.100Z',
        ),
    ).toBe(5);
});

test.each([
    ['2027-01-08T22:43:00Z', '1 minute later'],
    ['2027-01-08T21:22:00Z', '1 hour 20 minutes earlier'],
    ['2027-01-06T22:42:00Z', '2 days earlier'],
    ['1927-01-08T22:42:00Z', 'about 100 years earlier'],
])('describes a shift to %s as %j', (timestamp, expectedText) => {
    expect(formatTimeShift('2027-01-08T22:42:50Z', timestamp)).toBe(
        expectedText,
    );
});
