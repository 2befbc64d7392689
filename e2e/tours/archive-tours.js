import {
    failService,
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

const OPEN_LABEL = 'Share full-size photos';

async function visitArchiveSheet(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.pressButtons(/Complete/, 'Preview report');
    await app.waitForPreview();

    const resumeCheck = await pauseService(app, 'crypto', 'computeSha256');

    await app.pressButtons(OPEN_LABEL);
    await inspectScreen('checking', 'Checking the photos');
    await resumeCheck();
    await inspectScreen('ready', '5 full-size photos');

    const resumeBuild = await pauseService(app, 'crypto', 'computeSha256');

    await app.setFault('Disk full');
    await app.pressButtons('Share photos');
    await inspectScreen('building', '0 of 5 photos added');
    await resumeBuild();
    await inspectScreen('disk-full', 'Photos not shared — free some space');
    await app.setFault('Disk full', false);
    await failService(app, 'crypto', 'computeSha256', 'TypeError');
    await app.pressButtons('Share photos');
    await inspectScreen('failed', 'Photos not shared. Try again.');
    await app.pressButtons('Cancel', OPEN_LABEL);
    await inspectScreen('check-failed', 'Photos could not be checked');
}

async function visitMissingPhotos(app, inspectScreen) {
    await app.openCamera();
    await app.takePhoto();
    await app.finishGuideEarly();
    await app.pressButtons('Add details now', 'Add more photos');
    await app.takePhoto();
    await app.pressButtons('Done', 'Preview report', OPEN_LABEL);
    await inspectScreen('extra-photos', '1 extra photo');

    const [{ photos }] = await readStoredRecords(app);

    await removeStoredFile(app, photos[0].filePath);
    await app.pressButtons('Cancel', OPEN_LABEL);
    await inspectScreen('one-missing', 'Photo 1 is missing');
    await removeStoredFile(app, photos[1].filePath);
    await app.pressButtons('Cancel', OPEN_LABEL);
    await inspectScreen('all-missing', 'No photos to share');
}

export const ARCHIVE_TOURS = {
    archive: visitArchiveSheet,
    'archive-photos': visitMissingPhotos,
};
