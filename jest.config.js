const GESTURE_HANDLER_SOURCE =
    '<rootDir>/node_modules/react-native-gesture-handler/src';

// These packages publish syntax that Jest cannot run without Babel.
const TRANSFORMED_PACKAGE_PREFIXES = [
    '@expo',
    '@fortawesome/react-native-fontawesome',
    '@react-native',
    '@react-navigation',
    'expo',
    'p-limit',
    'p-timeout',
    'react-native',
    'standard-navigation',
    'yocto-queue',
];

const IGNORED_TEST_PATTERNS = {
    android: [
        '\\.ios\\.test',
        // These directories have no platform branch, so one preset covers them.
        '<rootDir>/lib/(?!device/)',
        '<rootDir>/components/(?!.*\\.android\\.test)',
    ],
    ios: ['\\.android\\.test'],
};

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/__tests__/**/*.test.js'],
        testPathIgnorePatterns: IGNORED_TEST_PATTERNS[platform],
        setupFiles: ['<rootDir>/test/setup.js'],
        setupFilesAfterEnv: ['<rootDir>/test/fail-on-reported-errors.js'],
        modulePathIgnorePatterns: ['<rootDir>/(dist|output)/'],
        moduleNameMapper: {
            // Metro uses these sources; the compiled files lack worklets.
            '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
            '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    maxWorkers: '100%',
    // The first test of a run compiles React Native's lazily loaded modules.
    testTimeout: 120_000,
};
