import { awaitBestEffort, UnreadableValueError } from '../domain/errors';
import { isEditableStatus } from '../domain/read-status';

/**
 * Loads and saves state[name], where `name` is 'profile' or 'settings'. Its
 * ReadStatus is state[`${name}Status`].
 */
export function createPreference(
    name,
    { pendingWrites, queue, services, storage, store },
) {
    const replicatedValue = storage.preferences[name];
    const statusKey = `${name}Status`;

    // The published value with its revision; null before the first save.
    let storedValue = null;

    function getStatus() {
        return store.getState()[statusKey];
    }

    function publishValue(value, status) {
        if (value !== null) {
            const { revision, ...fields } = value;

            storedValue = value;
            store.setState({ [name]: fields });
        }

        store.setState({ [statusKey]: status });
    }

    /** Publishes the copy's value for as long as the key's read is pending. */
    async function preloadCopy() {
        const value = await replicatedValue.readCopyValue();

        if (getStatus() === 'loading') {
            publishValue(value, 'loading');
        }
    }

    async function repairUnlessSaved(replicas) {
        if (storedValue === replicas.value) {
            await awaitBestEffort(
                services,
                replicatedValue.repairReplicas(storedValue, replicas),
            );
        }
    }

    /** Never rejects. Reads outside the queue, so that no write can delay it. */
    async function loadValue() {
        store.setState({ [statusKey]: 'loading' });

        const replicas = await replicatedValue.readReplicas();
        const { status, value } = replicas;

        publishValue(value, status);

        if (status === 'loaded' && value !== null) {
            queue.enqueueTask(() => repairUnlessSaved(replicas));
        }
    }

    async function writeReplicas() {
        if (storedValue !== null) {
            await replicatedValue.repairReplicas(
                storedValue,
                await replicatedValue.readReplicas(),
            );
        }
    }

    /** Writes first and publishes second, so that a failure changes nothing. */
    async function commitValue(fields) {
        const value = { ...fields, revision: (storedValue?.revision ?? 0) + 1 };

        if (!isEditableStatus(getStatus())) {
            throw new UnreadableValueError(
                `Cannot save ${name} while ${statusKey} is ${getStatus()}`,
            );
        }

        // Also after a failure, since a failed write can still take effect.
        pendingWrites.scheduleWrite(name, writeReplicas);
        await replicatedValue.writeKey(value);
        publishValue(value, 'loaded');
    }

    return { commitValue, loadValue, preloadCopy };
}
