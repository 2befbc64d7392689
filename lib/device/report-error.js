/** System logs are outside the app's private storage, so a release logs nothing. */
export function reportError(error) {
    if (__DEV__) {
        // eslint-disable-next-line no-console
        console.error(error);
    }
}
