// Unlike desktop timings, these counts carry over to a phone.
import {
    createFakePhone,
    interceptStorageCalls,
} from '../../../test/fakes/phone';
import { launchStore, repeatStep } from '../../../test/launch-store';
import { createAppStore } from '../create-app-store';
import { selectRecentRecords } from '../selectors';

/** Resolves with each storage call's methodName, and the state at that time. */
async function traceStorageCalls({ getState, phone }, runAction) {
    const calls = [];

    interceptStorageCalls(phone, (methodName, args, method) => {
        calls.push({ methodName, state: getState() });

        return method(...args);
    });
    await runAction();

    return [...calls];
}

test.each([1, 200])(
    'the thumbnail of photo %d waits for 4 storage calls',
    async (photoNumber) => {
        const app = await launchStore();
        const { id } = await app.addRecord({
            steps: repeatStep('extra', photoNumber - 1),
        });

        const calls = await traceStorageCalls(app, () => app.takePhoto(id));

        expect(
            calls.filter(
                ({ state }) => state.records[id].photos.length < photoNumber,
            ),
        ).toHaveLength(4);
    },
);

describe.each([3, 100])('with %d records', (recordCount) => {
    let expectedRecentRecords;
    let launchCalls;
    let remainingCalls;

    beforeAll(async () => {
        const app = await launchStore();

        for (let index = 0; index < recordCount; index++) {
            await app.addRecord({ steps: ['damage'] });
        }

        const phone = createFakePhone(app.phone.disk);
        const { getState } = createAppStore(phone);
        const { actions } = getState();

        expectedRecentRecords = Object.values(app.getState().records)
            .slice(-3)
            .reverse();
        launchCalls = await traceStorageCalls(
            { getState, phone },
            actions.loadLaunchState,
        );
        remainingCalls = await traceStorageCalls({ getState, phone }, () =>
            actions
                .loadRecentRecords()
                .then(actions.loadRemainingState)
                .then(actions.flushWrites),
        );
    });

    test('10 storage calls precede the first screen', () => {
        expect(launchCalls).toHaveLength(10);
    });

    test('the recent records wait for 10 more', () => {
        const callIndex = remainingCalls.findIndex(
            ({ state }) => state.hasLoadedRecentRecords,
        );

        expect(callIndex).toBe(10);
        expect(selectRecentRecords(remainingCalls[callIndex].state)).toEqual(
            expectedRecentRecords,
        );
    });

    test('each record costs 3 calls after the first screen', () => {
        expect(remainingCalls).toHaveLength(6 + 3 * recordCount);
    });

    test('a launch writes no value', () => {
        const methodNames = [...launchCalls, ...remainingCalls].map(
            ({ methodName }) => methodName,
        );

        expect(methodNames).not.toContain('setItem');
        expect(methodNames).not.toContain('writeBytes');
    });
});
