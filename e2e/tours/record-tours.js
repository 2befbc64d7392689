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
    await app.scrollToSection('What happened');
    await inspectScreen('detail-what-happened');
    await app.scrollToSection('Other driver');
    await inspectScreen('detail-middle');
    await app.pressButtons('All details of witnesses');
    await app.scrollToSection('Witnesses');
    await inspectScreen('detail-expanded');
    await app.scrollToSection('Add more');
    await inspectScreen('detail-end');
    await app.pressButtons('Add more photos');
    await inspectScreen('extra-photos');
    await app.pressButtons('View photo: Wide view', 'Retake');
    await inspectScreen('retake-confirmation');
    await app.pressButtons(
        'Cancel',
        'Close',
        'Done',
        /after accident Other car/,
    );
    await app.chooseOptions('Paperwork');
    await app.pressButtons(
        'Save',
        'View photo: Paperwork',
        'Retake',
        'Retake photo',
    );
    await inspectScreen('retake-subject', 'Retake: Paperwork');
}

export const RECORD_TOURS = { records: visitRecords };
