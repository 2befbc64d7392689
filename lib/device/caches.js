import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearPickedFiles } from './file-picker';

// Each directoryName is fixed in the native code of its library.
async function removeCacheDirectory(directoryName) {
    const directory = new Directory(Paths.cache, directoryName);

    if (directory.exists) {
        await directory.delete();
    }
}

export function clearPrintCache() {
    return removeCacheDirectory('Print');
}

export function clearPhotoPickerCache() {
    return removeCacheDirectory('ImagePicker');
}

/** Fails a concurrent import, saveJpeg or renderPdf by deleting its files. */
export async function clearCaches() {
    await Promise.all([
        removeCacheDirectory('Camera'),
        removeCacheDirectory('ImageManipulator'),
        clearPhotoPickerCache(),
        clearPickedFiles(),
        clearPrintCache(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
    ]);
}
