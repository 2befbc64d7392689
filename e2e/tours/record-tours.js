import { pauseService } from '../support/stand-in-access';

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
    await app.scrollToSection('Other driver');
    await inspectScreen('detail-middle');
    await app.scrollToSection('Add more');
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
    await app.pressButtons(/^Policy expiry/);
    await inspectScreen('profile');
    await app.pressButtons('Show my details');
    await inspectScreen('my-details');
}

export const RECORD_TOURS = {
    records: visitRecords,
    editors: visitEditors,
    report: visitReport,
    settings: visitSettings,
};
