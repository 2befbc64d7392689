import { clock } from '../clock';

afterEach(() => jest.useRealTimers());

test('getTimestamp returns the current time in UTC', () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T14:05:09+05:45') });

    expect(clock.getTimestamp()).toBe('2027-01-08T08:20:09.000Z');
});

test.each([
    [345, -345],
    [-300, 300],
    [0, 0],
])(
    'getUtcOffsetMinutes returns %i when getTimezoneOffset returns %i',
    (expected, timezoneOffset) => {
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(
            timezoneOffset,
        );

        expect(clock.getUtcOffsetMinutes()).toBe(expected);
    },
);
