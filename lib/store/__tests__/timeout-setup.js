import { deferNextCall } from '../../../test/deferred-call';
import { StorageTimeoutError } from '../../domain/errors';
import { STORAGE_TIMEOUT_MS } from '../../storage/storage-timeout';

/**
 * Defers the next call of `callName`, such as 'fileStorage.move', until the
 * action has timed out. Resolves with a function that completes that call.
 */
export async function runUntilTimeout({ phone }, callName, runAction) {
    const [serviceName, methodName] = callName.split('.');
    const resumeCall = deferNextCall(phone[serviceName], methodName);

    await Promise.all([
        expect(runAction()).rejects.toThrow(StorageTimeoutError),
        jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS),
    ]);

    return async function completeCall() {
        resumeCall();
        await jest.advanceTimersByTimeAsync(0);
    };
}
