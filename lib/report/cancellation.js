import { CancellationError } from '../domain/errors';
import { yieldToEventLoop } from '../domain/event-loop';

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal) {
    if (signal.aborted) {
        throw new CancellationError('signal.aborted is true');
    }
}

/** Lets progress render and taps run, then rejects if one of them canceled. */
export async function yieldAndCheckSignal(signal) {
    await yieldToEventLoop();
    throwIfAborted(signal);
}

/** Settles like `promise`, but rejects as soon as `signal` is aborted. */
export function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () =>
            reject(new CancellationError('signal was aborted')),
        );
        promise.then(resolve, reject);
    });
}
