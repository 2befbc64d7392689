import pLimit from 'p-limit';

const POSTPONED = Symbol('postponed');

/** Runs tasks one at a time. A task that awaits another would deadlock. */
export function createTaskQueue() {
    const enqueueTask = pLimit(1);
    const limitBackgroundTasks = pLimit(1);

    /** Like enqueueTask, but every other waiting task runs first. */
    function enqueueBackgroundTask(task) {
        return limitBackgroundTasks(async () => {
            let result;

            do {
                result = await enqueueTask(() =>
                    enqueueTask.pendingCount > 0 ? POSTPONED : task(),
                );
            } while (result === POSTPONED);

            return result;
        });
    }

    return { enqueueBackgroundTask, enqueueTask };
}
