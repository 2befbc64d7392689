import { StorageWriteError } from '../../lib/domain/errors';
import { chooseFiles } from './file-chooser';
import { fileStorage } from './file-storage';

async function copyFile(file, path) {
    try {
        await fileStorage.writeBytes(path, await file.arrayBuffer());
    } catch (cause) {
        throw new StorageWriteError(`Cannot write ${path}`, { cause });
    }
}

async function pickFile(mimeTypes) {
    const [file] = await chooseFiles({ accept: mimeTypes.join(',') });

    if (!file) {
        return null;
    }

    return {
        byteCount: file.size,
        copyTo: (path) => copyFile(file, path),
        release: async () => {},
    };
}

export const filePicker = { pickFile };
