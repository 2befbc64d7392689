import { isOversized, parseExifDate } from '../photo-import';

test.each([
    ['2027:01:08 17:47:03', '2027-01-08T17:47:03'],
    ['2027:01:08 17:47:03\0', '2027-01-08T17:47:03'],
    ['0000:00:00 00:00:00', null],
    ['2027:02:30 17:47:03', null],
    ['2027:01:08 25:00:00', null],
    ['    :  :     :  :  ', null],
    [1799448423, null],
    [undefined, null],
])('the EXIF date %j gives the file date %j', (exifDate, expectedDate) => {
    expect(parseExifDate(exifDate)).toBe(expectedDate);
});

test.each([
    [10_000, 6500, false],
    [10_000, 6501, true],
])('%i × %i pixels is oversized: %s', (width, height, expected) => {
    expect(isOversized({ width, height })).toBe(expected);
});
