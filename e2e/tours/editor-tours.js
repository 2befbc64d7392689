import { pauseService } from '../support/stand-in-access';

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

    await app.saveForm('Another vehicle', { Plate: 'AB 123' });
    await app.pressButtons('Passenger or other person');
    await app.chooseOptions('In another car', 'Other vehicle 2', 'Yes');
    await inspectScreen('person');
    await app.pressButtons('Save', 'Edit other vehicle');
    await app.fillFields({ Plate: '@@@' });
    await app.pressButtons('Save');
    await inspectScreen('invalid');
    await app.fillFields({ Plate: 'AB 123' });
    await app.setFault('Disk full');

    const resumeWrites = await pauseService(app, 'keyValueStorage', 'setItem');

    await app.pressButtons('Save', 'Back');
    await inspectScreen('saving');
    await resumeWrites();
    await inspectScreen('discard', 'Discard your changes?');
    await app.pressButtons('Keep editing');
    await inspectScreen('save-failed');
    await app.pressButtons(
        'Back',
        'Discard changes',
        'Edit accident time',
        /^Date/,
    );
    await app.fillFields({
        Date: '2026-12-01',
        Reason: 'I started the record later.',
    });
    await inspectScreen('accident-time');
    await app.pressButtons('Save');
    await inspectScreen('accident-time-confirmation');
    await app.setFault('Disk full', false);
    await app.pressButtons('Change time');
    await inspectScreen('accident-time-edited', 'Originally');
}

async function visitDrafts(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.pressButtons(/Complete/, 'Add a witness');
    await app.fillFields({
        Name: 'Alex Moreau',
        Statement: 'I was at the bus stop and saw',
    });
    await app.pressButtons('Back', 'Go back and finish later');
    await app.scrollToSection('Accident time');
    await inspectScreen('detail', 'Unsaved changes');
    await app.page.reload();
    await inspectScreen('home', 'Unsaved changes');
    await app.pressButtons(/Unsaved changes/);
    await inspectScreen('restored');
    await app.pressButtons(
        'Back',
        'Discard changes',
        /Complete/,
        'Edit my vehicle',
    );
    await app.fillFields({ Insurer: 'Example Rentals', Plate: 'RNT 204' });
    await app.pressButtons('Use my saved details');
    await inspectScreen('replace-details');
}

/** Reads stay pending until the returned function rejects them. */
async function deferReadFailure({ page }) {
    await page.evaluate(() => {
        const { promise, reject } = Promise.withResolvers();

        window.scenekeepServices.keyValueStorage.getItem = () => promise;
        window.rejectReads = () => reject(new Error('Simulated read failure'));
    });

    return () => page.evaluate(() => window.rejectReads());
}

async function visitSlowRead(app, inspectScreen) {
    const rejectReads = await deferReadFailure(app);

    await app.pressControl('Launch from shortcut');
    await app.pressButtons('Close', 'Finish now', 'Done for now');
    await app.pressButtons('My vehicle and policy');
    await inspectScreen('loading');
    await rejectReads();
    await inspectScreen('failed', 'This could not be opened');
}

export const EDITOR_TOURS = {
    editors: visitEditors,
    drafts: visitDrafts,
    'editor-read': visitSlowRead,
};
