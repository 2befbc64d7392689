import { StorageWriteError } from '../../lib/domain/errors';

/** The PickedFile that filePicker.pickFile resolves with. */
export function createFakePickedFile({ fileStorage }, bytes) {
    return {
        byteCount: bytes.length,
        release: async () => {},

        async copyTo(path) {
            try {
                await fileStorage.writeBytes(path, bytes);
            } catch (cause) {
                throw new StorageWriteError(`Cannot write ${path}`, { cause });
            }
        },
    };
}
