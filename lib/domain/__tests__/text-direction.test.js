// e2e/report-direction.spec.js checks the resulting order of the glyphs.
import { applyTextDirection } from '../text-direction';

/** Shows left-to-right marks as | and a right-to-left embedding as <…>. */
function showControls(text) {
    return text
        .replace(/\u200E+/g, '|')
        .replaceAll('\u202B', '<')
        .replaceAll('\u202C', '>');
}

test.each(['', 'Jordan Reyes', '+1 (202) 555-0143', '品川 300\nЩукина'])(
    'leaves %j, which has no right-to-left script, unchanged',
    (text) => {
        expect(applyTextDirection(text)).toBe(text);
    },
);

test.each([
    ['a mostly English line', 'علي was driving.', '|علي |was driving.'],
    ['a mostly Hebrew line', 'BMW פגעה בי', '|<|BMW פגעה בי>'],
    ['digit groups in an Arabic line', 'وثيقة 11-22', '|<وثيقة |11|-|22|>'],
    ['Arabic-Indic digit groups', '٠٢٠٢ ٥٥٥', '|٠٢٠٢| |٥٥٥|'],
    ['a number inside an Arabic phrase', 'شارع 26 يوليو', '|<شارع 26 يوليو>'],
    ['each line separately', 'سمر\n\n3 cars', '|<سمر>\n\n|3| cars'],
])('marks %s', (_, text, expectedText) => {
    expect(showControls(applyTextDirection(text))).toBe(expectedText);
});

test('removes a pasted override, which would reverse the digits', () => {
    expect(applyTextDirection('\u202E555 0143')).toBe('555 0143');
});

test('removes pasted control characters, except whitespace', () => {
    expect(applyTextDirection('Mill\u0002\n\u0000Road')).toBe('Mill\nRoad');
});

test('is idempotent', () => {
    const markedText = applyTextDirection('وثيقة 11-22-33');

    expect(applyTextDirection(markedText)).toBe(markedText);
});
