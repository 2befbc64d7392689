export function waitForTimeout(milliseconds) {
    return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Resolves in a later macrotask, after pending renders and touch events. */
export function yieldToEventLoop() {
    return waitForTimeout(0);
}
