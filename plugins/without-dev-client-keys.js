const { withInfoPlist } = require('expo/config-plugins');

// The app has no deep links and no network use of its own.
const DEV_CLIENT_KEYS = [
    'CFBundleURLTypes',
    'NSAppTransportSecurity',
    'NSBonjourServices',
    'NSLocalNetworkUsageDescription',
    'RCTMetroPort',
];

function removeKeys(config) {
    for (const key of DEV_CLIENT_KEYS) {
        delete config.modResults[key];
    }

    return config;
}

/**
 * Removes the Info.plist keys that let a development build reach Metro. List
 * this plugin before expo-dev-client: mods run in reverse order.
 */
module.exports = function withoutDevClientKeys(config) {
    return withInfoPlist(config, removeKeys);
};
