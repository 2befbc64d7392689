import { selectPhotoFormat } from '../photo-formats';

test.each([
    ['damage', 7, 1600],
    ['damage', 200, 800],
    ['plate', 200, 1280],
    ['other_license', 200, 1280],
    ['other_insurance', 7, 1600],
])(
    'a %s photo among %d has a long edge of %d px',
    (step, photoCount, expectedEdge) => {
        expect(selectPhotoFormat(step, photoCount).maxLongEdge).toBe(
            expectedEdge,
        );
    },
);
