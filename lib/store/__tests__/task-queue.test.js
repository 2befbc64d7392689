import { createTaskQueue } from '../task-queue';

test('a task runs before the background tasks that are waiting', async () => {
    const { enqueueBackgroundTask, enqueueTask } = createTaskQueue();
    const taskNames = [];

    await Promise.all([
        enqueueBackgroundTask(() => {
            taskNames.push('first resize');
            enqueueTask(() => taskNames.push('photo'));
        }),
        enqueueBackgroundTask(() => taskNames.push('second resize')),
        enqueueTask(() => taskNames.push('save')),
    ]);

    expect(taskNames).toEqual([
        'save',
        'first resize',
        'photo',
        'second resize',
    ]);
});

test('a rejected background task does not block the next one', async () => {
    const { enqueueBackgroundTask } = createTaskQueue();

    const results = await Promise.allSettled([
        enqueueBackgroundTask(() => Promise.reject(new Error('EIO'))),
        enqueueBackgroundTask(() => 'done'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
