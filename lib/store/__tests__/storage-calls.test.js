// Unlike desktop timings, these counts carry over to a phone.
import { interceptStorageCalls } from '../../../test/fakes/phone';
import { launchStore, repeatStep } from '../../../test/launch-store';
import { createAppStore } from '../create-app-store';

async function countStorageCalls(phone, action) {
    const interceptor = jest.fn((_, args, method) => method(...args));

    interceptStorageCalls(phone, interceptor);
    await action();

    return interceptor.mock.calls.length;
}

async function createStoreWithRecords(recordCount) {
    const { addRecord, phone } = await launchStore();

    for (let index = 0; index < recordCount; index++) {
        await addRecord({ steps: ['damage'] });
    }

    return { phone, actions: createAppStore(phone).getState().actions };
}

test.each([1, 200])(
    'the thumbnail of photo %d waits for 5 storage calls',
    async (photoNumber) => {
        const app = await launchStore();
        const { id } = await app.addRecord({
            steps: repeatStep('extra', photoNumber - 1),
        });
        const photoCountsAtCalls = [];

        interceptStorageCalls(app.phone, (_, args, method) => {
            photoCountsAtCalls.push(app.getRecord(id).photos.length);

            return method(...args);
        });
        await app.takePhoto(id);

        expect(
            photoCountsAtCalls.filter((count) => count < photoNumber),
        ).toHaveLength(5);
    },
);

describe.each([1, 100])('with %d records', (recordCount) => {
    test('the first screen waits for 6 storage calls', async () => {
        const { phone, actions } = await createStoreWithRecords(recordCount);

        expect(await countStorageCalls(phone, actions.loadLaunchState)).toBe(6);
    });

    test('each record costs 2 calls after the first screen', async () => {
        const { phone, actions } = await createStoreWithRecords(recordCount);

        await actions.loadLaunchState();

        expect(await countStorageCalls(phone, actions.loadRemainingState)).toBe(
            6 + 2 * recordCount,
        );
    });
});
