import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { BackHandler, Linking } from 'react-native';
import { camera } from './camera';
import { clock } from './clock';
import { crypto } from './crypto';
import { DatePicker } from './date-picker';
import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { haptics } from './haptics';
import { imageResizer } from './image-resizer';
import { KeepAwake } from './keep-awake';
import { PdfViewer } from './pdf-viewer';
import { photoPicker } from './photo-picker';
import { printer } from './printer';
import { region } from './region';
import { reportError } from './report-error';
import { screenReader } from './screen-reader';
import { sharing } from './sharing';
import { createShortcut } from './shortcut';
import { createSplashScreen } from './splash-screen';

/**
 * Call once, before the first render: it keeps the splash screen visible and
 * registers the Android shortcut.
 *
 * @returns {import('../store/services-context').Services}
 */
export function createDeviceServices() {
    return {
        appVersion: Constants.expoConfig.version,
        backHandler: BackHandler,
        camera,
        clock,
        crypto,
        DatePicker,
        filePicker,
        fileStorage,
        haptics,
        imageResizer,
        KeepAwake,
        keyValueStorage: AsyncStorage,
        linking: Linking,
        PdfViewer,
        photoPicker,
        printer,
        region,
        reportError,
        screenReader,
        sharing,
        shortcut: createShortcut(),
        splashScreen: createSplashScreen(),
    };
}
