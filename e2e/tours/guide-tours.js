import { UNREADABLE_FILE } from '../support/photo-files';
import {
    failService,
    pauseService,
    rejectDialerCalls,
} from '../support/stand-in-access';

async function visitSafetyCheck(app, inspectScreen) {
    await inspectScreen('home-empty');
    await app.pressButtons('I had an accident');
    await inspectScreen('injury');
    await app.pressButtons('Close');
    await inspectScreen('exit-empty');
    await app.pressButtons('Keep going', 'Yes');
    await inspectScreen('emergency');
    await rejectDialerCalls(app);
    await app.pressButtons('Call emergency services');
    await inspectScreen('dialer-failed');
    await app.pressButtons('Back', 'No');
    await inspectScreen('safe-place');
    await app.pressButtons('Move to safety first');
    await inspectScreen('reminder');
    await app.page.reload();
    await inspectScreen('resumed', 'Start a new record');
}

async function visitCaptureSteps(app, inspectScreen) {
    const resumePermission = await pauseService(
        app,
        'camera',
        'requestPermission',
    );

    await app.openCamera();
    await inspectScreen('starting');
    await resumePermission();
    await inspectScreen('ready');

    const resumeResize = await pauseService(app, 'imageResizer', 'saveJpeg');

    await app.pressButtons('Take photo');
    await inspectScreen('saving');
    await resumeResize();
    await app.pressButtons('Next');
    await app.takePhoto();
    await app.pressButtons('Next');
    await app.takePhoto();
    await inspectScreen('after-shot');
    await app.pressButtons('View photo: Other car');
    await inspectScreen('viewer');
    await app.pressButtons('Delete');
    await inspectScreen('delete-photo');
    await app.pressButtons('Cancel', 'Retake');
    await inspectScreen('retake');
    await app.page.reload();
    await inspectScreen('resumed', 'Start a new record');
    await app.pressButtons('Dismiss', 'Finish now');
    await inspectScreen('exit');
    await app.pressButtons('Finish now');
    await inspectScreen('finished');
}

async function visitCameraFaults(app, inspectScreen) {
    await app.setFault('Camera denied');
    await app.openCamera();
    await inspectScreen('denied');
    await failService(app, 'linking', 'openSettings');
    await app.pressButtons('Open settings');
    await inspectScreen('settings-failed', 'Settings did not open');
    await app.page.reload();
    await inspectScreen('denied-resumed', 'Open settings');
    await app.setFault('Camera fails');
    await app.setFault('Camera denied', false);
    await inspectScreen('failed', 'The camera did not start');
    await app.setFault('Disk full');
    await app.pressButtons('Skip');
    await inspectScreen('record-unsaved', 'This record is not saved yet');
    await app.setFault('Camera fails', false);
    await app.pressButtons('Try again', 'Take photo');
    await inspectScreen('disk-full', 'Photo not saved');
    await app.finishGuideEarly();
    await inspectScreen('finished-unsaved');
    await app.setFault('Disk full', false);
    await inspectScreen('finished-no-photos');
    await app.pressButtons(/Show my details/);
    await inspectScreen('my-details-empty');
    await app.pressButtons('Back', 'Add details now');
    await inspectScreen('detail-empty');
    await app.pressButtons('Add more photos');
    await app.panel.getByLabel('Camera photos').setInputFiles(UNREADABLE_FILE);
    await app.pressButtons('Take photo');
    await inspectScreen('no-photo', 'The camera took no photo');
    await app.pressControl('Shortcut while running');
    await app.pressButtons('No', "Yes, I'm safe");
    await inspectScreen('previous-record', 'in your previous record');
}

async function visitHelp(app, inspectScreen) {
    await app.openCamera();
    await app.takePhoto();
    await app.pressButtons('Help');
    await inspectScreen('sheet');
    await app.pressButtons(/other driver's number/);
    await app.fillFields({ Phone: '555 0142' });
    await inspectScreen('driver-contact');
    await app.pressButtons('Save');
    await rejectDialerCalls(app);
    await app.pressButtons('Help', 'Call emergency services');
    await inspectScreen('dialer-failed');
    await app.pressButtons('Back to photos');
    await app.finishGuideEarly();
    await inspectScreen('finished');
}

async function visitPracticeRun(app, inspectScreen) {
    await app.pressButtons(
        'Practice run',
        'Not sure',
        'Call emergency services',
    );
    await inspectScreen('call');
    await app.pressButtons('Back to practice', 'Continue to photos');
    await app.takePhoto();
    await app.press(app.phone.getByRole('switch', { name: 'Light' }));
    await inspectScreen('camera');
    await app.finishGuideEarly();
    await inspectScreen('finished');
    await app.pressButtons('Add details now');
    await inspectScreen('detail');
    await app.pressButtons('Preview report');
    await app.waitForPreview();
    await inspectScreen('report');
}

export const GUIDE_TOURS = {
    safety: visitSafetyCheck,
    capture: visitCaptureSteps,
    'camera-faults': visitCameraFaults,
    help: visitHelp,
    practice: visitPracticeRun,
};
