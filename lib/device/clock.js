function getTimestamp() {
    return new Date().toISOString();
}

function getUtcOffsetMinutes(timestamp = getTimestamp()) {
    // A historical offset can include seconds. Unary negation returns -0 in UTC.
    return 0 - Math.round(new Date(timestamp).getTimezoneOffset());
}

export const clock = { getTimestamp, getUtcOffsetMinutes };
