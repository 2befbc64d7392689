import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
    getButton,
    getStoredRecord,
    pressButtons,
    queryThumbnails,
    renderFirstCaptureStep,
    renderRecordDetail,
} from '../../../test/render-app';

test('Delete removes the photo after a confirmation', async () => {
    await renderFirstCaptureStep();

    await pressButtons(
        'Take photo',
        'View photo: Wide view',
        'Delete',
        'Delete photo',
    );

    expect(queryThumbnails()).toHaveLength(0);
    expect(getButton('Skip')).toBeEnabled();
});

test('a retake in the guide replaces the photo and returns to the current step', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Take photo', 'Next');
    phone.clock.advanceSeconds(40);
    await pressButtons('View photo: Wide view', 'Retake', 'Take photo');

    expect(getStoredRecord(phone).photos).toMatchObject([
        { step: 'scene_wide', offsetSeconds: 40 },
    ]);
    expect(screen.getByText('Photograph the other car')).toBeVisible();
});

test('a retake after the guide asks first, then returns to the record', async () => {
    await renderRecordDetail({ steps: ['damage'] });

    await pressButtons(
        'View photo: Damage',
        'Retake',
        'Retake photo',
        'Take photo',
    );

    expect(screen.getByText(/after accident/)).toHaveTextContent(
        '+24:00:30 after accident',
    );
});

test('a retake from the extra-photo camera returns to that camera', async () => {
    await renderRecordDetail({ steps: ['damage'] });

    await pressButtons(
        'Add more photos',
        'View photo: Damage',
        'Retake',
        'Retake photo',
        'Take photo',
    );

    expect(screen.getByText('Photograph anything else')).toBeVisible();
});

test('a canceled retake keeps the photo', async () => {
    await renderRecordDetail({ steps: ['damage'] });

    await pressButtons(
        'View photo: Damage',
        'Retake',
        'Retake photo',
        'Cancel',
    );

    expect(screen.getByText('+00:30 after accident')).toBeVisible();
});

test('no photo is cached on disk', async () => {
    await renderRecordDetail({ steps: ['damage'] });

    await pressButtons('View photo: Damage');

    const cachePolicies = screen
        .UNSAFE_getAllByType(Image)
        .map(({ props }) => props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
});
