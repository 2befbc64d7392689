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

export const SETTINGS_TOURS = { settings: visitSettings };
