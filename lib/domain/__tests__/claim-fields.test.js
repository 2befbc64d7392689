import { createFakeClock } from '../../../test/fakes/clock';
import { createPastDateSchema, vinSchema, yearSchema } from '../field-schemas';

function getErrorMessage(schema, input) {
    return schema.safeParse(input).error?.issues[0].message;
}

test.each([' 2019 ', '２０１９', '٢٠١٩'])(
    'the year %j is stored as 2019',
    (input) => {
        expect(yearSchema.parse(input)).toBe('2019');
    },
);

test.each(['19', "'19", '20199'])('the year %j is rejected', (input) => {
    expect(getErrorMessage(yearSchema, input)).toMatch(/four digits/);
});

test('a VIN is stored in upper case, without spaces or hyphens', () => {
    expect(vinSchema.parse('1ab-cd23e 4fg–567890')).toBe('1ABCD23E4FG567890');
});

test('a VIN of 18 characters is rejected', () => {
    expect(getErrorMessage(vinSchema, 'A'.repeat(18))).toBe(
        'A VIN has at most 17 characters.',
    );
});

test.each([
    ['2027-01-08', undefined],
    ['2027-01-09', 'This date is in the future.'],
])(
    'on 8 January 2027, the birth date %s has the error %j',
    (date, expectedMessage) => {
        const schema = createPastDateSchema(createFakeClock());

        expect(getErrorMessage(schema, date)).toBe(expectedMessage);
    },
);
