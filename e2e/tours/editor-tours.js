import { clock } from '../../lib/device/clock';
import { getToday } from '../../lib/domain/local-time';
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
    await app.chooseOptions('No');
    await app.pressButtons('Save');
    await app.scrollToSection('Passengers and others');
    await inspectScreen('person-row', 'Not hurt');
    await app.pressButtons('Edit other vehicle');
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

async function visitConfirmations(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.pressButtons(/Complete/, /Priya Nair/, 'Delete witness');
    await inspectScreen('witness');
    await app.pressButtons('Cancel', 'Back');
    await app.saveForm('Another vehicle', { Plate: 'AB 123' });
    await app.pressButtons(
        'Edit sketch',
        'Add other vehicle 2',
        'Delete sketch',
    );
    await inspectScreen('sketch');
    await app.pressButtons('Cancel', 'Save', /AB 123/, 'Delete vehicle');
    await inspectScreen('vehicle', 'everything about it');
    await app.pressButtons('Cancel', 'Back', 'Edit accident time', /^Date/);
    await app.fillFields({ Date: getToday(clock) });
    await app.pressButtons(/^Time/);
    await app.fillFields({ Time: '00:00' });
    await app.pressButtons('Save');
    await inspectScreen('no-reason', 'Give a reason');
    await app.fillFields({ Reason: 'The clock was wrong.' });
    await app.pressButtons('Save');
    await inspectScreen('later-time', 'before the accident');
    await app.pressButtons('Change time');
    await app.scrollToSection('Photos');
    await inspectScreen('negative-offsets', 'before accident');
}

export const EDITOR_TOURS = {
    editors: visitEditors,
    drafts: visitDrafts,
    confirmations: visitConfirmations,
};
