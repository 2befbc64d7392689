import { screen } from '@testing-library/react-native';
import { searchDisk } from '../../../test/fakes/disk';
import { raiseKeyVersion } from '../../../test/fakes/disk-damage';
import { failReads } from '../../../test/fakes/storage-faults';
import {
    fillFields,
    getButton,
    pressButtons,
    relaunchApp,
    renderApp,
    sendAppToBackground,
} from '../../../test/render-app';

const DRAFT_KEY = 'draft:Profile';
const PROFILE_BUTTON = 'My vehicle and policy';

async function createPhoneWithDraft() {
    const phone = await renderApp();

    await pressButtons(PROFILE_BUTTON);
    await fillFields({ Plate: 'KX-4' });
    await pressButtons('Back', 'Go back and finish later');

    return phone;
}

test.each([
    ['cannot be read', (phone) => failReads(phone, DRAFT_KEY)],
    [
        'cannot be listed',
        ({ keyValueStorage }) =>
            jest
                .spyOn(keyValueStorage, 'getAllKeys')
                .mockRejectedValue(new Error('EIO')),
    ],
    ['is of a newer version', ({ disk }) => raiseKeyVersion(disk, DRAFT_KEY)],
])(
    'an editor whose draft %s has no field to overwrite it',
    async (_, injectFault) => {
        const phone = await createPhoneWithDraft();
        injectFault(phone);
        await relaunchApp(phone);

        await pressButtons(PROFILE_BUTTON);

        expect(getButton('Edit anyway')).toBeVisible();
        expect(screen.queryByLabelText('Plate')).toBeNull();
    },
);

test('"Try again" restores the draft', async () => {
    const phone = await createPhoneWithDraft();
    const restoreReads = failReads(phone, DRAFT_KEY);
    await relaunchApp(phone);
    await pressButtons(PROFILE_BUTTON);
    restoreReads();

    await pressButtons('Try again');

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KX-4');
});

test('"Edit anyway" discards the draft and opens the form', async () => {
    const phone = await createPhoneWithDraft();
    failReads(phone, DRAFT_KEY);
    await relaunchApp(phone);

    await pressButtons(PROFILE_BUTTON, 'Edit anyway');

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('');
    expect(searchDisk(phone.disk, 'KX-4')).toEqual([]);
});

test("another editor's draft is still restored", async () => {
    const phone = await createPhoneWithDraft();
    await pressButtons('Settings', 'Emergency number');
    await fillFields({ 'Emergency number': '91' });
    await sendAppToBackground();
    failReads(phone, DRAFT_KEY);
    await relaunchApp(phone);

    await pressButtons(/Unsaved changes/);

    expect(screen.getByLabelText('Emergency number')).toHaveDisplayValue('91');
});
