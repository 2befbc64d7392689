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
    [false, { photoCount: 1, byteCount: 100 }],
    [true, { photoCount: 2, byteCount: 120 }],
])('includesExtraPhotos %p gives %p', (includesExtraPhotos, expected) => {
    const contents = getArchiveContents(
        RECORD,
        BYTE_COUNTS,
        includesExtraPhotos,
    );

    expect(contents).toMatchObject(expected);
});

test('a missing photo is listed by its number in the report', () => {
    const byteCounts = { ...BYTE_COUNTS, extra: null };

    const contents = getArchiveContents(RECORD, byteCounts, true);

    expect(contents.missingPhotoNumbers).toEqual([3]);
});

test('extraPhotoCount excludes a missing photo', () => {
    const byteCounts = { ...BYTE_COUNTS, extra: null };

    const contents = getArchiveContents(RECORD, byteCounts, false);

    expect(contents.extraPhotoCount).toBe(0);
});

test('documents and excluded photos count as omitted', () => {
    expect(countOmittedPhotos(RECORD)).toBe(2);
});
