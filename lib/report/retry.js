import { OperationalError } from '../domain/errors';

/** Runs `task` a second time when it rejects with an OperationalError. */
export async function retryOnce(task) {
    try {
        return await task();
    } catch (error) {
        if (!(error instanceof OperationalError)) {
            throw error;
        }

        return task();
    }
}
