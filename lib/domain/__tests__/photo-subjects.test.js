import { hasConsistentTimes } from '../photo';
import { getPhotoLabel, hasSmallPrint } from '../photo-subjects';
import {
    findCoverPhoto,
    getArchivePhotos,
    getListedPhotos,
    getReachedLimit,
    getReportPhotos,
    getTimelinePhotos,
} from '../photos';

const TIMESTAMP = '2027-01-09T10:00:00.000Z';
const IMPORTED = { step: 'extra', importedAt: TIMESTAMP };
const MISFILED_LICENSE = { step: 'scene_wide', subject: 'other_license' };
const PAPERWORK = { step: 'damage', subject: 'paperwork' };

test.each([
    [{ step: 'damage', subject: null }, 'Damage'],
    [{ step: 'damage', subject: 'my_damage' }, 'Damage to my car'],
    [IMPORTED, 'Imported photo'],
    [{ ...IMPORTED, subject: 'plate' }, 'License plate'],
])('%j has the label %s', (photo, expectedLabel) => {
    expect(getPhotoLabel(photo)).toBe(expectedLabel);
});

test('a license taken at another step has small print', () => {
    expect(hasSmallPrint(MISFILED_LICENSE)).toBe(true);
});

test.each([MISFILED_LICENSE, PAPERWORK, IMPORTED])(
    '%j is never the cover photo',
    (photo) => {
        expect(findCoverPhoto([photo])).toBeUndefined();
    },
);

test('an imported wide view can be the cover photo', () => {
    const wideView = { ...IMPORTED, subject: 'scene_wide' };

    expect(findCoverPhoto([{ step: 'damage' }, wideView])).toBe(wideView);
});

test.each([
    [MISFILED_LICENSE, true, 0],
    [PAPERWORK, false, 0],
    [PAPERWORK, true, 1],
    [IMPORTED, false, 0],
    [IMPORTED, true, 1],
    [{ ...IMPORTED, subject: 'my_damage' }, false, 1],
    [{ step: 'other_license', subject: 'other_car' }, false, 1],
])(
    'with %j and includesExtraPhotos %s, the ZIP has %i photos',
    (photo, includesExtraPhotos, expectedCount) => {
        expect(
            getArchivePhotos({ photos: [photo] }, { includesExtraPhotos }),
        ).toHaveLength(expectedCount);
    },
);

test("a subject does not change a step's photo count", () => {
    const photos = Array(20).fill(PAPERWORK);

    expect(getReachedLimit({ photos }, 'damage')).toBe('step');
});

test.each([
    [{ capturedAt: TIMESTAMP, offsetSeconds: 0 }, true],
    [{ importedAt: TIMESTAMP }, true],
    [{ importedAt: TIMESTAMP, offsetSeconds: 0 }, false],
    [{}, false],
])('the times %j are consistent: %s', (times, expected) => {
    const photo = {
        capturedAt: null,
        offsetSeconds: null,
        importedAt: null,
        fileDate: null,
        ...times,
    };

    expect(hasConsistentTimes(photo)).toBe(expected);
});

describe('photo numbers', () => {
    const record = {
        photos: [
            { id: 'receipt', ...PAPERWORK },
            { id: 'import', ...IMPORTED },
            { id: 'excluded', step: 'plate', isExcluded: true },
            { id: 'road', step: 'road_signals' },
        ],
    };

    function listNumbers(photos) {
        return photos.map(({ id, number }) => `${id} ${number}`);
    }

    test('follow the page order: camera, imported, paperwork', () => {
        expect(listNumbers(getReportPhotos(record))).toEqual([
            'road 1',
            'import 2',
            'receipt 3',
        ]);
    });

    test('are the same on the screens', () => {
        expect(listNumbers(getListedPhotos(record))).toEqual([
            'receipt 3',
            'excluded null',
            'road 1',
            'import 2',
        ]);
    });

    test('are the same on the timeline, which has camera photos only', () => {
        expect(listNumbers(getTimelinePhotos(record))).toEqual([
            'receipt 3',
            'road 1',
        ]);
    });
});
