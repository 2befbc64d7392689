import { awaitBestEffort } from '../domain/errors';
import { createAtomicOperations } from '../storage/atomic-operations';
import { applyStorageTimeout } from '../storage/storage-timeout';

/**
 * Returns `runAtomically(startOperation, publishResult)`. It rejects at the
 * storage timeout, which frees the queue, but the operation continues, and
 * `publishResult` then runs as a task of its own.
 */
export function createAtomicRunner({ queue, services }) {
    const operations = createAtomicOperations(services);

    return async function runAtomically(startOperation, publishResult) {
        const result = await applyStorageTimeout(startOperation(operations), {
            description: 'An atomic operation',
            onLateResult: (lateResult) =>
                awaitBestEffort(
                    services,
                    queue.enqueueTask(() => publishResult(lateResult)),
                ),
        });

        await publishResult(result);

        return result;
    };
}
