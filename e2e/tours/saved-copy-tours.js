import { readSavedCopyFixture } from '../../test/fixtures/saved-copy-fixture';
import {
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

const SAVE_LABEL = /^Save a copy/;
const OPEN_LABEL = /^Open a saved copy/;

function chooseZip(app, buttonName, buffer) {
    return app.chooseFiles(buttonName, {
        name: 'copy.zip',
        mimeType: 'application/zip',
        buffer,
    });
}

async function addFixtureRecord(app) {
    await app.pressButtons('Settings');
    await chooseZip(app, OPEN_LABEL, readSavedCopyFixture(1));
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

async function visitOpenSheet(app, inspectScreen) {
    const bytes = readSavedCopyFixture(1);

    await app.pressButtons('All records');
    await chooseZip(app, OPEN_LABEL, bytes.subarray(0, 1000));
    await inspectScreen('refused', 'incomplete or damaged');
    await app.setFault('Disk full');
    await chooseZip(app, 'Choose a file', bytes);
    await inspectScreen('disk-full', 'Not enough space');
    await app.setFault('Disk full', false);

    const resumeCheck = await pauseService(app, 'crypto', 'computeSha256');

    await chooseZip(app, 'Choose a file', bytes);
    await inspectScreen('checking', 'Reading the file');
    await resumeCheck();
    await inspectScreen('ready', 'Add this record?');
    await app.setFault('Disk full');
    await app.pressButtons('Add record');
    await inspectScreen('failed', 'Record not added');
    await app.setFault('Disk full', false);
    await app.pressButtons('Add record');
    await app.getButton('Preview report').waitFor();
    await app.pressButtons('Back');
    await inspectScreen('records', 'Restored');
    await app.pressButtons('Back', 'Settings');
    await chooseZip(app, OPEN_LABEL, bytes);
    await inspectScreen('duplicate', 'Already on this phone');
}

export const SAVED_COPY_TOURS = {
    'save-copy': visitSaveSheet,
    'open-copy': visitOpenSheet,
};
