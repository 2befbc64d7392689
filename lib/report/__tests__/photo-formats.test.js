import { selectPhotoFormat } from '../photo-formats';

test.each([
    [{ step: 'damage' }, 7, 1600],
    [{ step: 'damage' }, 200, 800],
    [{ step: 'plate' }, 200, 1280],
    [{ step: 'other_insurance' }, 7, 1600],
    [{ step: 'extra', subject: 'other_license' }, 200, 1280],
    [{ step: 'other_license', subject: 'my_damage' }, 200, 800],
    [{ step: 'extra', subject: 'paperwork' }, 200, 2200],
])(
    'the photo %j among %d has a long edge of %d px',
    (photo, photoCount, expectedEdge) => {
        const photos = [
            photo,
            ...Array(photoCount - 1).fill({ step: 'extra' }),
        ];

        expect(selectPhotoFormat(photo, photos).maxLongEdge).toBe(expectedEdge);
    },
);

test.each([
    [20, 2200],
    [21, 1600],
    [200, 1280],
])(
    '%d photos of paperwork have a long edge of %d px',
    (photoCount, expectedEdge) => {
        const photo = { step: 'extra', subject: 'paperwork' };
        const photos = Array(photoCount).fill(photo);

        expect(selectPhotoFormat(photo, photos).maxLongEdge).toBe(expectedEdge);
    },
);
