import { CancellationError } from '../domain/errors';
import { yieldToEventLoop } from '../domain/event-loop';

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal) {
    if (signal.aborted) {
        throw new CancellationError('signal.aborted is true');
    }
}

/** Lets progress render and taps run, then rejects if one of them cancelled. */
export async function yieldAndCheckSignal(signal) {
    await yieldToEventLoop();
    throwIfAborted(signal);
}

/**
 * Like Promise.all for tasks that each take a signal. When one task fails, it
 * cancels the others and waits for them, so that no work outlives the call.
 */
export async function runConcurrently(signal, tasks) {
    throwIfAborted(signal);

    const controller = new AbortController();

    signal.addEventListener('abort', () => controller.abort());

    const promises = tasks.map((task) => task(controller.signal));

    try {
        return await Promise.all(promises);
    } finally {
        controller.abort();
        await Promise.allSettled(promises);
    }
}
