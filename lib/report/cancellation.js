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
