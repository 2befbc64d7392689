import { screen } from '@testing-library/react-native';
import { deferNextCall } from '../../../test/deferred-call';
import { launchStore } from '../../../test/launch-store';
import {
    createPhone,
    getButton,
    pressButtons,
    renderApp,
} from '../../../test/render-app';

/** `arrangeRecord(app, record)` runs before the app is rendered. */
async function renderSheet(arrangeRecord = () => {}) {
    const app = await launchStore(createPhone());
    const record = await app.addRecord({ steps: ['other_license', 'damage'] });

    await arrangeRecord(app, record);
    await app.actions.flushWrites();
    await renderApp(app.phone);
    await pressButtons(/2 photos/, /^Save a copy/);

    return app.phone;
}

test('states the photos and the size', async () => {
    await renderSheet();

    expect(screen.getByText('2 full-size photos')).toBeVisible();
    expect(screen.getByText('License and insurance photos too')).toBeVisible();
    expect(screen.getByText(/^ZIP file · about \d+ KB$/)).toBeVisible();
});

test('counts a document photo that is excluded from the copy', async () => {
    await renderSheet((app, { photos }) =>
        app.editPhoto(photos[0], { isExcluded: true }),
    );

    expect(screen.getByText('1 photo will stay behind')).toBeVisible();
});

test('names a photo whose file is missing', async () => {
    await renderSheet(({ phone }, { photos }) =>
        phone.fileStorage.remove(photos[1].filePath),
    );

    expect(screen.getByText('Photo 2 is missing or damaged')).toBeVisible();
});

test('states that a draft is excluded from the copy', async () => {
    await renderSheet(({ actions }, { id }) =>
        actions.saveDraft(
            { editorName: 'NotesEditor', recordId: id, itemId: null },
            {
                title: 'Notes',
                changes: [{ path: ['notes'], savedValue: '', value: 'Wet' }],
            },
        ),
    );

    expect(screen.getByText('Unsaved changes will stay behind')).toBeVisible();
});

test('shares a ZIP file', async () => {
    const phone = await renderSheet();

    await pressButtons('Save or share');

    expect(phone.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/accident-record-2027-01-08-1742\.zip$/),
        'application/zip',
    );
});

test('disables sharing until the report is built', async () => {
    await renderSheet(({ phone }) => deferNextCall(phone.printer, 'renderPdf'));

    expect(getButton('Save or share')).toBeDisabled();
});

test('asks for free space when the report cannot be written', async () => {
    await renderSheet(({ phone }) => {
        phone.disk.isFull = true;
    });

    expect(screen.getByText(/Free some space, then try again/)).toBeVisible();
});

test('asks for free space when the ZIP cannot be written', async () => {
    const phone = await renderSheet();
    phone.disk.isFull = true;

    await pressButtons('Save or share');

    expect(screen.getByText('Copy not saved — free some space')).toBeVisible();
});
