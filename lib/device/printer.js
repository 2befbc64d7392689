import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { clearPrintCache } from './caches';
import { getUri } from './data-directory';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderPdf({ height, html, margins, width }) {
    try {
        const { uri } = await printToFileAsync({
            html,
            margins,
            // Android takes whole points.
            height: Math.round(height),
            width: Math.round(width),
            // By default, Android applies the system's font scale.
            textZoom: 100,
        });
        const cacheFile = new File(uri);
        const bytes = await cacheFile.bytes();

        await cacheFile.delete();

        return bytes;
    } catch (error) {
        // Android creates the file first and does not report its URI on failure.
        await clearPrintCache();

        throw error;
    }
}

async function printFile(path) {
    const file = new File(getUri(path));

    // Android opens the file after printAsync resolves, on a thread where a
    // failure is an uncaught exception.
    if (!file.exists) {
        throw new Error(`path "${path}" does not exist`);
    }

    try {
        await printAsync({ uri: file.uri });
    } catch (error) {
        if (error.code !== IOS_CANCELLATION_CODE) {
            throw error;
        }
    }
}

export const printer = { printFile, renderPdf };
