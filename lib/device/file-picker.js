import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { StorageReadError, StorageWriteError } from '../domain/errors';
import { createParentDirectory, getUri } from './data-directory';

// The library has no error code for a full disk, and on Android
// availableDiskSpace includes blocks that an app cannot use.
function isDiskFull(error, byteCount) {
    return (
        Paths.availableDiskSpace < byteCount || error.message.includes('ENOSPC')
    );
}

async function copyFile(sourceFile, path, byteCount) {
    const targetFile = new File(getUri(path));

    try {
        await createParentDirectory(path);
        await sourceFile.copy(targetFile);
    } catch (cause) {
        const ErrorType = isDiskFull(cause, byteCount)
            ? StorageWriteError
            : StorageReadError;

        throw new ErrorType(`Copying to path "${path}" failed`, { cause });
    }

    // Android copies nothing, without an error, when the source is a pipe.
    if (targetFile.size < byteCount) {
        throw new StorageReadError(
            `Expected byteCount ${byteCount}, got ${targetFile.size}`,
        );
    }
}

async function releaseFile(file) {
    // iOS returns a copy, but Android returns the user's own document.
    if (Platform.OS === 'ios' && file.exists) {
        await file.delete();
    }
}

async function pickFile(mimeTypes) {
    // The library reports every error as a cancellation.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes });

    if (canceled) {
        return null;
    }

    const byteCount = file.size ?? 0;

    return {
        byteCount,
        copyTo: (path) => copyFile(file, path, byteCount),
        release: () => releaseFile(file),
    };
}

export const filePicker = { pickFile };
