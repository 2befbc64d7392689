import { deferAllCalls } from '../../../test/deferred-call';
import { readDiskContents, searchDisk } from '../../../test/fakes/disk';
import {
    raiseKeyVersion,
    resetKeys,
    rollBackKey,
    truncateCopy,
    truncateKey,
} from '../../../test/fakes/disk-damage';
import { failReads } from '../../../test/fakes/storage-faults';
import { launchStore } from '../../../test/launch-store';
import { UnreadableValueError } from '../../domain/errors';
import { yieldToEventLoop } from '../../domain/event-loop';
import { createAppStore } from '../create-app-store';

async function createPhoneWithPreferences() {
    const { actions, phone } = await launchStore();

    await actions.saveProfile({ plate: 'KX-481' });
    await actions.updateSettings({ emergencyNumber: '000' });
    await actions.updateSettings({ emergencyNumber: '911' });

    return phone;
}

function truncateKeyAndCopy(disk, key) {
    truncateKey(disk, key);
    truncateCopy(disk, key, 20);
}

test.each([
    ['missing', ({ disk }) => resetKeys(disk)],
    ['truncated', ({ disk }) => truncateKey(disk, 'settings')],
    ['rolled back', ({ disk }) => rollBackKey(disk, 'settings')],
    ['unreadable', (phone) => failReads(phone, 'settings')],
])(
    'the emergency number is kept when its key is %s',
    async (_, injectFault) => {
        const phone = await createPhoneWithPreferences();

        injectFault(phone);

        const { settings } = (await launchStore(phone)).getState();

        expect(settings.emergencyNumber).toBe('911');
    },
);

describe('settings with a damaged key and copy', () => {
    async function launchWithDamagedSettings() {
        const phone = await createPhoneWithPreferences();

        truncateKeyAndCopy(phone.disk, 'settings');

        return launchStore(phone);
    }

    test('have the status damaged', async () => {
        const { getState } = await launchWithDamagedSettings();

        expect(getState().settingsStatus).toBe('damaged');
    });

    test('can be saved again', async () => {
        const app = await launchWithDamagedSettings();

        await app.actions.updateSettings({ emergencyNumber: '999' });

        expect((await app.relaunch()).getState()).toMatchObject({
            settings: { emergencyNumber: '999' },
            settingsStatus: 'loaded',
        });
    });

    test('are both moved to damaged-* files by that save', async () => {
        const { actions, phone } = await launchWithDamagedSettings();

        await actions.updateSettings({ emergencyNumber: '999' });

        expect(searchDisk(phone.disk, 'damaged-settings')).toHaveLength(2);
    });
});

test.each([
    ['is of a newer version', ({ disk }) => raiseKeyVersion(disk, 'profile')],
    ['cannot be read', (phone) => failReads(phone, 'profile')],
])('a profile that %s is not overwritten', async (_, injectFault) => {
    const phone = await createPhoneWithPreferences();

    injectFault(phone);

    const expectedContents = readDiskContents(phone.disk);
    const { actions } = await launchStore(phone);

    await expect(actions.saveProfile({})).rejects.toThrow(UnreadableValueError);
    expect(readDiskContents(phone.disk)).toEqual(expectedContents);
});

test('retryFailedReads loads a profile whose read failed', async () => {
    const phone = await createPhoneWithPreferences();
    const restoreReads = failReads(phone, 'profile');
    const { actions, getState } = await launchStore(phone);

    restoreReads();
    await actions.retryFailedReads();

    expect(getState().profileStatus).toBe('loaded');
});

describe('while getItem is pending at launch', () => {
    async function startSlowLaunch() {
        const phone = await createPhoneWithPreferences();
        const { getState } = createAppStore(phone);
        const { actions } = getState();
        const resumeReads = deferAllCalls(phone.keyValueStorage, 'getItem');
        const launch = actions.loadLaunchState();

        async function finishLaunch() {
            resumeReads();
            await launch;
            await actions.flushWrites();
        }

        await yieldToEventLoop();

        return { actions, finishLaunch, getState, phone };
    }

    test('the emergency number comes from its copy', async () => {
        const { finishLaunch, getState } = await startSlowLaunch();

        const { emergencyNumber } = getState().settings;

        await finishLaunch();
        expect(emergencyNumber).toBe('911');
    });

    test('the profile cannot be saved', async () => {
        const { actions, finishLaunch } = await startSlowLaunch();

        const save = actions.saveProfile({ phone: '555 0143' });

        await expect(save).rejects.toThrow(UnreadableValueError);
        await finishLaunch();
    });

    test('a new record receives the profile once it is read', async () => {
        const { actions, finishLaunch, phone } = await startSlowLaunch();

        const recordId = actions.startRecord({ isPractice: false });

        await finishLaunch();

        const { myDetails } = (await launchStore(phone)).getRecord(recordId);

        expect(myDetails.plate).toBe('KX-481');
    });
});

test('a profile that is read late does not replace an edited My vehicle', async () => {
    const phone = await createPhoneWithPreferences();
    const restoreReads = failReads(phone, 'profile');
    const { actions, addRecord, getRecord } = await launchStore(phone);
    const { id, myDetails } = await addRecord();

    await actions.updateRecord(id, {
        myDetails: { ...myDetails, plate: 'RENTAL' },
    });
    restoreReads();
    await actions.retryFailedReads();

    expect(getRecord(id).myDetails.plate).toBe('RENTAL');
});
