export const SIMULATED_ERROR_MESSAGE = 'Simulated failure';

// Expo's development overlay would cover the screen after a reported error.
function hideErrorOverlay(page) {
    return page.addStyleTag({
        content: 'body > :not(#root) { display: none }',
    });
}

/** Makes calls to a stand-in wait, until the returned function is called. */
export async function pauseService({ page }, serviceName, methodName) {
    const resumeCalls = await page.evaluateHandle(
        ([service, method]) => {
            const standIn = window.scenekeepServices[service];
            const originalMethod = standIn[method];
            const { promise, resolve } = Promise.withResolvers();

            standIn[method] = (...args) =>
                promise.then(() => originalMethod(...args));

            return resolve;
        },
        [serviceName, methodName],
    );

    return () => resumeCalls.evaluate((resume) => resume());
}

/**
 * Makes calls to a stand-in reject, until the returned function is called. The
 * app treats the `errorName` 'TypeError' as a defect.
 */
export async function failService(
    { page },
    serviceName,
    methodName,
    errorName = 'Error',
) {
    const restoreMethod = await page.evaluateHandle(
        ([service, method, name, message]) => {
            const standIn = window.scenekeepServices[service];
            const originalMethod = standIn[method];

            standIn[method] = () => Promise.reject(new window[name](message));

            return () => {
                standIn[method] = originalMethod;
            };
        },
        [serviceName, methodName, errorName, SIMULATED_ERROR_MESSAGE],
    );

    await hideErrorOverlay(page);

    return () => restoreMethod.evaluate((restore) => restore());
}

export function rejectDialerCalls(app) {
    return failService(app, 'linking', 'openURL');
}

/** Unlike a reload, it keeps the changes to the stand-ins. It adds one record. */
export async function relaunchToHome(app) {
    await app.pressControl('Launch from shortcut');
    await app.pressButtons('Close', 'Finish now', 'Done for now');
}

export function setStoredValues({ page }, valuesByKey) {
    return page.evaluate((values) => {
        Object.assign(localStorage, values);
    }, valuesByKey);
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

export async function failNextCameraRender({ page }) {
    await hideErrorOverlay(page);
    await page.evaluate((message) => {
        window.scenekeepServices.KeepAwake = () => {
            throw new Error(message);
        };
    }, SIMULATED_ERROR_MESSAGE);
}
