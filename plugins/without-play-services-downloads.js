const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

function addRemovalMarker(application, tagName, name) {
    const otherElements = (application[tagName] ?? []).filter(
        (element) => element.$['android:name'] !== name,
    );

    application[tagName] = [
        ...otherElements,
        { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
}

function removeDownloadRequests(config) {
    const application = getMainApplicationOrThrow(
        ensureToolsAvailable(config.modResults),
    );

    // expo-camera's barcode scanner, even when barcodeScannerEnabled is false.
    addRemovalMarker(
        application,
        'meta-data',
        'com.google.mlkit.vision.DEPENDENCIES',
    );
    // expo-image-picker's photo picker for older Android versions, which use
    // the document picker without it.
    addRemovalMarker(
        application,
        'service',
        'com.google.android.gms.metadata.ModuleDependencies',
    );

    return config;
}

/** Two libraries ask Google Play services to download modules at installation. */
module.exports = function withoutPlayServicesDownloads(config) {
    return withAndroidManifest(config, removeDownloadRequests);
};
