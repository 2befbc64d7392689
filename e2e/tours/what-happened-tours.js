async function visitDescription(app, inspectScreen) {
    await app.openEmptyRecord();
    await inspectScreen('prompt');
    await app.scrollToSection('What happened');
    await inspectScreen('empty');
    await app.pressButtons(/^Describe it/);
    await app.fillFields({
        'In your own words': 'I found my car like this in the morning.',
    });
    await app.chooseOptions('Left or unknown');
    await inspectScreen('account');
    await app.chooseOptions('Rain', 'Dark, lit', 'Wet');
    await inspectScreen('conditions');
    await app.chooseOptions('None', 'Parked');
    await inspectScreen('movement');
    await app.pressButtons('Save', /^Mark the damage/);
    await inspectScreen('damage-empty');
    await app.checkBoxes('Left side', 'Rear left');
    await app.chooseOptions('Left side');
    await inspectScreen('damage');
    await app.pressButtons('Save');
    await app.scrollToSection('What happened');
    await inspectScreen('summary');
    await app.pressButtons('Claim');
    await inspectScreen('claim');
    await app.pressButtons('Back', 'Other vehicle', 'More details');
    await app.fillFields({ Year: '19' });
    await app.pressButtons('Save');
    await inspectScreen('more-details');
}

async function visitSketch(app, inspectScreen) {
    await app.openEmptyRecord();
    await app.pressButtons(/^Sketch the scene/);
    await inspectScreen('new');
    await app.chooseOptions('Crossing');
    await app.dragSketchItem('Other car', { deltaX: 70, deltaY: 0 });
    await app.dragSketchItem('My car', { deltaX: 0, deltaY: -60 });
    await inspectScreen('selected');
    await app.pressButtons('Add label');
    await app.fillFields({ 'Label text': 'Old North Riverside Parkway' });
    await inspectScreen('label-too-long');
}

export const WHAT_HAPPENED_TOURS = {
    description: visitDescription,
    sketch: visitSketch,
};
