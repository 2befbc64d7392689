import { screen } from '@testing-library/react-native';
import { STORAGE_TIMEOUT_MS } from '../../../lib/storage/storage-timeout';
import { deferNextCall } from '../../../test/deferred-call';
import { readStoredRecords } from '../../../test/fakes/disk';
import {
    createPickedPhoto,
    createPickedPhotos,
} from '../../../test/fakes/photo-picker';
import { repeatStep } from '../../../test/launch-store';
import {
    advanceTimers,
    getButton,
    getStoredRecord,
    getTexts,
    pressButtons,
    pressRepeatedly,
    renderFirstCaptureStep,
    renderRecordDetail,
    triggerShortcut,
} from '../../../test/render-app';

const IMPORT_BUTTON_NAME = 'Add from my photos';

function choosePhotos(phone, selection) {
    phone.photoPicker.selection = selection;

    return pressButtons(IMPORT_BUTTON_NAME);
}

/** The first of three photos is being saved until `resumeSave` is called. */
async function renderRunningImport() {
    const phone = await renderRecordDetail();
    const resumeSave = deferNextCall(phone.imageResizer, 'saveJpeg');

    await choosePhotos(phone, createPickedPhotos(3));

    return { phone, resumeSave };
}

test('imported photos are listed apart, with the dates of their files', async () => {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    await choosePhotos(phone, [
        createPickedPhoto({ fileDate: '2027-01-08T17:47:03' }),
        createPickedPhoto({ fileDate: '2019-05-02T09:00:00' }),
        createPickedPhoto(),
    ]);

    expect(getTexts(/after accident|^Imported photos$|^File /)).toEqual([
        '+00:30 after accident',
        'Imported photos',
        'File dated 8 Jan, 5:47 PM',
        'File dated 2 May 2019, 9:00 AM',
        'File has no date',
    ]);
});

test('closing the picker closes the sheet', async () => {
    const phone = await renderRecordDetail();

    await choosePhotos(phone, []);

    expect(getButton('Preview report')).toBeVisible();
});

test('repeated taps open the picker once', async () => {
    const phone = await renderRecordDetail();
    const pickPhotos = jest
        .spyOn(phone.photoPicker, 'pickPhotos')
        .mockReturnValue(new Promise(() => {}));

    await pressRepeatedly(IMPORT_BUTTON_NAME);

    expect(pickPhotos).toHaveBeenCalledTimes(1);
});

test('skipped files are counted by their cause', async () => {
    const phone = await renderRecordDetail();

    await choosePhotos(phone, [
        createPickedPhoto(),
        createPickedPhoto({ width: 0 }),
        createPickedPhoto({ width: 0 }),
        createPickedPhoto({ width: 30_000 }),
    ]);

    expect(getTexts(/added$|be read$|too large$/)).toEqual([
        '1 of 4 photos added',
        '2 files could not be read',
        '1 photo is too large',
    ]);
});

test('shows the progress', async () => {
    await renderRunningImport();

    expect(
        screen.getByRole('progressbar', { name: '0 of 3 photos' }),
    ).toBeVisible();
});

test('Stop says how many photos were added', async () => {
    const { resumeSave } = await renderRunningImport();

    await pressButtons('Stop');
    resumeSave();
    await advanceTimers();

    expect(screen.getByText('1 of 3 photos added')).toBeVisible();
});

test('the shortcut stops the import, and the new record gets no photo', async () => {
    const { phone, resumeSave } = await renderRunningImport();

    await triggerShortcut(phone);
    resumeSave();
    await advanceTimers();

    expect(
        readStoredRecords(phone.disk).map(({ photos }) => photos.length),
    ).toEqual([1, 0]);
});

test('a selection that arrives after the shortcut is not imported', async () => {
    const phone = await renderRecordDetail();
    const resumePicker = deferNextCall(phone.photoPicker, 'pickPhotos');
    await choosePhotos(phone, createPickedPhotos(1));

    await triggerShortcut(phone);
    resumePicker();
    await advanceTimers();

    expect(readStoredRecords(phone.disk)).toMatchObject([
        { photos: [] },
        { photos: [] },
    ]);
});

test('a save that never settles ends with a message', async () => {
    await renderRunningImport();

    await advanceTimers(STORAGE_TIMEOUT_MS);

    expect(screen.getByText('Storage is slow')).toBeVisible();
});

test('a full disk shows the free-space message', async () => {
    const phone = await renderRecordDetail();

    phone.disk.isFull = true;
    await choosePhotos(phone, createPickedPhotos(1));

    expect(screen.getByText('Photo not saved — free some space')).toBeVisible();
});

test('a full record names its limit', async () => {
    await renderRecordDetail({ steps: repeatStep('extra', 200) });

    await pressButtons(IMPORT_BUTTON_NAME);

    expect(
        screen.getByText('This record has its limit of 200 photos'),
    ).toBeVisible();
});

test('a rejected selection can be chosen again', async () => {
    const phone = await renderRecordDetail();

    jest.spyOn(phone.photoPicker, 'pickPhotos').mockRejectedValueOnce(
        new Error('Cannot read the file'),
    );
    await choosePhotos(phone, createPickedPhotos(1));
    await pressButtons('Choose again');

    expect(getStoredRecord(phone).photos).toHaveLength(1);
});

test('a picker that never settles can be canceled', async () => {
    const phone = await renderRecordDetail();

    deferNextCall(phone.photoPicker, 'pickPhotos');
    await pressButtons(IMPORT_BUTTON_NAME, 'Cancel');

    expect(getButton('Preview report')).toBeVisible();
});

test('a recovered selection can be added to this record', async () => {
    const phone = await renderRecordDetail();

    phone.photoPicker.interruptedSelection = createPickedPhotos(2);
    await pressButtons(IMPORT_BUTTON_NAME, 'Add to this record');

    expect(getStoredRecord(phone).photos).toHaveLength(2);
});

describe('Guide finished', () => {
    test('imports when no photo was taken', async () => {
        const phone = await renderFirstCaptureStep();

        await pressButtons('Finish now', 'Finish now');
        await choosePhotos(phone, createPickedPhotos(2));

        expect(screen.getByText('2 photos saved')).toBeVisible();
    });

    test('has no import button when a photo was taken', async () => {
        await renderFirstCaptureStep();

        await pressButtons('Take photo', 'Finish now', 'Finish now');

        expect(screen.queryByText(IMPORT_BUTTON_NAME)).toBeNull();
    });
});
