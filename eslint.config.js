const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCT_FILES = ['index.js', '{app,components,lib}/**/*.js'];
const TEST_FILES = ['**/__tests__/**/*.js', 'test/**/*.js'];

const PHONE_ONLY_PACKAGES = [
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    'expo-camera',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-localization',
    'expo-print',
    'expo-quick-actions',
    'expo-sharing',
    'expo-splash-screen',
    'react-native-blob-util',
    'react-native-pdf',
];

// A directory may import only from the layers after its own.
const LAYERS = [
    ['app'],
    ['components'],
    ['lib/store'],
    ['lib/saved-copy'],
    ['lib/storage', 'lib/report'],
    ['lib/drawing'],
    ['lib/domain'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
    directories.map((target) => ({
        target,
        from: [
            ...LAYERS.slice(0, layerIndex + 1).flat(),
            'lib/device',
            'dev',
            'test',
        ].filter((directory) => directory !== target),
    })),
);

// A feature may import only from the features after its own.
const FEATURES = [
    'home',
    'settings',
    'record-detail',
    'saved-copy',
    'report',
    'editors',
    'damage',
    'sketch',
    'guide',
    'camera',
    'help',
    'records',
    'forms',
    'photos',
    'navigation',
    'design-system',
].map((name) => `components/${name}`);

const featureZones = FEATURES.slice(1).map((target, index) => ({
    target,
    from: FEATURES.slice(0, index + 1),
}));

module.exports = defineConfig([
    globalIgnores(['**/.expo', 'android', 'ios', 'dist', 'output']),
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'no-empty': 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['*.config.js', '{benchmarks,dev,e2e,plugins}/**/*.{js,mjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: TEST_FILES,
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
    },
    {
        files: PRODUCT_FILES,
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        ...featureZones,
                        { target: 'index.js', from: ['dev', 'test'] },
                        {
                            target: 'lib/device',
                            from: [
                                ...LAYERS.slice(0, -1).flat(),
                                'dev',
                                'test',
                            ],
                        },
                    ],
                },
            ],
            // System logs are outside the app's private storage.
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                'document',
                'fetch',
                'localStorage',
                'navigator',
                'WebSocket',
                'window',
                'XMLHttpRequest',
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value="web"], Property[key.name="web"]',
                    message: 'Browser-specific code belongs in dev/.',
                },
                {
                    selector:
                        'Property[key.name=/^(gap|rowGap|columnGap|(margin|padding)([A-Z].*)?)$/] Literal[value>0]',
                    message: 'Use a SPACING value from the theme.',
                },
            ],
        },
    },
    {
        files: PRODUCT_FILES,
        ignores: [...TEST_FILES, 'lib/device/**'],
        rules: { 'no-restricted-imports': ['error', ...PHONE_ONLY_PACKAGES] },
    },
]);
