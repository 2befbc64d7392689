// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal) {
    if (signal.aborted) {
        throw new Error('The export was cancelled through its signal');
    }
}

/** Lets progress render and taps run, then rejects if one of them cancelled. */
export async function yieldToEventLoop(signal) {
    await new Promise((resolve) => setTimeout(resolve));
    throwIfAborted(signal);
}
