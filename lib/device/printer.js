import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { PrintError } from '../domain/errors';
import { clearPrintCache } from './caches';
import { getUri } from './data-directory';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function printToCache({ height, html, width }) {
    try {
        return await printToFileAsync({
            height,
            html,
            width,
            // By default, Android applies the system's font scale.
            textZoom: 100,
        });
    } catch (cause) {
        // Android creates the file first and does not report its URI on failure.
        await clearPrintCache();

        throw new PrintError(`printToFileAsync rejected: ${cause.message}`, {
            cause,
        });
    }
}

async function renderPdf(request) {
    const { uri } = await printToCache(request);

    if (!uri) {
        throw new PrintError('printToFileAsync resolved without a uri');
    }

    const cacheFile = new File(uri);

    try {
        return await cacheFile.bytes();
    } finally {
        await cacheFile.delete();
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
