const shortcutAction = require('./lib/device/shortcut-action.json');
const { version } = require('./package.json');

const APP_VARIANT = process.env.APP_VARIANT || 'release';

if (!['development', 'release'].includes(APP_VARIANT)) {
    throw new Error(
        `Expected APP_VARIANT "development" or "release", got "${APP_VARIANT}"`,
    );
}

const IS_DEVELOPMENT = APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'app.scenekeep.dev' : 'app.scenekeep';

const ACCENT_COLOR = '#FFB81F';
const LIGHT_BACKGROUND_COLOR = '#F4F6F8';
const DARK_BACKGROUND_COLOR = '#0C0F13';

// Requested by the app template, a library or a library's config plugin.
const UNUSED_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'android.permission.WRITE_EXTERNAL_STORAGE',
];

// A development build needs these to reach Metro.
const NETWORK_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
];

module.exports = {
    name: IS_DEVELOPMENT ? 'Scenekeep Dev' : 'Scenekeep',
    slug: 'scenekeep',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    android: {
        package: APPLICATION_ID,
        versionCode: 2,
        adaptiveIcon: {
            backgroundColor: ACCENT_COLOR,
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
        },
        blockedPermissions: IS_DEVELOPMENT
            ? UNUSED_PERMISSIONS
            : [...UNUSED_PERMISSIONS, ...NETWORK_PERMISSIONS],
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: '2',
        config: { usesNonExemptEncryption: false },
        infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
        // expo-sharing 57 can crash when it presents the iPad popover.
        supportsTablet: false,
    },
    plugins: [
        ...(IS_DEVELOPMENT ? [] : ['./plugins/without-dev-client-keys']),
        './plugins/with-larger-database',
        './plugins/without-android-backup',
        './plugins/without-play-services-downloads',
        [
            'expo-camera',
            {
                barcodeScannerEnabled: false,
                cameraPermission:
                    'Scenekeep uses the camera to photograph the accident scene. Photos stay on this phone until you share a report.',
                // The library links microphone APIs, so App Store validation
                // can require this string although it is never shown.
                microphonePermission:
                    'Scenekeep takes still photos only and never records sound.',
                recordAudioAndroid: false,
            },
        ],
        ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
        [
            'expo-image-picker',
            {
                // The system picker needs no permission, but App Store
                // validation requires this string.
                photosPermission:
                    'Scenekeep adds only the photos you choose to an accident record. They stay on this phone until you share them.',
            },
        ],
        // The app is in English, and mirroring would swap a car's two sides.
        ['expo-localization', { supportsRTL: false }],
        [
            'expo-quick-actions',
            {
                androidIcons: {
                    [shortcutAction.icon]: {
                        backgroundColor: ACCENT_COLOR,
                        foregroundImage: './assets/shortcut-icon.png',
                    },
                },
                iosActions: [{ ...shortcutAction, icon: 'symbol:camera.fill' }],
            },
        ],
        [
            'expo-splash-screen',
            {
                backgroundColor: LIGHT_BACKGROUND_COLOR,
                dark: {
                    backgroundColor: DARK_BACKGROUND_COLOR,
                    image: './assets/splash-icon.png',
                },
                image: './assets/splash-icon.png',
                imageWidth: 128,
            },
        ],
    ],
};
