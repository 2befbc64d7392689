import { expect } from '@playwright/test';
import { EMPTY_DRIVER } from '../lib/domain/driver';
import { skipWithoutFont, test } from './support/report-app';

/** Each line's glyphs from left to right, with no spaces. */
function getPrintedLines({ glyphs }) {
    const baselines = new Set(glyphs.map(({ y }) => Math.round(y)));

    return [...baselines].map((baseline) =>
        glyphs
            .filter(({ y }) => Math.abs(y - baseline) < 2)
            .toSorted((first, second) => first.x - second.x)
            .map(({ text }) => text.normalize('NFKC'))
            .join('')
            .replace(/[\s\p{C}]/gu, '')
            // Fonts compose Arabic letters differently, so "«" stands for a word.
            .replace(/[\u0621-\u065F\u066E-\u06D3]+/g, '«'),
    );
}

test.beforeEach(({ page }) => skipWithoutFont(page, 'سم'));

for (const [title, notes, expectedLine] of [
    [
        'an English line that starts with an Arabic name',
        'علي was driving.',
        '«wasdriving.',
    ],
    [
        'a phone number below such a line',
        'علي was driving.\n+1 202 555 0143',
        '+12025550143',
    ],
    [
        'a later line that starts with a digit',
        'علي was driving.\n3 cars waited.',
        '3carswaited.',
    ],
    [
        'numbers after Arabic names in an English line',
        'Witnesses: علي 555 0143, سمر 555 0178',
        'Witnesses:«5550143,«5550178',
    ],
    [
        'a phone number in an Arabic line',
        'اتصل على (202) 555-0143.',
        '.(202)555-0143«',
    ],
    ['a plate in an Arabic line', 'رقم اللوحة 7TRW-204.', '.7TRW-204«'],
    [
        'Arabic-Indic digit groups in an Arabic line',
        'هاتف +٢٠ ١٢٣ ٤٥٦',
        '+٢٠١٢٣٤٥٦«',
    ],
    [
        'a Hebrew line that starts with a Latin word',
        'BMW פגעה בי.',
        '.יבהעגפBMW',
    ],
]) {
    test(`prints ${title} in reading order`, async ({ app }) => {
        const { id } = await app.addRecord({ notes });

        const { pages } = await app.readReport(id);

        expect(getPrintedLines(pages[1])).toContain(expectedLine);
    });
}

for (const [fieldName, value, expectedText] of [
    ['policyNumber', 'وثيقة 11-22-33', '11-22-33«'],
    ['phone', '٠٢٠٢ ٥٥٥ ١٤٣', '٠٢٠٢٥٥٥١٤٣'],
]) {
    test(`prints the digit groups of ${fieldName} in the typed order`, async ({
        app,
    }) => {
        const { id } = await app.addRecord({
            otherDriver: { ...EMPTY_DRIVER, [fieldName]: value },
        });

        const { pages } = await app.readReport(id);

        expect(getPrintedLines(pages[1]).join('\n')).toContain(expectedText);
    });
}

test('prints the digit groups of a caption in the typed order', async ({
    app,
}) => {
    const { id } = await app.addCaptionedRecord(['وثيقة 11-22-33']);

    const { pages } = await app.readReport(id);

    expect(getPrintedLines(pages[3])).toContain('11-22-33«');
});
