import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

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

/** Fails a concurrent saveJpeg or renderPdf by deleting its output file. */
export async function clearCaches() {
    await Promise.all([
        removeCacheDirectory('Camera'),
        removeCacheDirectory('ImageManipulator'),
        clearPrintCache(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
    ]);
}
