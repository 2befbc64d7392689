import { expect } from '@playwright/test';
import { SAMPLE_DETAILS } from '../dev/sample-data/sample-details';
import { EMPTY_DRIVER } from '../lib/domain/driver';
import { getImageSize, skipWithoutFont, test } from './support/report-app';

// Extraction yields right-to-left text in visual order and shaped forms.
function getSortedLetters(text) {
    return [...text.normalize('NFKC').replace(/\s/g, '')].sort();
}

for (const name of ['سمر حسن', '王小明', 'Ирина Щукина', 'Zoë Łukasik-Nuñez']) {
    test(`prints the name ${name}`, async ({ app, page }) => {
        await skipWithoutFont(page, name);

        const { id } = await app.addRecord({
            otherDriver: { ...EMPTY_DRIVER, name },
        });

        const { text } = await app.readReport(id);
        const [, printedName] = text.match(/Name Not recorded (.+?) Phone/);

        expect(getSortedLetters(printedName)).toEqual(getSortedLetters(name));
    });
}

const MARKUP = '<script>go()</script> <img src="a.png"> &amp; R&D';

test('prints typed markup as text', async ({ app }) => {
    const { id } = await app.addRecord({ notes: MARKUP });

    const { text } = await app.readReport(id);

    expect(text).toContain(MARKUP);
});

test('the printed HTML has no element that loads a URL', async ({ app }) => {
    const { id } = await app.addCaptionedRecord([MARKUP], {
        notes: MARKUP,
        locationText: MARKUP,
    });

    await app.buildReport(id);

    expect(app.printedHtml.join()).not.toMatch(
        /<script|<[^>]+ (src|href)=|url\(|@import/,
    );
});

test('every page has its number', async ({ app }) => {
    const { id } = await app.addCaptionedRecord(['']);

    const { pages } = await app.readReport(id);

    expect(pages.map(({ text }) => text.match(/Page .*/)[0])).toEqual(
        [1, 2, 3, 4].map((number) => `Page ${number} of 4`),
    );
});

test('every page of a practice report has the practice mark', async ({
    app,
}) => {
    const { id } = await app.addCaptionedRecord([''], { isPractice: true });

    const { pages } = await app.readReport(id);

    expect(pages.filter(({ text }) => !text.includes('PRACTICE'))).toEqual([]);
});

test('a missing field prints "Not recorded"', async ({ app }) => {
    const { id } = await app.addRecord();

    const { text } = await app.readReport(id);

    expect(text).toMatch(
        /LOCATION Not recorded.*Plate Not recorded Not recorded.*Notes Not recorded/,
    );
});

test('unused additions print nothing', async ({ app }) => {
    const { id } = await app.addRecord();

    expect((await app.readReport(id)).text).not.toMatch(
        /Police|Claim|Passengers|more vehicle|Email|VIN|What happened|left out|imported|saved copy|PRACTICE/i,
    );
});

test('a supplementary field gets a row when one party has a value', async ({
    app,
}) => {
    const { id } = await app.addRecord({
        otherDriver: { ...EMPTY_DRIVER, email: 'jordan@example.com' },
    });

    expect((await app.readReport(id)).pages[1].text).toContain(
        'Email Not recorded jordan@example.com',
    );
});

test('prints a further vehicle', async ({ app }) => {
    const { id } = await app.addRecord();
    const { otherDriver: driver, otherVehicle: vehicle } = SAMPLE_DETAILS;

    await app.addListItems('additionalParties', id, [{ driver, vehicle }]);

    expect((await app.readReport(id)).text).toMatch(
        /Other vehicle 2 .*Jordan Reyes.*7TRW-204/,
    );
});

test('prints a passenger', async ({ app }) => {
    const { id } = await app.addRecord();

    await app.addListItems('people', id, [
        { name: 'Ada', phone: '555', position: 'my_car', injured: 'yes' },
    ]);

    expect((await app.readReport(id)).text).toContain(
        'Person 1 Ada 555 Where they were In my car Hurt Yes',
    );
});

test('prints the police details', async ({ app }) => {
    const { id } = await app.addRecord({
        police: {
            agency: 'Fairview Police',
            reportNumber: '27-114',
            officerName: 'Kim',
            badgeNumber: '',
        },
    });

    const { text } = await app.readReport(id);

    expect(text).toContain('Fairview Police 27-114 Kim Not recorded');
});

test('a photo is printed with its time and its checksum', async ({ app }) => {
    const { id, photos } = await app.addCaptionedRecord(['North']);

    expect((await app.readReport(id)).pages[3].text).toContain(
        `Photo 1 · Wide view +00:30 after accident 8 Jan 2027, 17:42:40 North SHA-256 checksum of the full-size file ${photos[0].sha256}`,
    );
});

test('a left-out photo is counted, and neither it nor its caption is printed', async ({
    app,
}) => {
    const { id, photos } = await app.addCaptionedRecord(['Private', 'Public']);

    await app.actions.saveListItem('photos', photos[0], { isExcluded: true });

    const { pages, text } = await app.readReport(id);

    expect(text).toContain('1 photo was left out of this report.');
    expect(text).not.toContain('Private');
    expect(pages.flatMap(({ images }) => images)).toMatchObject([
        { pixelWidth: getImageSize(1).width },
    ]);
});

for (const [condition, damageFile] of [
    ['missing', (fileStorage, path) => fileStorage.remove(path)],
    [
        'truncated',
        async (fileStorage, path) =>
            fileStorage.writeBytes(
                path,
                (await fileStorage.readBytes(path)).subarray(0, 900),
            ),
    ],
]) {
    test(`a ${condition} photo file prints a placeholder beside the intact photo`, async ({
        app,
    }) => {
        const { id, photos } = await app.addCaptionedRecord(['', '']);

        await damageFile(app.phone.fileStorage, photos[1].filePath);

        const photoPage = (await app.readReport(id)).pages[3];

        expect(photoPage.text).toContain('Photo file missing or damaged');
        expect(photoPage.images).toHaveLength(1);
    });
}
