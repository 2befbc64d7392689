/** Makes calls to a stand-in wait, until the returned function is called. */
export async function pauseService({ page }, serviceName, methodName) {
    await page.evaluate(
        ([service, method]) => {
            const standIn = window.scenekeepServices[service];
            const originalMethod = standIn[method];
            const { promise, resolve } = Promise.withResolvers();

            standIn[method] = (...args) =>
                promise.then(() => originalMethod(...args));
            window.resumeService = resolve;
        },
        [serviceName, methodName],
    );

    return () => page.evaluate(() => window.resumeService());
}

export function rejectDialerCalls({ page }) {
    return page.evaluate(() => {
        window.scenekeepServices.linking.openURL = () =>
            Promise.reject(new Error('No dialer'));
    });
}

export function readStoredRecords({ page }) {
    return page.evaluate(() =>
        Object.entries(localStorage)
            .filter(([key]) => key.startsWith('record:'))
            .map(([, json]) => JSON.parse(json)),
    );
}

export function removeStoredFile({ page }, filePath) {
    return page.evaluate(
        (path) => window.scenekeepServices.fileStorage.remove(path),
        filePath,
    );
}

export const SIMULATED_ERROR_MESSAGE = 'Simulated render error';

export async function failNextCameraRender({ page }) {
    // Expo's development overlay would cover the recovery screen.
    await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
    await page.evaluate((message) => {
        window.scenekeepServices.KeepAwake = () => {
            throw new Error(message);
        };
    }, SIMULATED_ERROR_MESSAGE);
}
