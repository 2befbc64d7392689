import { deferNextCall } from '../../../test/deferred-call';
import { readDiskContents } from '../../../test/fakes/disk';
import { takeReportedErrors } from '../../../test/fakes/error-reporter';
import { launchStore } from '../../../test/launch-store';
import { StorageWriteError } from '../../domain/errors';
import { yieldToEventLoop } from '../../domain/event-loop';

test.each([
    ['an unknown key', { vin: '1HGCM' }],
    ['an unknown key in a section', { police: { vin: '1HGCM' } }],
    ['a value of the wrong type', { notes: 7 }],
])('a change with %s is rejected and not stored', async (_, changes) => {
    const { actions, addRecord, getRecord, phone } = await launchStore();
    const record = await addRecord();
    const expectedContents = readDiskContents(phone.disk);

    const save = actions.updateRecord(record.id, changes);

    await expect(save).rejects.toMatchObject({ name: 'ZodError' });
    expect(getRecord(record.id)).toBe(record);
    expect(readDiskContents(phone.disk)).toEqual(expectedContents);
});

test.each(['saveProfile', 'updateSettings'])(
    '%s rejects an unknown key',
    async (actionName) => {
        const { actions } = await launchStore();

        await expect(actions[actionName]({ unknownKey: '' })).rejects.toThrow(
            'unknownKey',
        );
    },
);

test('a save keeps guide progress that happens during its write', async () => {
    const { actions, phone, relaunch } = await launchStore();
    const recordId = actions.startRecord({ isPractice: false });

    await actions.flushWrites();

    const resumeWrite = deferNextCall(phone.keyValueStorage, 'setItem');
    const save = actions.updateRecord(recordId, { notes: 'Wet road' });

    await yieldToEventLoop();
    actions.setCurrentStep(recordId, 'plate');
    resumeWrite();
    await save;

    expect((await relaunch()).getRecord(recordId)).toMatchObject({
        currentStep: 'plate',
        notes: 'Wet road',
    });
});

describe('a record started on a full disk', () => {
    async function startRecordOnFullDisk() {
        const app = await launchStore();

        app.phone.disk.isFull = true;

        const recordId = app.actions.startRecord({ isPractice: false });

        await app.actions.flushWrites();

        return { ...app, recordId };
    }

    test('has a save error', async () => {
        const { getState, recordId } = await startRecordOnFullDisk();

        expect(getState().recordSaveErrors).toEqual({
            [recordId]: expect.any(StorageWriteError),
        });
    });

    test('is saved by the next write once there is space', async () => {
        const app = await startRecordOnFullDisk();

        app.phone.disk.isFull = false;
        await app.actions.updateSettings({ emergencyNumber: '911' });

        expect(app.getState().recordSaveErrors).toEqual({});
        expect((await app.relaunch()).getRecord(app.recordId)).toBeDefined();
    });

    test('has no save error once it is deleted', async () => {
        const { actions, getState, recordId } = await startRecordOnFullDisk();

        await actions.deleteRecord(recordId);

        expect(getState().recordSaveErrors).toEqual({});
    });
});

test('a failed form save does not mark its record unsaved', async () => {
    const { actions, addRecord, getState, phone } = await launchStore();
    const { id } = await addRecord();

    phone.disk.isFull = true;
    await Promise.allSettled([actions.updateRecord(id, { notes: 'Wet road' })]);
    await actions.flushWrites();

    expect(getState().recordSaveErrors).toEqual({});
});

test('a defect in a background write is reported', async () => {
    const { actions, phone } = await launchStore();
    const defect = new TypeError('undefined is not a function');

    jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValueOnce(defect);
    actions.startRecord({ isPractice: false });
    await actions.flushWrites();

    expect(takeReportedErrors()).toEqual([defect]);
});
