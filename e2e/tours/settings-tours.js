async function visitSettings(app, inspectScreen) {
    await app.pressButtons('Settings');
    await inspectScreen('empty');
    await app.scrollToSection('About');
    await inspectScreen('about');
    await app.pressButtons(/^Privacy/);
    await inspectScreen('privacy');
    await app.pressButtons('Back', /My vehicle and policy/);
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

async function visitRegionalNumber(app, inspectScreen) {
    await app.pressButtons('Dismiss');
    await inspectScreen('home', 'Use 911');
    await app.pressButtons(/Use 911/);
    await inspectScreen('editor');
}

async function visitMyDetails(app, inspectScreen) {
    await app.pressButtons(
        'I had an accident',
        'Close',
        'Finish now',
        /Show my details/,
    );
    await inspectScreen('empty');
    await app.pressButtons('Add my details');
    await inspectScreen('editor', 'filled into every new one');
    await app.fillFields({ Phone: '5'.repeat(21) });
    await app.pressButtons('Save');
    await inspectScreen('invalid', 'You can leave out the spaces');
    await app.fillFields({
        Name: 'Sam Okafor',
        Phone: '٠٢٠٢ ٥٥٥ ٠١٤٣',
        Address: '4 Birch Lane, Fairview',
        'License number': 'K 2291 0054',
        'Policy number': 'وثيقة 11-22-33',
    });
    await app.pressButtons('Save');
    await inspectScreen('filled', 'Different car?');
    await app.pressButtons('Show address and license number');
    await inspectScreen('expanded');
}

export const SETTINGS_TOURS = {
    settings: visitSettings,
    region: visitRegionalNumber,
    'my-details': visitMyDetails,
};
