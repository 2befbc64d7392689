import { XML } from 'expo/config-plugins';
import shortcutAction from '../../lib/device/shortcut-action.json';
import packageJson from '../../package.json';
import {
    createProject,
    readLibraryManifests,
    readModuleFile,
} from './prebuild-project';

// The release is generated last, over the development variant, as it is in a
// developer's checkout.
let project;

beforeAll(() => {
    project = createProject();
});

afterAll(() => project.removeDirectory());

let developmentManifest;
let libraryManifests;
let releaseManifest;

function readMainFile(relativePath) {
    return project.readText(`android/app/src/main/${relativePath}`);
}

async function parseManifest(text) {
    return (await XML.parseXMLAsync(text)).manifest;
}

function generateManifest(variant) {
    project.runPrebuild('android', variant);

    return parseManifest(readMainFile('AndroidManifest.xml'));
}

function getPermissions(manifest) {
    return ['uses-permission', 'uses-permission-sdk-23']
        .flatMap((tagName) => manifest[tagName] ?? [])
        .map(({ $: attributes }) => ({
            isRemoved: attributes['tools:node'] === 'remove',
            name: attributes['android:name'],
        }));
}

function getMergedPermissionNames(appManifest) {
    const names = libraryManifests
        .concat(appManifest)
        .flatMap(getPermissions)
        .map(({ name }) => name);
    const removedNames = getPermissions(appManifest)
        .filter(({ isRemoved }) => isRemoved)
        .map(({ name }) => name);

    return [...new Set(names)]
        .filter((name) => !removedNames.includes(name))
        .sort();
}

beforeAll(async () => {
    libraryManifests = await Promise.all(
        readLibraryManifests().map(parseManifest),
    );
    developmentManifest = await generateManifest('development');
    releaseManifest = await generateManifest();
});

test('the manifest scan finds a permission that only a library requests', () => {
    expect(libraryManifests.flatMap(getPermissions)).toContainEqual({
        isRemoved: false,
        name: 'android.permission.WAKE_LOCK',
    });
});

test('the release keeps only the camera permission', () => {
    expect(getMergedPermissionNames(releaseManifest)).toEqual([
        'android.permission.CAMERA',
    ]);
});

test('the development variant adds only network permissions', () => {
    expect(getMergedPermissionNames(developmentManifest)).toEqual([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
    ]);
});

test('the release has the release application id', () => {
    expect(project.readText('android/app/build.gradle')).toContain(
        "applicationId 'app.scenekeep'",
    );
});

test('the release opens from the launcher only', () => {
    const [activity] = releaseManifest.application[0].activity;

    expect(activity['intent-filter']).toHaveLength(1);
});

test('the release disables backup', () => {
    expect(releaseManifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
});

test.each(['cloud-backup', 'device-transfer'])(
    'the release excludes every storage domain from %s',
    async (transferType) => {
        const rules = await XML.parseXMLAsync(
            readMainFile('res/xml/data_extraction_rules.xml'),
        );

        expect(rules['data-extraction-rules'][transferType]).toEqual([
            {
                exclude: [
                    { $: { domain: 'root', path: '.' } },
                    { $: { domain: 'file', path: '.' } },
                    { $: { domain: 'database', path: '.' } },
                    { $: { domain: 'sharedpref', path: '.' } },
                    { $: { domain: 'external', path: '.' } },
                ],
            },
        ]);
    },
);

test('the release does not request the ML Kit download', () => {
    expect(releaseManifest.application[0]['meta-data']).toContainEqual({
        $: {
            'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
            'tools:node': 'remove',
        },
    });
});

test('the release does not request the photo picker download', () => {
    expect(releaseManifest.application[0].service).toContainEqual({
        $: {
            'android:name':
                'com.google.android.gms.metadata.ModuleDependencies',
            'tools:node': 'remove',
        },
    });
});

test('the release compiles expo-camera without ML Kit', () => {
    // The prebuilt library ignores the Gradle property.
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain(
        'expo-camera',
    );
    expect(project.readText('android/gradle.properties')).toContain(
        'expo.camera.barcode-scanner-enabled=false',
    );
});

test('the release raises the database size that AsyncStorage reads', () => {
    const [, propertyName] = readModuleFile(
        '@react-native-async-storage/async-storage/android/config.gradle',
    ).match(/newDbSize = getPropertyOfDefault\('(\w+)'/);

    const lines = project.readText('android/gradle.properties').split('\n');

    expect(lines.filter((line) => line.startsWith(propertyName))).toEqual([
        `${propertyName}=1024`,
    ]);
});

test('the release contains the shortcut icon', () => {
    expect(
        readMainFile(`res/mipmap-anydpi-v26/${shortcutAction.icon}.xml`),
    ).toContain('<adaptive-icon');
});
