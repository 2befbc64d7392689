import { screen } from '@testing-library/react-native';
import { createPickedPhotos } from '../../../test/fakes/photo-picker';
import { repeatStep } from '../../../test/launch-store';
import {
    getButton,
    getStoredRecord,
    pressButtons,
    renderRecordDetail,
} from '../../../test/render-app';

async function renderViewer(steps = ['scene_wide', 'plate', 'damage']) {
    const phone = await renderRecordDetail({ steps });

    await pressButtons('View photo: License plate');

    return phone;
}

test('opens at the tapped photo, with its number', async () => {
    await renderViewer();

    expect(screen.getByText('Photo 2')).toBeVisible();
});

test.each([
    ['Previous photo', 'Photo 1: Wide view'],
    ['Next photo', 'Photo 3: Damage'],
])('%s announces %s', async (buttonName, expectedMessage) => {
    const phone = await renderViewer();

    await pressButtons(buttonName);

    expect(phone.screenReader.announce).toHaveBeenLastCalledWith(
        expectedMessage,
    );
});

test('the last photo has no next one', async () => {
    await renderViewer(['damage', 'plate']);

    expect(getButton('Next photo')).toBeDisabled();
});

test('a screen reader finds only the current photo', async () => {
    await renderViewer();

    expect(screen.getByLabelText(/^Photo: /)).toHaveAccessibleName(
        'Photo: License plate',
    );
});

test('Delete removes the current photo, not the tapped one', async () => {
    const phone = await renderViewer();

    await pressButtons('Next photo', 'Delete', 'Delete photo');

    expect(getStoredRecord(phone).photos).toMatchObject([
        { step: 'scene_wide' },
        { step: 'plate' },
    ]);
});

test('mounts three of 200 photos', async () => {
    await renderViewer([
        ...repeatStep('damage', 3),
        'plate',
        ...repeatStep('extra', 196),
    ]);

    expect(
        screen.getAllByLabelText(/^Photo: /, { includeHiddenElements: true }),
    ).toHaveLength(3);
});

test('an imported photo has no Retake', async () => {
    const phone = await renderRecordDetail();

    phone.photoPicker.selection = createPickedPhotos(1);
    await pressButtons('Add from my photos', 'View photo: Imported photo');

    expect(screen.queryByText('Retake')).toBeNull();
});
