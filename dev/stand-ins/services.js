import AsyncStorage from '@react-native-async-storage/async-storage';
import { clock } from '../../lib/device/clock';
import { crypto } from '../../lib/device/crypto';
import { reportError } from '../../lib/device/report-error';
import packageJson from '../../package.json';
import { showSystemRequest, throwIfDiskFull } from '../controls';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { filePicker } from './file-picker';
import { fileStorage, getBlob } from './file-storage';
import { imageResizer } from './image-resizer';
import { PdfViewer } from './pdf-viewer';
import { photoPicker } from './photo-picker';
import { printer } from './printer';
import { region } from './region';
import { shortcut } from './shortcut';

const keyValueStorage = {
    ...AsyncStorage,

    async setItem(key, value) {
        throwIfDiskFull(key);
        await AsyncStorage.setItem(key, value);
    },
};

const linking = {
    openURL: async (url) => showSystemRequest('Dialer', url),
    openSettings: async () => showSystemRequest('System settings', 'Scenekeep'),
};

async function shareFile(path, mimeType) {
    const fileName = path.split('/').at(-1);
    const link = Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(getBlob(path, mimeType)),
        download: fileName,
    });

    link.click();
    showSystemRequest('Share sheet', fileName);
}

/** @type {import('../../lib/store/services-context').Services} */
export const services = {
    appVersion: packageJson.version,
    camera,
    clock,
    crypto,
    DatePicker,
    filePicker,
    fileStorage,
    imageResizer,
    keyValueStorage,
    linking,
    PdfViewer,
    photoPicker,
    printer,
    region,
    reportError,
    sharing: { shareFile },
    shortcut,
    // A browser window has no use for these.
    backHandler: { addEventListener: () => ({ remove: () => {} }) },
    haptics: { playTick: async () => {} },
    KeepAwake: () => null,
    screenReader: { announce: () => {} },
    splashScreen: { hide: () => {} },
};
