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

export const EDITOR_TOURS = { editors: visitEditors };
