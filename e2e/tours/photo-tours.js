import {
    choosePhotos,
    createDatedPhoto,
    importPhotos,
    OVERSIZED_FILE,
    readSamplePhotos,
    UNREADABLE_FILE,
} from '../support/photo-files';
import { pauseService } from '../support/stand-in-access';

/** The picker recovers a selection of two photos, and then rejects. */
function simulateInterruptedPicker({ page }) {
    return page.evaluate(() => {
        Object.assign(window.scenekeepServices.photoPicker, {
            recoverSelection: async () => [{}, {}],
            pickPhotos: () => Promise.reject(new Error('No photo picker')),
        });
    });
}

async function visitImport(app, inspectScreen) {
    const files = readSamplePhotos('other-car', 'road-signals', 'damage');

    await app.openCamera();
    await app.finishGuideEarly();

    const resumePicker = await pauseService(
        app,
        'photoPicker',
        'recoverSelection',
    );

    await app.pressButtons(/^Add from my photos/);
    await inspectScreen('waiting');
    await app.pressButtons('Cancel');
    await resumePicker();

    const resumeResize = await pauseService(app, 'imageResizer', 'saveJpeg');

    await choosePhotos(app, [UNREADABLE_FILE, OVERSIZED_FILE, ...files]);
    await inspectScreen('progress', '2 of 5 photos');
    await inspectScreen('slow-storage', 'Storage is slow');
    await resumeResize();
    await choosePhotos(app, [UNREADABLE_FILE, ...files], 'Choose again');
    await inspectScreen('partial', '3 of 4 photos added');
    await app.setFault('Disk full');
    await choosePhotos(app, files, 'Choose more');
    await inspectScreen('disk-full', 'free some space');
    await app.setFault('Disk full', false);
    await simulateInterruptedPicker(app);
    await app.pressButtons('Choose again');
    await inspectScreen('recovered', 'you chose earlier');
    await app.pressButtons('Choose again');
    await inspectScreen('rejected', 'could not be opened');
    await app.pressButtons('Done');
    await inspectScreen('finished', '4 photos saved');
    await app.pressButtons('Add details now');
    await app.scrollToSection('Photos');
    await inspectScreen('detail', 'None taken with Scenekeep');
}

async function visitPhotos(app, inspectScreen) {
    await app.openCamera();
    await app.photographSteps(2);
    await app.finishGuideEarly();
    await app.pressButtons('Add details now');
    await importPhotos(app, [
        await createDatedPhoto(),
        ...readSamplePhotos('other-license'),
    ]);
    await app.pressButtons(/^File dated/);
    await app.chooseOptions('Damage to my car');
    await inspectScreen('editor');
    await app.pressButtons('Save', /^File has no date/);
    await app.press(app.phone.getByRole('switch', { name: /^Leave out/ }));
    await app.pressButtons('Save');
    await app.scrollToSection('Photos');
    await inspectScreen('detail');
    await app.pressButtons('View photo: Damage to my car');
    await inspectScreen('viewer-imported');
    await app.pressButtons('Next photo');
    await inspectScreen('viewer-left-out', 'Left out of the report');
    await app.pressButtons('Close');
    await importPhotos(app, readSamplePhotos(...Array(9).fill('road-signals')));
    await app.pressButtons('Show all 11 imported photos');
    await inspectScreen('all-imported');
}

export const PHOTO_TOURS = { import: visitImport, photos: visitPhotos };
