const reportedErrors = [];

export function reportError(error) {
    reportedErrors.push(error);
}

/** An error that a test does not take fails that test. */
export function takeReportedErrors() {
    return reportedErrors.splice(0);
}
