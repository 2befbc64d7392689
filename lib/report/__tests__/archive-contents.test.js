import { countOmittedPhotos, getArchiveContents } from '../archive-contents';

const RECORD = {
    photos: [
        { id: 'wide', step: 'scene_wide' },
        { id: 'license', step: 'other_license' },
        { id: 'excluded', step: 'damage', isExcluded: true },
        { id: 'extra', step: 'extra' },
    ],
};
const BYTE_COUNTS = { wide: 100, extra: 20 };

test.each([
    [null, { photoCount: 1, byteCount: 100 }],
    [false, { photoCount: 1, byteCount: 100 }],
    [true, { photoCount: 2, byteCount: 120 }],
])('extraPhotosChoice %p gives %p', (extraPhotosChoice, expected) => {
    const contents = getArchiveContents(RECORD, BYTE_COUNTS, extraPhotosChoice);

    expect(contents).toMatchObject(expected);
});

test.each([
    [null, true],
    [false, false],
])(
    'with no other intact photo, extraPhotosChoice %p sets includesExtraPhotos to %p',
    (extraPhotosChoice, expected) => {
        const byteCounts = { ...BYTE_COUNTS, wide: null };

        const contents = getArchiveContents(
            RECORD,
            byteCounts,
            extraPhotosChoice,
        );

        expect(contents.includesExtraPhotos).toBe(expected);
    },
);

test('a missing photo is listed by its number in the report', () => {
    const byteCounts = { ...BYTE_COUNTS, extra: null };

    const contents = getArchiveContents(RECORD, byteCounts, true);

    expect(contents.missingPhotoNumbers).toEqual([3]);
});

test('a missing extra photo is not offered', () => {
    const byteCounts = { ...BYTE_COUNTS, extra: null };

    const contents = getArchiveContents(RECORD, byteCounts, null);

    expect(contents.extraPhotoCount).toBe(0);
});

test('documents and excluded photos count as omitted', () => {
    expect(countOmittedPhotos(RECORD)).toBe(2);
});
