import { launchStore } from '../../../test/launch-store';
import {
    readPhotoChecksums,
    saveCopy,
    stageCopy,
} from '../../../test/saved-copy/transfer';
import { runUntilTimeout } from './timeout-setup';

async function runWithTimers(promise) {
    await jest.runAllTimersAsync();

    return promise;
}

test('a late restore of a deleted record keeps its photos when writes are repeated', async () => {
    jest.useFakeTimers();

    const app = await launchStore();
    const { actions, phone } = app;
    const record = await app.addRecord({ steps: ['scene_wide'] });
    const bytes = await runWithTimers(saveCopy(app, record.id));

    await actions.deleteRecord(record.id);

    const stagedCopy = await runWithTimers(stageCopy(app, bytes));
    const completeSave = await runUntilTimeout(
        app,
        'keyValueStorage.setItem',
        () => actions.updateSettings({ emergencyNumber: '911' }),
    );
    const { move } = phone.fileStorage;

    // The late save repeats the writes before the rename's result arrives.
    phone.fileStorage.move = (...paths) => {
        phone.fileStorage.move = move;

        return move(...paths).then(completeSave);
    };

    const completeRestore = await runUntilTimeout(app, 'fileStorage.move', () =>
        actions.addStagedCopy(stagedCopy),
    );

    await completeRestore();
    await jest.runAllTimersAsync();

    expect(await readPhotoChecksums(app, app.getRecord(record.id))).toEqual([
        record.photos[0].sha256,
    ]);
});
