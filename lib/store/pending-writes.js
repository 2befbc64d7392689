import { reportUnexpectedError } from '../domain/errors';

/**
 * Writes state that is already published. A `write` function stores whatever
 * the state holds when it runs, so it can be coalesced, retried and repeated.
 */
export function createPendingWrites({ queue, services }) {
    const writesByName = new Map();
    const pendingNames = new Set();
    let isFlushRequested = false;

    async function runWrite(name) {
        try {
            await writesByName.get(name)();
        } catch (error) {
            pendingNames.add(name);
            reportUnexpectedError(services, error);
        }
    }

    /** Never rejects: a failed write stays pending until the next flush. */
    async function flushWrites() {
        const names = [...pendingNames];

        pendingNames.clear();
        isFlushRequested = false;

        // Concurrently, so that timeouts do not add up.
        await Promise.all(names.map(runWrite));
    }

    /** Replaces any pending write of the same `name`. */
    function scheduleWrite(name, write) {
        writesByName.set(name, write);
        pendingNames.add(name);

        if (!isFlushRequested) {
            isFlushRequested = true;
            queue.enqueueTask(() => isFlushRequested && flushWrites());
        }
    }

    /** Corrects whatever a write that completed late has overwritten. */
    function repeatWrites() {
        writesByName.forEach((write, name) => scheduleWrite(name, write));
    }

    /** Neither runs nor repeats any write whose name contains `namePart`. */
    function cancelWrites(namePart) {
        for (const name of writesByName.keys()) {
            if (name.includes(namePart)) {
                writesByName.delete(name);
                pendingNames.delete(name);
            }
        }
    }

    return { cancelWrites, flushWrites, repeatWrites, scheduleWrite };
}
