import { ImageDecodeError, StorageReadError } from '../domain/errors';

/** One unreadable photo must not fail an export, so this resolves with null. */
export async function skipUnreadablePhoto(bytesPromise) {
    try {
        return await bytesPromise;
    } catch (error) {
        if (
            error instanceof ImageDecodeError ||
            error instanceof StorageReadError
        ) {
            return null;
        }

        throw error;
    }
}
