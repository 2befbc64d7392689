import { expect } from '@playwright/test';
import { SAMPLE_DETAILS } from '../dev/sample-data/sample-details';
import { EMPTY_DRIVER } from '../lib/domain/driver';
import { createImage, getImageSize, test } from './support/report-app';

// Extraction yields right-to-left text in visual order and shaped forms.
function getSortedLetters(text) {
    return [...text.normalize('NFKC').replace(/\s/g, '')].sort();
}

/** Runs in a page. Characters that no font has are all drawn alike. */
function hasSystemFont([firstCharacter, secondCharacter]) {
    function drawCharacter(character) {
        const canvas = document.createElement('canvas');

        canvas.getContext('2d').fillText(character, 10, 10);

        return canvas.toDataURL();
    }

    return drawCharacter(firstCharacter) !== drawCharacter(secondCharacter);
}

for (const name of ['سمر حسن', '王小明', 'Ирина Щукина', 'Zoë Łukasik-Nuñez']) {
    test(`prints the name ${name}`, async ({ app, page }) => {
        test.skip(
            !(await page.evaluate(hasSystemFont, name)),
            'No installed font covers this script',
        );

        const { id } = await app.addRecord({
            otherDriver: { ...EMPTY_DRIVER, name },
        });

        const { text } = await app.readReport(id);
        const [, printedName] = text.match(/Name Not recorded (.+?) Phone/);

        expect(getSortedLetters(printedName)).toEqual(getSortedLetters(name));
    });
}

test('prints typed markup as text, and its HTML has no element that loads a URL', async ({
    app,
}) => {
    const markup = '<script>go()</script> <img src="a.png"> &amp; R&D';
    const { id } = await app.addCaptionedRecord([markup], {
        notes: markup,
        locationText: markup,
    });

    const { pages } = await app.readReport(id);

    expect(pages[1].text).toContain(markup);
    expect(app.printedHtml.join()).not.toMatch(
        /<script|<[^>]+ (src|href)=|url\(|@import/,
    );
});

test('every page of a practice report has its number and the practice mark', async ({
    app,
}) => {
    const { id } = await app.addCaptionedRecord([''], { isPractice: true });

    const { pages } = await app.readReport(id);

    expect(pages.map(({ text }) => text.match(/Page .*/)[0])).toEqual(
        [1, 2, 3, 4].map((number) => `Page ${number} of 4 PRACTICE`),
    );
});

test('a missing field prints "Not recorded"', async ({ app }) => {
    const { id } = await app.addRecord();

    const { text } = await app.readReport(id);

    expect(text).toMatch(
        /Location Not recorded.*Plate Not recorded Not recorded.*Notes Not recorded/,
    );
});

test('unused additions print nothing', async ({ app }) => {
    const { id } = await app.addRecord();

    expect((await app.readReport(id)).text).not.toMatch(
        /Police|Passengers|Other vehicle 2|left out|PRACTICE/,
    );
});

test('prints further vehicles, people and the police', async ({ app }) => {
    const police = {
        agency: 'Fairview Police',
        reportNumber: '27-114',
        officerName: 'Kim',
        badgeNumber: '',
    };
    const { id } = await app.addRecord({ police });

    await app.actions.addListItem('additionalParties', id, {
        driver: SAMPLE_DETAILS.otherDriver,
        vehicle: SAMPLE_DETAILS.otherVehicle,
    });
    await app.actions.addListItem('people', id, {
        name: 'Ada',
        phone: '555',
        position: 'my_car',
        injured: 'yes',
    });

    const { text } = await app.readReport(id);

    expect(text).toMatch(/Other vehicle 2 .*Jordan Reyes.*7TRW-204/);
    expect(text).toContain('Ada 555 In my car Yes');
    expect(text).toContain('Fairview Police 27-114 Kim Not recorded');
});

test('the cover prints an edited time with the original and the reason', async ({
    app,
}) => {
    const { id } = await app.addRecord();

    await app.actions.editAccidentTime(id, {
        accidentAt: '2027-01-08T22:40:00.000Z',
        reason: 'I moved the car first',
    });
    app.phone.clock.setUtcOffsetMinutes(345);

    expect((await app.readReport(id)).pages[0].text).toContain(
        'Friday 8 January 2027, 17:40 (UTC−05:00) Edited. Originally 8 Jan 2027, 17:42:10. Reason: I moved the car first',
    );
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

    await app.actions.updateListItem('photos', photos[0], { isExcluded: true });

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

test('no EXIF metadata reaches the PDF', async ({ app }) => {
    const image = await createImage(0)
        .withExif({
            IFD0: { Make: 'SecretCamera' },
            IFD3: { GPSLatitude: '51/1 30/1 0/1' },
        })
        .toBuffer();
    const { id } = await app.addRecord({ steps: ['damage'], images: [image] });

    const { bytes } = await app.readReport(id);

    expect(image.includes('SecretCamera')).toBe(true);
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
        /Exif\0|SecretCamera/,
    );
});
