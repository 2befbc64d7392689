/** Starts at 17:42:10 on Friday 8 January 2027, in UTC−05:00. */
export function createFakeClock() {
    let currentTime = Date.parse('2027-01-08T22:42:10.000Z');
    let utcOffsetMinutes = -300;

    return {
        getTimestamp: () => new Date(currentTime).toISOString(),
        getUtcOffsetMinutes: () => utcOffsetMinutes,

        /** A negative value moves the clock backwards. */
        advanceSeconds(seconds) {
            currentTime += seconds * 1000;
        },

        setUtcOffsetMinutes(minutes) {
            utcOffsetMinutes = minutes;
        },
    };
}
