import { screen } from '@testing-library/react-native';
import { readStoredRecords, searchDisk } from '../../../test/fakes/disk';
import { createFakePickedFile } from '../../../test/fakes/file-picker';
import { readSavedCopyFixture } from '../../../test/fixtures/saved-copy-fixture';
import {
    getButton,
    pressButtons,
    pressRepeatedly,
    renderApp,
    triggerShortcut,
} from '../../../test/render-app';

const OPEN_LABEL = /^Open a saved copy/;

async function renderSettings(bytes = readSavedCopyFixture(1)) {
    const phone = await renderApp();

    phone.filePicker.pickFile.mockResolvedValue(
        createFakePickedFile(phone, bytes),
    );
    await pressButtons('Settings');

    return phone;
}

test('shows the record before adding it', async () => {
    const phone = await renderSettings();

    await pressButtons(OPEN_LABEL);

    expect(screen.getByText('5:40 PM · 6 photos')).toBeVisible();
    expect(screen.getByText(/saved on 21 Feb 2027/)).toBeVisible();
    expect(readStoredRecords(phone.disk)).toEqual([]);
});

test('"Add record" opens Record detail', async () => {
    await renderSettings();

    await pressButtons(OPEN_LABEL, 'Add record');

    expect(screen.getByText('Restored on 8 Jan 2027')).toBeVisible();
});

test.each([
    ['Open record', 1],
    ['Keep both', 2],
])('"%s" on a record that exists leaves %d', async (label, expectedCount) => {
    const phone = await renderSettings();
    await pressButtons(OPEN_LABEL, 'Add record', 'Back');

    await pressButtons(OPEN_LABEL, label);

    expect(getButton('Preview report')).toBeVisible();
    expect(readStoredRecords(phone.disk)).toHaveLength(expectedCount);
});

test.each([
    ['Cancel', () => pressButtons('Cancel')],
    ['the shortcut', triggerShortcut],
])('%s removes the unpacked copy', async (_, leaveSheet) => {
    const phone = await renderSettings();
    await pressButtons(OPEN_LABEL);

    await leaveSheet(phone);

    expect(searchDisk(phone.disk, 'temporary')).toEqual([]);
});

test('names the cause of a refusal', async () => {
    await renderSettings(Buffer.from('%PDF'));

    await pressButtons(OPEN_LABEL);

    expect(screen.getByText('This is not a saved copy')).toBeVisible();
});

test('asks for free space on a full disk', async () => {
    const phone = await renderSettings();
    phone.disk.isFull = true;

    await pressButtons(OPEN_LABEL);

    expect(screen.getByText('Not enough space for this copy')).toBeVisible();
});

test('repeated taps open one picker', async () => {
    const { filePicker } = await renderSettings();
    filePicker.pickFile.mockResolvedValue(null);

    await pressRepeatedly(OPEN_LABEL);

    expect(filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('opens again after a picker that never settles', async () => {
    const { filePicker } = await renderSettings();
    filePicker.pickFile.mockReturnValueOnce(new Promise(() => {}));

    await pressButtons(OPEN_LABEL, OPEN_LABEL);

    expect(getButton('Add record')).toBeVisible();
});
