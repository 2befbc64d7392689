import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

let activeResizeCount = 0;

// Each directoryName is fixed in the native code of its library.
async function removeCacheDirectory(directoryName) {
    const directory = new Directory(Paths.cache, directoryName);

    if (directory.exists) {
        await directory.delete();
    }
}

/** Keeps the directories, which system frameworks expect to exist. */
async function removeFilesRecursively(entry) {
    if (entry instanceof Directory) {
        await Promise.all((await entry.list()).map(removeFilesRecursively));
    } else {
        await entry.delete();
    }
}

/** The file picker copies into tmp/, and the share and print dialogs can. */
async function clearIosTemporaryFiles() {
    if (Platform.OS !== 'ios') {
        return;
    }

    const directory = new Directory(Paths.document.parentDirectory, 'tmp');

    if (directory.exists) {
        await removeFilesRecursively(directory);
    }
}

export function clearPrintCache() {
    return removeCacheDirectory('Print');
}

export function clearPhotoPickerCache() {
    return removeCacheDirectory('ImagePicker');
}

/** While `resizeImage` runs, that cache can hold a photo's only file. */
export async function retainResizeCache(resizeImage) {
    activeResizeCount += 1;

    try {
        return await resizeImage();
    } finally {
        activeResizeCount -= 1;
    }
}

/** Fails a concurrent import or renderPdf by deleting its files. */
export async function clearCaches() {
    await Promise.all([
        removeCacheDirectory('Camera'),
        activeResizeCount === 0 && removeCacheDirectory('ImageManipulator'),
        clearPhotoPickerCache(),
        clearIosTemporaryFiles(),
        clearPrintCache(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
    ]);
}
