import { listInjuries, summarizeInjuries } from '../injuries';
import { EMPTY_MOVEMENT } from '../movement';
import { EMPTY_PERSON } from '../person';
import { createRecord } from '../record';

const EMPTY_RECORD = createRecord({
    id: '3f9a21c4-0000-4000-8000-000000000000',
    isPractice: false,
    createdAt: '2027-01-08T22:42:10.000Z',
    utcOffsetMinutes: -300,
});

function createInjuryRecord({
    answer = null,
    driverInjuries = '',
    people = [],
}) {
    return {
        ...EMPTY_RECORD,
        safety: { ...EMPTY_RECORD.safety, injured: answer },
        movements: { mine: { ...EMPTY_MOVEMENT, driverInjuries } },
        people: people.map((fields) => ({ ...EMPTY_PERSON, ...fields })),
    };
}

test.each([
    [{}, ''],
    [{ people: [{ injured: 'no' }] }, ''],
    [{ answer: 'no' }, 'None reported'],
    [{ answer: 'no', driverInjuries: 'None.' }, 'None reported'],
    [{ driverInjuries: 'No feeling in my hand' }, 'Recorded for 1 person'],
    [{ answer: 'yes' }, 'Reported, with no details'],
    [{ answer: 'no', driverInjuries: 'Neck pain' }, 'Recorded for 1 person'],
    [
        { answer: 'no', people: [{ injured: 'unsure' }] },
        'Not sure for 1 person',
    ],
    [
        {
            people: [
                { injured: 'yes' },
                { injuries: 'A cut' },
                { injured: 'unsure' },
            ],
        },
        'Recorded for 2 people, not sure for 1',
    ],
])('the summary of %j is "%s"', (fields, expectedValue) => {
    const { value } = summarizeInjuries(createInjuryRecord(fields));

    expect(value).toBe(expectedValue);
});

test.each([
    ['no', 'The safety answer to "Is anyone hurt?" was "No".'],
    ['unsure', 'The safety answer to "Is anyone hurt?" was "Not sure".'],
    ['yes', ''],
    [null, ''],
])(
    'an injury after the safety answer %p has the note %p',
    (answer, expectedNote) => {
        const record = createInjuryRecord({
            answer,
            driverInjuries: 'Neck pain',
        });

        expect(summarizeInjuries(record).note).toBe(expectedNote);
    },
);

test.each([
    [{ position: 'another_car', vehicleId: 'other' }, 'In other car'],
    [{ position: 'my_car', vehicleId: 'other' }, 'In my car'],
    [{}, ''],
])('the role of a hurt person with %j is "%s"', (fields, expectedRole) => {
    const record = createInjuryRecord({
        people: [{ injured: 'yes', ...fields }],
    });

    expect(listInjuries(record)).toMatchObject([{ role: expectedRole }]);
});
