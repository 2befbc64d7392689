import { expect } from '@playwright/test';
import { MAX_REASON_LENGTH } from '../lib/domain/accident-time';
import { MAX_LOCATION_LENGTH } from '../lib/domain/location';
import { findOverlaps } from './support/read-pdf';
import {
    createImages,
    getImageSize,
    skipWithoutFont,
    test,
} from './support/report-app';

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

test('another photo replaces a lost wide view', async ({ app }) => {
    const { id, photos } = await app.addRecord({
        steps: ['scene_wide', 'other_license', 'damage'],
        images: await createImages(3),
    });

    await app.phone.fileStorage.remove(photos[0].filePath);

    expect((await app.readReport(id)).pages[0].images).toMatchObject([
        { pixelWidth: getImageSize(2).width },
    ]);
});

test('the cover has no placeholder when its only photo is lost', async ({
    app,
}) => {
    const { id, photos } = await app.addCaptionedRecord(['']);

    await app.phone.fileStorage.remove(photos[0].filePath);

    expect((await app.readReport(id)).pages[0].text).not.toContain('missing');
});

test.describe('with the longest location and reason, in Japanese', () => {
    test.beforeEach(({ page }) => skipWithoutFont(page, '東京'));

    async function readLongestCover(app) {
        const [, landscapeImage] = await createImages(2);
        const { id } = await app.addRecord({
            steps: ['scene_wide'],
            images: [landscapeImage],
            locationText: '東'.repeat(MAX_LOCATION_LENGTH),
        });

        await app.actions.editAccidentTime(id, {
            accidentAt: '2025-09-24T10:00:00.000Z',
            reason: '京'.repeat(MAX_REASON_LENGTH),
        });

        return (await app.readReport(id)).pages;
    }

    test('the first page holds the whole cover', async ({ app }) => {
        const [cover] = await readLongestCover(app);

        expect(cover.text).toMatch(
            /Accident report Factual record only; no assessment of fault.*Needs details/,
        );
    });

    test('no text runs beneath the photo', async ({ app }) => {
        const [cover] = await readLongestCover(app);

        expect(findOverlaps(cover)).toEqual([]);
    });

    test('the cover has the whole reason', async ({ app }) => {
        const [cover] = await readLongestCover(app);

        expect(cover.text.match(/京/g)).toHaveLength(MAX_REASON_LENGTH);
    });

    test('the details page has the whole location', async ({ app }) => {
        const [, detailsPage] = await readLongestCover(app);

        expect(detailsPage.text.match(/東/g)).toHaveLength(MAX_LOCATION_LENGTH);
    });
});
