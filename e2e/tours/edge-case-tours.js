import { MAX_PHOTOS_PER_STEP } from '../../lib/domain/photos';
import { failNextCameraRender, pauseService } from '../support/stand-in-access';

async function visitLongestText(app, inspectScreen) {
    await app.pressControl('Load longest text');
    await app.pressButtons(/Complete/);
    await inspectScreen('detail');

    for (const section of ['Photos', 'Other vehicle']) {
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
    await app.pressButtons('Done', /^Add from my photos/);
    await inspectScreen('import-limit', 'Delete one to add another');
}

async function visitLastSteps(app, inspectScreen) {
    await app.openCamera();
    await app.pressButtons('Skip', 'Skip');

    for (const step of ['license', 'insurance', 'damage', 'road']) {
        await app.pressButtons('Skip');
        await inspectScreen(step, step);
    }

    for (let index = 0; index < MAX_PHOTOS_PER_STEP; index++) {
        await app.takePhoto();
    }

    await inspectScreen('limit', 'limit of 20 photos');
}

async function visitListLimits(app, inspectScreen) {
    await app.pressControl('Load list limits');
    await app.pressButtons(/Complete/);
    await app.scrollToSection('More vehicles');
    await inspectScreen('detail');
    await app.pressButtons('Add a witness');
    await inspectScreen('full', 'This list is full');
    await app.pressButtons('Back', /^My car Front/);
    await inspectScreen('damage');
    await app.pressButtons('Back', 'Edit sketch');
    await app.getText('Delete one to add another').scrollIntoViewIfNeeded();
    await inspectScreen('sketch');
}

async function visitAppFailures(app, inspectScreen) {
    // Without this index, Home waits for the list of all keys.
    await app.getText('No records yet').waitFor();
    await app.page.evaluate(() => localStorage.removeItem('recent-records'));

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
    'last-steps': visitLastSteps,
    'list-limits': visitListLimits,
    'app-failure': visitAppFailures,
};
