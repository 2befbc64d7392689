import { createFakeClock } from '../../../test/fakes/clock';
import {
    createLineSchema,
    createMultilineSchema,
    createPastDateSchema,
    emergencyNumberSchema,
    phoneSchema,
    plateSchema,
    vinSchema,
    yearSchema,
} from '../field-schemas';

function getFirstError(schema, input) {
    return schema.safeParse(input).error?.issues[0].message;
}

describe('plate', () => {
    test.each([
        ['lower case', 'kx-481', 'KX-481'],
        ['spaces around a dash', ' KÖ – AB 12 ', 'KÖ-AB 12'],
        ['printed separators', '98·765|43', '98 765 43'],
        ['full-width characters', '粤Ｂ９８７', '粤B987'],
        ['a direction mark', '\u200fب ج ٩٨', 'ب ج ٩٨'],
        ['combining marks', 'को ९ ८७', 'को ९ ८७'],
        ['only spaces', '  ', ''],
    ])('accepts %s', (_, input, expectedValue) => {
        expect(plateSchema.parse(input)).toBe(expectedValue);
    });

    test.each([
        ['KX?481', /only letters, digits/],
        ['- -', /one letter or digit/],
        ['KA 05 MN 98765', /leave out the spaces/],
    ])('names the cause when it rejects %j', (input, expectedError) => {
        expect(getFirstError(plateSchema, input)).toMatch(expectedError);
    });
});

describe('phone', () => {
    test.each([
        ['dots and slashes', '0202/555.01.99', '0202 555 01 99'],
        [
            'a pasted contact',
            '\u202a+1\u00a0202\u2011555\u202c\n',
            '+1 202-555',
        ],
        ['digits of another script', '٠٢٠٢ ٥٥٥', '٠٢٠٢ ٥٥٥'],
        ['an empty field', '', ''],
    ])('accepts %s', (_, input, expectedValue) => {
        expect(phoneSchema.parse(input)).toBe(expectedValue);
    });

    test.each([
        ['555 0199 x12', /only digits/],
        ['(+)', /one digit/],
        ['55', /at least 3/],
        ['5'.repeat(21), /at most 20/],
    ])('names the cause when it rejects %j', (input, expectedError) => {
        expect(getFirstError(phoneSchema, input)).toMatch(expectedError);
    });
});

describe('emergency number', () => {
    test.each([
        ['000', '000'],
        ['9-9-9 ', '999'],
        ['１１０', '110'],
        ['٩٩٩', '999'],
        ['१०८', '108'],
    ])('stores %j as %j', (input, expectedValue) => {
        expect(emergencyNumberSchema.parse(input)).toBe(expectedValue);
    });

    test.each(['', '1', '7654321', '*112#'])('rejects %j', (input) => {
        expect(getFirstError(emergencyNumberSchema, input)).toMatch(
            /2 to 6 digits/,
        );
    });
});

describe('single-line text', () => {
    test('joins pasted lines', () => {
        expect(createLineSchema(20).parse(' Mill\r\n Road ')).toBe('Mill Road');
    });

    test('counts an emoji as one character', () => {
        expect(createLineSchema(2).parse('🚗🚗')).toBe('🚗🚗');
    });

    test('rejects text over the limit instead of truncating it', () => {
        expect(getFirstError(createLineSchema(2), 'abc')).toBe(
            'Use at most 2 characters.',
        );
    });
});

describe.each([
    ['single-line', createLineSchema(20)],
    ['multiline', createMultilineSchema(20)],
])('invisible characters in %s text', (_, schema) => {
    test('are an empty value on their own', () => {
        expect(schema.parse('\u200b \u3164\n\u2800')).toBe('');
    });

    test('are kept inside a word', () => {
        expect(schema.parse('علی\u200cرضا')).toBe('علی\u200cرضا');
    });
});

test.each([' 2019 ', '２０１９', '٢٠١٩'])(
    'the year %j is stored as 2019',
    (input) => {
        expect(yearSchema.parse(input)).toBe('2019');
    },
);

test.each(['19', "'19", '20199'])('the year %j is rejected', (input) => {
    expect(getFirstError(yearSchema, input)).toMatch(/four digits/);
});

test('a VIN is stored in upper case, without spaces or hyphens', () => {
    expect(vinSchema.parse('1ab-cd23e 4fg–567890')).toBe('1ABCD23E4FG567890');
});

test('a VIN of 18 characters is rejected', () => {
    expect(getFirstError(vinSchema, 'A'.repeat(18))).toBe(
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

        expect(getFirstError(schema, date)).toBe(expectedMessage);
    },
);
