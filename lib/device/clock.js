export const clock = {
    getTimestamp() {
        return new Date().toISOString();
    },

    getUtcOffsetMinutes() {
        // Unary negation would return -0 in UTC.
        return 0 - new Date().getTimezoneOffset();
    },
};
