import { findCoverPhoto, getReachedLimit } from '../photos';

function createPhotos(...steps) {
    return steps.map((step) => ({ step }));
}

test.each([
    [19, 'damage', null],
    [20, 'damage', 'step'],
    [199, 'extra', null],
    [200, 'extra', 'record'],
])('%d %s photos reach the limit %s', (photoCount, step, expectedLimit) => {
    const photos = Array(photoCount).fill({ step });

    expect(getReachedLimit({ photos }, step)).toBe(expectedLimit);
});

test('the cover photo is the wide view, even when it was taken last', () => {
    expect(findCoverPhoto(createPhotos('damage', 'scene_wide')).step).toBe(
        'scene_wide',
    );
});

test('a photo that can show a document is never the cover photo', () => {
    expect(
        findCoverPhoto(
            createPhotos('other_license', 'other_insurance', 'extra'),
        ),
    ).toBeUndefined();
});
