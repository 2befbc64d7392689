import { renderValue } from '../template-parts';

test('a phone number in Arabic digits is forced left to right', () => {
    expect(renderValue('٠٢٠٢ ٥٥٥').source).toContain('<bdo dir="ltr">');
});

test('a name takes the direction of its script', () => {
    expect(renderValue('سمر حسن').source).toContain('dir="auto"');
});
