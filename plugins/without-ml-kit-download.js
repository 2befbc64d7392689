const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

function addRemovalMarker(config) {
    const application = getMainApplicationOrThrow(
        ensureToolsAvailable(config.modResults),
    );
    const otherElements = (application['meta-data'] ?? []).filter(
        (element) => element.$['android:name'] !== METADATA_NAME,
    );

    application['meta-data'] = [
        ...otherElements,
        { $: { 'android:name': METADATA_NAME, 'tools:node': 'remove' } },
    ];

    return config;
}

/**
 * expo-camera's manifest asks Google Play services to download the barcode
 * scanner at installation, even when barcodeScannerEnabled is false.
 */
module.exports = function withoutMlKitDownload(config) {
    return withAndroidManifest(config, addRemovalMarker);
};
