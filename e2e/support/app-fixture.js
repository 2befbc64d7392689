import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './app-page';
import { SIMULATED_ERROR_MESSAGE } from './stand-in-access';

function isLocalUrl(url) {
    const { hostname, protocol } = new URL(url);

    return hostname === 'localhost' || ['blob:', 'data:'].includes(protocol);
}

/** Every test fails on an uncaught error or a request that leaves loopback. */
export const test = baseTest.extend({
    app: async ({ context, page }, runTest) => {
        const externalUrls = [];
        const errors = [];

        await context.route(
            (url) => !isLocalUrl(url),
            (route) => {
                externalUrls.push(route.request().url());

                return route.abort();
            },
        );
        page.on('pageerror', (error) => errors.push(error.message));
        page.on('console', (message) => {
            if (
                message.type() === 'error' &&
                !message.text().includes(SIMULATED_ERROR_MESSAGE)
            ) {
                errors.push(message.text());
            }
        });

        await runTest(new AppPage(page));

        expect({ errors, externalUrls }).toEqual({
            errors: [],
            externalUrls: [],
        });
    },
});
