import { MAX_ENTRY_BYTES } from '../../lib/saved-copy/limits';
import { readSavedCopyFixture } from '../../test/fixtures/saved-copy-fixture';
import { chooseZip } from '../support/saved-copy-files';
import {
    failService,
    pauseService,
    readStoredRecords,
    removeStoredFile,
    setStoredValues,
} from '../support/stand-in-access';

const SAVE_LABEL = /^Save a copy/;

async function addFixtureRecord(app) {
    await app.pressButtons('Settings');
    await chooseZip(app, readSavedCopyFixture(1));
    await app.pressButtons('Add record');
}

async function visitSaveSheet(app, inspectScreen) {
    await addFixtureRecord(app);
    await app.scrollToSection('Saved copy');
    await inspectScreen('restored-record', 'Restored on');

    const resumePrint = await pauseService(app, 'printer', 'renderPdf');

    await app.pressButtons(SAVE_LABEL);
    await inspectScreen('building-report', 'Building your report');
    await app.setFault('Disk full');
    await resumePrint();
    await inspectScreen('report-failed', 'Copy could not be made');
    await app.setFault('Disk full', false);
    await app.pressButtons('Close', SAVE_LABEL);
    await inspectScreen('ready', 'ZIP file');

    const resumeBuild = await pauseService(app, 'crypto', 'computeSha256');

    await app.setFault('Disk full');
    await app.pressButtons('Save or share');
    await inspectScreen('building', '0 of 6 photos added');
    await resumeBuild();
    await inspectScreen('failed', 'Copy not saved');
    await app.setFault('Disk full', false);

    const [{ photos }] = await readStoredRecords(app);

    await removeStoredFile(app, photos[0].filePath);
    await app.pressButtons('Cancel', /Tow receipt/);
    await app.press(app.phone.getByRole('switch', { name: /^Leave out/ }));
    await app.pressButtons('Save', 'Edit notes');
    await app.fillFields({ Notes: 'Wet road' });
    await app.pressButtons('Back', 'Go back and finish later', SAVE_LABEL);
    await inspectScreen('exclusions', '1 photo will stay behind');
}

/** Pads the only record's current PDF, which a relaunch then reuses. */
async function enlargeReport(app, paddingByteCount) {
    const [record] = await readStoredRecords(app);

    record.pdfSummary.byteCount += paddingByteCount;
    await setStoredValues(app, {
        [`record:${record.id}`]: JSON.stringify(record),
    });
    await app.page.evaluate(
        ([path, byteCount]) =>
            window.scenekeepServices.fileStorage.appendBytes(
                path,
                new Uint8Array(byteCount),
            ),
        [record.pdfPath, paddingByteCount],
    );
}

async function visitSaveFaults(app, inspectScreen) {
    await app.setFault('Report fails');
    await app.openEmptyRecord();
    await app.pressButtons(SAVE_LABEL);
    await inspectScreen('report', 'Close this and try again');
    await app.setFault('Report fails', false);
    await app.pressButtons('Close', SAVE_LABEL);

    const resumeBuild = await pauseService(app, 'crypto', 'computeSha256');

    await failService(app, 'sharing', 'shareFile');
    await app.pressButtons('Save or share');
    await inspectScreen('no-photos', 'Making the file');
    await resumeBuild();
    await inspectScreen('sharing', 'Sharing did not start');
    await enlargeReport(app, MAX_ENTRY_BYTES);
    await app.page.reload();
    await app.pressButtons(/0 photos/, SAVE_LABEL);
    await inspectScreen('too-large', 'too large for one file');
}

export const SAVE_COPY_TOURS = {
    'save-copy': visitSaveSheet,
    'save-copy-faults': visitSaveFaults,
};
