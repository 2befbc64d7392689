// Fails when an exported phone bundle contains development or test code.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');

const NON_PRODUCT_PATH = /^\/(benchmarks|dev|e2e|test)\/|\/__tests__\//;

for (const platform of ['android', 'ios']) {
    const directory = `dist/_expo/static/js/${platform}`;
    const mapName = readdirSync(directory).find((name) =>
        name.endsWith('.map'),
    );
    const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`));

    assert.ok(sources.includes('/lib/device/camera.js'));
    assert.deepEqual(
        sources.filter((path) => NON_PRODUCT_PATH.test(path)),
        [],
    );
    console.log(`The ${platform} bundle holds product code only.`);
}
