import { StorageTimeoutError } from '../domain/errors';

export const STORAGE_TIMEOUT_MS = 10_000;

/**
 * Rejects with StorageTimeoutError after STORAGE_TIMEOUT_MS. A native call
 * cannot be canceled, so `onLateResult` receives a result that arrives later.
 * p-timeout is not used, because it captures a stack trace for every call.
 */
export function applyStorageTimeout(promise, { description, onLateResult }) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            promise.then(onLateResult, reject);
            reject(
                new StorageTimeoutError(
                    `${description} is pending after ${STORAGE_TIMEOUT_MS} ms`,
                    promise,
                ),
            );
        }, STORAGE_TIMEOUT_MS);

        promise.then(resolve, reject).then(() => clearTimeout(timer));
    });
}
