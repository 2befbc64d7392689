import plist from '@expo/plist';
import shortcutAction from '../../lib/device/shortcut-action.json';
import packageJson from '../../package.json';
import { createProject } from './prebuild-project';

// The release is generated last, over the development variant, as it is in a
// developer's checkout.
let project;

beforeAll(() => {
    project = createProject();
});

afterAll(() => project.removeDirectory());

let developmentPlist;
let releasePlist;

function generateInfoPlist(projectName, variant) {
    project.runPrebuild('ios', variant);

    return plist.parse(project.readText(`ios/${projectName}/Info.plist`));
}

beforeAll(() => {
    developmentPlist = generateInfoPlist('ScenekeepDev', 'development');
    releasePlist = generateInfoPlist('Scenekeep');
});

test('the release has the release bundle identifier', () => {
    expect(
        project.readText('ios/Scenekeep.xcodeproj/project.pbxproj'),
    ).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.scenekeep";');
});

test('the release takes its version from package.json', () => {
    expect(releasePlist.CFBundleShortVersionString).toBe(packageJson.version);
});

test('the release has only the camera, microphone and photo library purpose strings', () => {
    const purposeEntries = Object.entries(releasePlist).filter(([key]) =>
        key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposeEntries)).toEqual({
        NSCameraUsageDescription: expect.stringContaining('accident'),
        NSMicrophoneUsageDescription: expect.stringContaining('never'),
        NSPhotoLibraryUsageDescription: expect.stringContaining('choose'),
    });
});

test.each([
    'CFBundleURLTypes',
    'NSAppTransportSecurity',
    'NSBonjourServices',
    'NSLocalNetworkUsageDescription',
    'RCTMetroPort',
])('only the development variant has %s', (key) => {
    expect(developmentPlist).toHaveProperty(key);
    expect(releasePlist).not.toHaveProperty(key);
});

test('the release excludes AsyncStorage from backups', () => {
    expect(releasePlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the release hides its documents from Files and Finder', () => {
    expect(releasePlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('the release declares the shortcut', () => {
    expect(releasePlist.UIApplicationShortcutItems).toMatchObject([
        {
            UIApplicationShortcutItemTitle: 'Start accident record',
            UIApplicationShortcutItemType: shortcutAction.id,
        },
    ]);
});

// With scenes, expo-quick-actions misses the action that launched the app.
test('the release uses the app delegate lifecycle', () => {
    expect(releasePlist).not.toHaveProperty('UIApplicationSceneManifest');
});
