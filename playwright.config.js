const { defineConfig } = require('@playwright/test');
const {
    findChromium,
    MISSING_CHROMIUM_MESSAGE,
} = require('./dev/server/chromium');

const port = Number(process.env.E2E_PORT ?? 8097);
const executablePath = findChromium();

if (!executablePath) {
    throw new Error(MISSING_CHROMIUM_MESSAGE);
}

module.exports = defineConfig({
    testDir: 'e2e',
    outputDir: 'output/e2e',
    fullyParallel: true,
    workers: '100%',
    forbidOnly: true,
    reporter: 'list',
    // The first page load waits for Metro's first bundle.
    timeout: 400_000,
    expect: { timeout: 60_000 },
    use: {
        baseURL: `http://localhost:${port}`,
        actionTimeout: 60_000,
        navigationTimeout: 300_000,
        launchOptions: { executablePath },
        viewport: { width: 1000, height: 980 },
    },
    projects: [
        { name: 'tests', testMatch: '*.spec.js' },
        {
            name: 'screenshots',
            testMatch: 'screenshots.js',
            use: { deviceScaleFactor: 2 },
        },
    ],
    webServer: {
        command: `npm run dev -- --port ${port}`,
        port,
        timeout: 120_000,
        reuseExistingServer: 'E2E_PORT' in process.env,
    },
});
