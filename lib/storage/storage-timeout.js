import pTimeout from 'p-timeout';
import { StorageTimeoutError } from '../domain/errors';

export const STORAGE_TIMEOUT_MS = 10_000;

/**
 * Rejects with StorageTimeoutError after STORAGE_TIMEOUT_MS. A native call
 * cannot be canceled, so `onLateResult` receives a result that arrives later.
 */
export function applyStorageTimeout(promise, { description, onLateResult }) {
    return pTimeout(promise, {
        milliseconds: STORAGE_TIMEOUT_MS,

        fallback() {
            promise.then(onLateResult, () => {
                // The caller has already received StorageTimeoutError.
            });

            throw new StorageTimeoutError(
                `${description} is pending after ${STORAGE_TIMEOUT_MS} ms`,
            );
        },
    });
}
