import { expect } from '@playwright/test';
import {
    failService,
    pauseService,
    readStoredRecords,
    relaunchToHome,
    removeStoredFile,
    setStoredValues,
} from '../support/stand-in-access';

const RECORD_KEY = 'record:3f9a21c4-0000-4000-8000-000000000000';

async function visitDamagedData(app, inspectScreen) {
    await app.openCamera();
    await app.takePhoto();
    await app.finishGuideEarly();
    await app.pressButtons('Add details now', 'Add more photos');
    await app.takePhoto();

    const [{ photos }] = await readStoredRecords(app);

    await removeStoredFile(app, photos[0].filePath);
    await app.page.reload();
    await app.pressButtons(/2 photos/, 'View photo: Wide view');
    await inspectScreen('viewer', 'missing or damaged');
    await app.pressButtons('Close', 'Preview report');
    await app.waitForPreview();
    await inspectScreen('report');
}

async function listCopyNames({ page }, recordId) {
    const names = await page.evaluate(
        (path) => window.scenekeepServices.fileStorage.listNames(path),
        `records/${recordId}`,
    );

    return names.filter((name) => name.startsWith('record-'));
}

async function visitRebuiltRecord(app, inspectScreen) {
    await app.openCamera();
    await app.takePhoto();
    await app.finishGuideEarly();
    await app.pressButtons('Done for now');

    const [{ id, revision }] = await readStoredRecords(app);
    const copyName = `record-${revision}.v2.json`;

    // The copy is written after the key.
    await expect.poll(() => listCopyNames(app, id)).toEqual([copyName]);

    await setStoredValues(app, { [`record:${id}`]: '{' });
    await removeStoredFile(app, `records/${id}/${copyName}`);
    await app.page.reload();
    await app.pressButtons(/1 photo/);
    await inspectScreen('detail', 'Only the photos could be recovered');
}

async function visitUnreadableValues(app, inspectScreen) {
    await setStoredValues(app, {
        [RECORD_KEY]: '{',
        'record:7b20d5e8-0000-4000-8000-000000000000': '{"schemaVersion":999}',
        profile: '{"schemaVersion":999}',
        settings: '{',
    });
    await app.page.reload();
    await inspectScreen('home', '2 records could not be opened');
    await app.pressButtons('My vehicle and policy');
    await inspectScreen('profile');
    await app.pressButtons('Back', 'All records');
    await inspectScreen('list');
    await app.pressButtons('Delete record 3F9A21C4');
    await inspectScreen('delete');
    await app.pressButtons('Cancel', 'Delete record 7B20D5E8');
    await inspectScreen('delete-newer');
}

async function visitSlowRead(app, inspectScreen) {
    await failService(app, 'keyValueStorage', 'getItem');

    const resumeReads = await pauseService(app, 'keyValueStorage', 'getItem');

    await setStoredValues(app, { [RECORD_KEY]: '{}' });
    await relaunchToHome(app);
    await app.pressButtons('My vehicle and policy');
    await inspectScreen('loading');
    await resumeReads();
    await inspectScreen('failed', 'This could not be opened');
    await app.pressButtons('Back', 'All records');
    await inspectScreen('list', 'Could not be read');
    await app.pressButtons('Delete record 3F9A21C4');
    await inspectScreen('delete');
}

async function visitFailedListing(app, inspectScreen) {
    await failService(app, 'keyValueStorage', 'getAllKeys');
    await relaunchToHome(app);
    await inspectScreen('home', 'Your records could not be opened');
    await app.pressButtons('My vehicle and policy');
    await inspectScreen('draft', 'Unsaved changes could not be read');
}

export const READ_FAULT_TOURS = {
    'damaged-data': visitDamagedData,
    rebuilt: visitRebuiltRecord,
    unreadable: visitUnreadableValues,
    'slow-read': visitSlowRead,
    'failed-listing': visitFailedListing,
};
