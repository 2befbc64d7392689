import { getArchiveFileName, getReportFileName } from '../file-names';

const RECORD = {
    accidentAt: '2027-01-08T22:42:10.000Z',
    isPractice: false,
    utcOffsetMinutes: -300,
};

test.each([
    ['2027-01-08T13:05:00.000Z', 'accident-report-2027-01-08-0805.pdf'],
    ['2027-01-09T04:59:59.000Z', 'accident-report-2027-01-08-2359.pdf'],
])('the report of an accident at %s is %s', (accidentAt, expected) => {
    expect(getReportFileName({ ...RECORD, accidentAt })).toBe(expected);
});

test.each([
    [false, 'accident-photos-2027-01-08-1742.zip'],
    [true, 'practice-photos-2027-01-08-1742.zip'],
])('with isPractice %p, the ZIP is %s', (isPractice, expected) => {
    expect(getArchiveFileName({ ...RECORD, isPractice })).toBe(expected);
});
