function createZoneOffsetReader(timeZone) {
    // The Swedish locale formats as ISO 8601.
    const format = new Intl.DateTimeFormat('sv-SE', {
        dateStyle: 'short',
        timeStyle: 'medium',
        timeZone,
    });

    return (date) => {
        const localMinutes = Math.floor(
            Date.parse(`${format.format(date)}Z`) / 60_000,
        );

        return localMinutes - Math.floor(date.getTime() / 60_000);
    };
}

const readNewYorkOffset = createZoneOffsetReader('America/New_York');

/** Starts at 17:42:10 on Friday 8 January 2027, in New York (UTC−05:00). */
export function createFakeClock() {
    let currentTime = Date.parse('2027-01-08T22:42:10.000Z');
    let readOffset = readNewYorkOffset;

    return {
        getTimestamp: () => new Date(currentTime).toISOString(),
        getUtcOffsetMinutes: (timestamp = currentTime) =>
            readOffset(new Date(timestamp)),

        /** A negative value moves the clock backwards. */
        advanceSeconds(seconds) {
            currentTime += seconds * 1000;
        },

        setTimestamp(timestamp) {
            currentTime = Date.parse(timestamp);
        },

        /** `timeZone` is an IANA name. */
        setTimeZone(timeZone) {
            readOffset = createZoneOffsetReader(timeZone);
        },

        /** Selects a zone without daylight saving time. */
        setUtcOffsetMinutes(minutes) {
            readOffset = () => minutes;
        },
    };
}
