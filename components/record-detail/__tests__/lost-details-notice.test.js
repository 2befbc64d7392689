import { screen } from '@testing-library/react-native';
import { truncateCopy, truncateKey } from '../../../test/fakes/disk-damage';
import {
    createPhoneWithRecords,
    getStoredRecord,
    getTexts,
    pressButtons,
    relaunchApp,
    renderApp,
} from '../../../test/render-app';

const NOTICE_TITLE = 'The details were lost';

async function renderRebuiltRecord() {
    const phone = await createPhoneWithRecords({ steps: ['damage'] });
    const key = `record:${getStoredRecord(phone).id}`;

    truncateKey(phone.disk, key);
    truncateCopy(phone.disk, key);
    await renderApp(phone);
    await pressButtons('8 Jan 2027');

    return phone;
}

test('a record rebuilt from sidecars says that its details are lost', async () => {
    await renderRebuiltRecord();

    expect(screen.getByText(NOTICE_TITLE)).toBeVisible();
});

test('a rebuilt record does not claim that the call button was not tapped', async () => {
    await renderRebuiltRecord();

    expect(getTexts(/^(No|Not recorded)$/)).toEqual(
        Array(3).fill('Not recorded'),
    );
});

test('a dismissed notice stays dismissed after a relaunch', async () => {
    const phone = await renderRebuiltRecord();

    await pressButtons('Dismiss');
    await relaunchApp(phone);
    await pressButtons('8 Jan 2027');

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
