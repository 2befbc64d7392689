import { readSavedCopyFixture } from '../../test/fixtures/saved-copy-fixture';
import {
    createZipOfSize,
    editManifest,
    readManifest,
    replaceEntries,
    rezipCopy,
} from '../../test/saved-copy/edit-copy';
import { chooseZip } from '../support/saved-copy-files';
import { failService, pauseService } from '../support/stand-in-access';

const bytes = readSavedCopyFixture(1);

async function visitOpenSheet(app, inspectScreen) {
    await app.pressButtons('All records');
    await chooseZip(app, bytes.subarray(0, 1000));
    await inspectScreen('refused', 'incomplete or damaged');
    await app.setFault('Disk full');
    await chooseZip(app, bytes);
    await inspectScreen('disk-full', 'Not enough space');
    await app.setFault('Disk full', false);

    const resumeCheck = await pauseService(app, 'crypto', 'computeSha256');

    await chooseZip(app, bytes);
    await inspectScreen('checking', 'Reading the file');
    await resumeCheck();
    await inspectScreen('ready', 'Add this record?');
    await app.setFault('Disk full');
    await app.pressButtons('Add record');
    await inspectScreen('failed', 'Record not added');
    await app.setFault('Disk full', false);
    await app.pressButtons('Add record');
    await app.getButton('Preview report').waitFor();
    await app.pressButtons('Back');
    await inspectScreen('records', 'Restored');
    await app.pressButtons('Back', 'Settings');
    await chooseZip(app, bytes);
    await inspectScreen('duplicate', 'Already on this phone');
}

async function visitRefusals(app, inspectScreen) {
    const manifest = readManifest(bytes);
    const photoName = manifest.record.photos[0].filePath;
    const refusals = [
        ['not-a-copy', Buffer.from('%PDF'), 'not a saved copy'],
        [
            'changed-photo',
            replaceEntries(bytes, { [photoName]: null }),
            'A photo in this copy',
        ],
        [
            'changed-record',
            replaceEntries(bytes, { 'record.json': JSON.stringify(manifest) }),
            'have changed',
        ],
        [
            'invalid-record',
            editManifest(bytes, { 'record.id': '' }),
            'are not valid',
        ],
        [
            'newer-version',
            editManifest(bytes, { formatVersion: 999 }),
            'newer Scenekeep',
        ],
        ['rezipped', rezipCopy(bytes, { prefix: 'copy/' }), 'zipped again'],
        ['too-many-entries', createZipOfSize(251, 1), 'holds at most 250.'],
        [
            'entry-too-large',
            createZipOfSize(1, 64_000_001),
            'no file above 64 MB',
        ],
        [
            'file-too-large',
            createZipOfSize(16, 64_000_000),
            'holds at most 1 GB',
        ],
    ];

    await app.pressButtons('Settings');

    for (const [stateName, file, expectedText] of refusals) {
        await chooseZip(app, Buffer.from(await file));
        await inspectScreen(stateName, expectedText);
    }
}

async function visitOpenFaults(app, inspectScreen) {
    const completeCopy = Buffer.from(
        await editManifest(bytes, { 'record.uncopiedPhotoCount': 0 }),
    );
    const restorePicker = await failService(app, 'filePicker', 'pickFile');

    await app.pressButtons('Settings', /^Open a saved copy/);
    await inspectScreen('picker', 'Your files did not open');
    await restorePicker();

    const restoreReads = await failService(app, 'fileStorage', 'readByteRange');

    await chooseZip(app, completeCopy);
    await inspectScreen('read', 'could not be read');
    await restoreReads();

    const restoreMoves = await failService(
        app,
        'fileStorage',
        'move',
        'TypeError',
    );

    await chooseZip(app, completeCopy);
    await app.pressButtons('Add record');
    await inspectScreen('addition', 'Record not added. Try again.');
    await restoreMoves();
    await app.pressButtons('Add record');
    await app.scrollToSection('Saved copy');
    await inspectScreen('added', 'From a saved copy');
}

export const OPEN_COPY_TOURS = {
    'open-copy': visitOpenSheet,
    'refused-copy': visitRefusals,
    'open-copy-faults': visitOpenFaults,
};
