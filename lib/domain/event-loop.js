/** Resolves in a later macrotask, after pending renders and touch events. */
export function yieldToEventLoop() {
    return new Promise((resolve) => setTimeout(resolve));
}
