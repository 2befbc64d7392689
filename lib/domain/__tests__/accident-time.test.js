import { createFakeClock } from '../../../test/fakes/clock';
import {
    createAccidentTimeFormSchema,
    resolveAccidentTime,
} from '../accident-time';

function startRecord(timeZone, timestamp) {
    const clock = createFakeClock();

    clock.setTimeZone(timeZone);
    clock.setTimestamp(timestamp);

    return {
        clock,
        record: {
            accidentAt: clock.getTimestamp(),
            accidentAtEdited: null,
            createdAt: clock.getTimestamp(),
            utcOffsetMinutes: clock.getUtcOffsetMinutes(),
        },
    };
}

test.each([
    {
        description: 'before a skipped hour takes the earlier offset',
        timeZone: 'America/New_York',
        createdAt: '2027-03-14T03:10-04:00',
        values: { date: '2027-03-14', time: '01:50' },
        expected: {
            accidentAt: '2027-03-14T06:50:00.000Z',
            utcOffsetMinutes: -300,
        },
    },
    {
        description:
            'in a repeated hour takes the reading that is not in the future',
        timeZone: 'Europe/Berlin',
        createdAt: '2026-10-25T02:10+01:00',
        values: { date: '2026-10-25', time: '02:50' },
        expected: {
            accidentAt: '2026-10-25T00:50:00.000Z',
            utcOffsetMinutes: 120,
        },
    },
    {
        description: 'in a repeated hour takes the later of two past readings',
        timeZone: 'Europe/Berlin',
        createdAt: '2026-10-25T02:10+01:00',
        values: { date: '2026-10-25', time: '02:05' },
        expected: {
            accidentAt: '2026-10-25T01:05:00.000Z',
            utcOffsetMinutes: 60,
        },
    },
    {
        description: 'before a 30-minute transition takes the earlier offset',
        timeZone: 'Australia/Lord_Howe',
        createdAt: '2026-10-04T02:40+11:00',
        values: { date: '2026-10-04', time: '01:55' },
        expected: {
            accidentAt: '2026-10-03T15:25:00.000Z',
            utcOffsetMinutes: 630,
        },
    },
])('a time $description', ({ timeZone, createdAt, values, expected }) => {
    const { clock, record } = startRecord(timeZone, createdAt);

    expect(resolveAccidentTime(record, values, clock)).toEqual(expected);
});

test("keeps the record's offset after the phone changes its time zone", () => {
    const { clock, record } = startRecord(
        'Europe/Berlin',
        '2026-07-01T12:00+02:00',
    );

    clock.setTimeZone('Asia/Tokyo');

    expect(
        resolveAccidentTime(
            record,
            { date: '2026-07-01', time: '11:30' },
            clock,
        ),
    ).toEqual({
        accidentAt: '2026-07-01T09:30:00.000Z',
        utcOffsetMinutes: 120,
    });
});

describe('the form', () => {
    function getErrorMessages(values, recordFields) {
        const { clock, record } = startRecord(
            'America/New_York',
            '2027-03-14T03:10-04:00',
        );

        return createAccidentTimeFormSchema(
            { ...record, ...recordFields },
            clock,
        )
            .safeParse({
                date: '2027-03-14',
                time: '03:00',
                reason: 'Late start',
                ...values,
            })
            .error.issues.map(({ message }) => message);
    }

    test.each([
        [{ reason: ' ' }, /Give a reason/],
        [{ date: '2027-03-15' }, /date is in the future/],
        [{ date: '2027-13-01' }, /valid date/],
        [{ time: '03:11' }, /time is in the future/],
        [{ time: '02:30' }, /skipped this time/],
        [{ time: '03:10' }, /Change the date or time too/],
    ])('rejects %j with %s', (values, expectedMessage) => {
        expect(getErrorMessages(values)).toEqual([
            expect.stringMatching(expectedMessage),
        ]);
    });

    test('rejects a second edit', () => {
        const accidentAtEdited = {
            original: '2027-03-14T07:20:00.000Z',
            reason: 'First',
        };

        expect(getErrorMessages({}, { accidentAtEdited })).toEqual([
            'The time has already been changed once.',
        ]);
    });
});
