import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceServices } from '../create-device-services';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-splash-screen');
jest.mock('react-native-blob-util', () => ({}));

beforeEach(() => {
    jest.clearAllMocks();
    preventAutoHideAsync.mockResolvedValue(true);
});

test.each([
    'backHandler.addEventListener',
    'camera.Viewfinder',
    'clock.getTimestamp',
    'crypto.createId',
    'DatePicker',
    'filePicker.pickFile',
    'fileStorage.move',
    'haptics.playTick',
    'imageResizer.saveJpeg',
    'KeepAwake',
    'keyValueStorage.getAllKeys',
    'linking.openSettings',
    'PdfViewer',
    'photoPicker.pickPhotos',
    'printer.renderPdf',
    'region.getRegionCode',
    'reportError',
    'screenReader.announce',
    'sharing.shareFile',
    'shortcut.subscribe',
])('provides %s', (memberPath) => {
    expect(createDeviceServices()).toHaveProperty(
        memberPath,
        expect.anything(),
    );
});

test('takes appVersion from the app configuration', () => {
    expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('keeps the splash screen visible', () => {
    createDeviceServices();

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hide).not.toHaveBeenCalled();
});

test('splashScreen.hide hides the splash screen', () => {
    createDeviceServices().splashScreen.hide();

    expect(hide).toHaveBeenCalledTimes(1);
});
