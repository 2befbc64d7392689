import { failService, pauseService } from '../support/stand-in-access';

async function visitSlowWrites(app, inspectScreen) {
    const resumeResize = await pauseService(app, 'imageResizer', 'saveJpeg');

    await app.openCamera();
    await app.pressButtons('Take photo');
    await inspectScreen('photo', 'storage is slow');
    await app.finishGuideEarly();
    await app.setFault('Disk full');
    await resumeResize();
    await inspectScreen('late-failure', 'It was "Wide view"');
    await app.setFault('Disk full', false);
    await app.pressButtons(/Note where you are/);
    await app.fillFields({ Location: 'Mill Road' });
    await app.pressButtons(
        'Back',
        'Go back and finish later',
        /Note where you are/,
    );
    await pauseService(app, 'keyValueStorage', 'setItem');
    await app.pressButtons('Save');
    await inspectScreen('editor', 'took too long');
}

async function visitFailedWrites(app, inspectScreen) {
    await app.pressButtons('I had an accident', 'Close');
    await failService(app, 'fileStorage', 'move');
    await app.pressButtons('Discard record');
    await inspectScreen('discard', 'Not discarded');

    const resumeResize = await pauseService(app, 'imageResizer', 'saveJpeg');

    await app.pressButtons(
        'Keep going',
        'No',
        "Yes, I'm safe",
        'Take photo',
        'Next',
    );
    await resumeResize();
    await inspectScreen('previous-step', 'Return to "Wide view"');
    await failService(app, 'crypto', 'computeSha256', 'TypeError');
    await app.pressButtons('Take photo');
    await inspectScreen('photo', 'Photo not saved — try again');
    await failService(app, 'keyValueStorage', 'setItem', 'TypeError');
    await app.pressButtons('Skip');
    await inspectScreen('record', 'Keep Scenekeep open until it is saved');
    await app.finishGuideEarly();
    await inspectScreen('finished', 'It will try to save them again');
    await app.pressButtons('Add details now', 'Delete record', 'Delete record');
    await inspectScreen('deletion', 'That did not work');
    await app.pressButtons('Cancel', /^Add notes/);
    await app.fillFields({ Notes: 'Wet road' });
    await app.pressButtons('Save');
    await inspectScreen('editor', 'Not saved — try again');
}

export const WRITE_FAULT_TOURS = {
    'slow-write': visitSlowWrites,
    'failed-write': visitFailedWrites,
};
