const { chromium } = require('@playwright/test');
const which = require('which');

const EXECUTABLE_NAMES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    'chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const MISSING_CHROMIUM_MESSAGE =
    'Chromium or Chrome was not found. Add it to PATH or set CHROMIUM_PATH.';

/** Returns the executable's path, or undefined. */
function findChromium() {
    const configuredPath = process.env.CHROMIUM_PATH;

    return (configuredPath ? [configuredPath] : EXECUTABLE_NAMES)
        .map((name) => which.sync(name, { nothrow: true }))
        .find(Boolean);
}

async function launchChromium(options) {
    const executablePath = findChromium();

    if (!executablePath) {
        throw new Error(MISSING_CHROMIUM_MESSAGE);
    }

    return chromium.launch({ executablePath, ...options });
}

/** Resolves with PDF bytes. The HTML can run no script and reach no network. */
async function printHtml(browser, html) {
    const page = await browser.newPage({
        javaScriptEnabled: false,
        offline: true,
    });

    try {
        await page.setContent(html, { timeout: 0 });

        return await page.pdf({
            preferCSSPageSize: true,
            printBackground: true,
        });
    } finally {
        await page.close();
    }
}

module.exports = {
    findChromium,
    launchChromium,
    MISSING_CHROMIUM_MESSAGE,
    printHtml,
};
