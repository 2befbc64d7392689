import {
    failNextCameraRender,
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

async function visitLongestText(app, inspectScreen) {
    await app.pressControl('Load longest text');
    await app.pressButtons(/Complete/);
    await inspectScreen('detail');

    for (const section of ['Photos', 'Other vehicle', 'Witnesses']) {
        await app.scrollToSection(section);
        await inspectScreen(section.toLowerCase().replace(' ', '-'));
    }

    await app.pressButtons('Back', 'My vehicle and policy', 'Show my details');
    await inspectScreen('my-details');
}

async function visitLargestRecord(app, inspectScreen) {
    await app.pressControl('Load 200 photos');
    await app.pressButtons(/200 photos/);
    await app.scrollToSection('Photos');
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

async function visitAppFailures(app, inspectScreen) {
    const resumeListing = await pauseService(
        app,
        'keyValueStorage',
        'getAllKeys',
    );

    await app.pressControl('Launch from shortcut');
    await failNextCameraRender(app);
    await app.pressButtons('No', "Yes, I'm safe");
    await inspectScreen('recovery', 'Something went wrong');
    await app.pressButtons('Back to Home');
    await inspectScreen('home-loading');
    await resumeListing();
    await inspectScreen('home-unfinished', 'In progress');
}

export const EDGE_CASE_TOURS = {
    'longest-text': visitLongestText,
    'largest-record': visitLargestRecord,
    'damaged-data': visitDamagedData,
    'app-failure': visitAppFailures,
};
