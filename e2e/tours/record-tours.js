import {
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

function scrollToSection(app, name) {
    return app.phone
        .getByRole('heading', { name, exact: true })
        .evaluate((heading) => heading.parentElement.scrollIntoView());
}

async function visitRecords(app, inspectScreen) {
    await app.pressButtons('All records');
    await inspectScreen('list-empty');
    await app.pressControl('Load sample records');
    await inspectScreen('home', 'Complete');
    await app.pressButtons('All records');
    await inspectScreen('list');
    await app.swipeLeft(/Complete/);
    await inspectScreen('list-swiped');
    await app.pressButtons('Delete');
    await inspectScreen('delete');
    await app.pressButtons('Cancel', /Complete/);
    await inspectScreen('detail');
    await scrollToSection(app, 'Other driver');
    await inspectScreen('detail-middle');
    await scrollToSection(app, 'Add more');
    await inspectScreen('detail-end');
    await app.pressButtons('Add more photos');
    await inspectScreen('extra-photos');
    await app.pressButtons('View photo: Wide view', 'Retake');
    await inspectScreen('retake-confirmation');
}

const EDITOR_BUTTON_NAMES = {
    safety: 'Edit safety answers',
    caption: /after accident Damage/,
    driver: 'Edit other driver',
    witness: /Priya Nair/,
    location: 'Edit location',
    notes: 'Edit notes',
    'my-vehicle': 'Edit my vehicle',
    'another-vehicle': 'Another vehicle',
    police: 'Police',
    person: 'Passenger or other person',
};

async function visitEditors(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.pressButtons(/Complete/);

    for (const [screenName, buttonName] of Object.entries(
        EDITOR_BUTTON_NAMES,
    )) {
        await app.pressButtons(buttonName);
        await inspectScreen(screenName);
        await app.pressButtons('Back');
    }

    await app.pressButtons('Edit other vehicle');
    await app.fillFields({ Plate: '@@@' });
    await app.pressButtons('Save');
    await inspectScreen('invalid');
    await app.fillFields({ Plate: 'AB 123' });
    await app.setFault('Disk full');
    await app.pressButtons('Save');
    await inspectScreen('save-failed');
    await app.pressButtons('Back');
    await inspectScreen('discard');
    await app.pressButtons('Discard changes', 'Edit accident time', /^Date/);
    await app.fillFields({
        Date: '2026-12-01',
        Reason: 'I started the record later.',
    });
    await inspectScreen('accident-time');
    await app.pressButtons('Save');
    await inspectScreen('accident-time-confirmation');
}

async function visitReport(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.setFault('Report fails');
    await app.pressButtons(/Complete/, 'Preview report');
    await inspectScreen('failed', 'Report could not be built');
    await app.setFault('Report fails', false);

    const resumePrinter = await pauseService(app, 'printer', 'renderPdf');

    await app.pressButtons('Retry');
    await inspectScreen('building');
    await resumePrinter();
    await app.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    await inspectScreen('preview');
    await app.pressButtons('Share full-size photos');
    await app.setFault('Disk full');
    await app.pressButtons('Share photos');
    await inspectScreen('archive-failed', 'Photos not shared');
}

async function visitSettings(app, inspectScreen) {
    await app.pressButtons('Settings');
    await inspectScreen('empty');
    await app.pressButtons(/My vehicle and policy/);
    await inspectScreen('profile-empty');
    await app.pressControl('Load sample records');
    await app.pressButtons('Settings');
    await inspectScreen('filled');
    await app.pressButtons(/Delete all practice records/);
    await inspectScreen('delete-practice');
    await app.pressButtons('Cancel', /Emergency number/);
    await inspectScreen('emergency-number');
    await app.pressButtons('Back', /My vehicle and policy/);
    await scrollToSection(app, 'Vehicle');
    await inspectScreen('profile');
    await app.pressButtons('Show my details');
    await inspectScreen('my-details');
}

async function visitLongestText(app, inspectScreen) {
    await app.pressControl('Load longest text');
    await app.pressButtons(/Complete/);
    await inspectScreen('detail');

    for (const section of ['Photos', 'Other vehicle', 'Witnesses']) {
        await scrollToSection(app, section);
        await inspectScreen(section.toLowerCase().replace(' ', '-'));
    }

    await app.pressButtons('Back', 'My vehicle and policy', 'Show my details');
    await inspectScreen('my-details');
}

async function visitLargestRecord(app, inspectScreen) {
    await app.pressControl('Load 200 photos');
    await app.pressButtons(/200 photos/);
    await scrollToSection(app, 'Photos');
    await inspectScreen('detail');
    await app.pressButtons('Show all 200 photos');
    await inspectScreen('timeline');
    await app.pressButtons('Back', 'Add more photos');
    await inspectScreen('limit');
}

async function visitDamagedData(app, inspectScreen) {
    await app.openCamera();
    await app.takePhoto();
    await app.finishGuideEarly();
    await app.pressButtons('Add details now', 'Add more photos');
    await app.takePhoto();

    const [{ photos }] = await readStoredRecords(app);

    await removeStoredFile(app, photos[0].filePath);
    await app.page.evaluate(() => localStorage.setItem('record:damaged', '{'));
    await app.page.reload();
    await inspectScreen('home', '1 record could not be opened');
    await app.pressButtons(/2 photos/, 'View photo: Wide view');
    await inspectScreen('viewer', 'missing or damaged');
    await app.pressButtons('Close', 'Preview report');
    await app.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    await inspectScreen('report');
    await app.pressButtons('Share full-size photos');
    await app.phone
        .getByRole('switch', { name: 'Include extra photos' })
        .click();
    await inspectScreen('archive');
}

export const RECORD_TOURS = {
    records: visitRecords,
    editors: visitEditors,
    report: visitReport,
    settings: visitSettings,
    'longest-text': visitLongestText,
    'largest-record': visitLargestRecord,
    'damaged-data': visitDamagedData,
};
