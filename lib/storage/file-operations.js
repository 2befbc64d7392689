import { awaitBestEffort, StorageWriteError } from '../domain/errors';
import { isCompleteJpeg } from '../domain/jpeg';
import { joinPath, TEMPORARY_DIRECTORY } from './paths';

export async function readText(fileStorage, path) {
    return new TextDecoder().decode(await fileStorage.readBytes(path));
}

export function writeText(fileStorage, path, text) {
    return fileStorage.writeBytes(path, new TextEncoder().encode(text));
}

export async function removeEntries(fileStorage, directory, names) {
    for (const name of names) {
        await fileStorage.remove(joinPath(directory, name));
    }
}

export async function emptyDirectory(fileStorage, directory) {
    const names = await fileStorage.listNames(directory);

    await removeEntries(fileStorage, directory, names);
}

/**
 * Writes are not atomic, so `task` writes to a temporary path and then moves
 * the result. When `task` rejects, what it wrote is removed.
 */
export async function runWithTemporaryPath(services, task) {
    const { crypto, fileStorage } = services;
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${crypto.createId()}`;

    try {
        return await task(temporaryPath);
    } catch (error) {
        await awaitBestEffort(services, fileStorage.remove(temporaryPath));
        throw error;
    }
}

/** Runs a ResizeRequest, and rejects when its output is truncated. */
export async function saveVerifiedJpeg({ fileStorage, imageResizer }, request) {
    const { width, height } = await imageResizer.saveJpeg(request);
    const bytes = await fileStorage.readBytes(request.outputPath);

    if (!isCompleteJpeg(bytes)) {
        throw new StorageWriteError(
            `JPEG at outputPath ${request.outputPath} is truncated at ${bytes.length} bytes`,
        );
    }

    return { bytes, width, height };
}
