import { formatOffset, getOffsetSeconds, isAddedLater } from '../offsets';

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
