// The longest values, with a Japanese location and reason.
import { expect } from '@playwright/test';
import {
    LONGEST_DETAILS,
    LONGEST_LIST_ITEMS,
    LONGEST_PROFILE,
} from '../dev/sample-data/longest-details';
import { MAX_REASON_LENGTH } from '../lib/domain/accident-time';
import { MAX_LOCATION_LENGTH } from '../lib/domain/location';
import { safetySchema } from '../lib/domain/safety';
import { findOverlaps, getBodyText } from './support/read-pdf';
import { createImages, skipWithoutFont, test } from './support/report-app';

test.beforeEach(({ page }) => skipWithoutFont(page, '東京'));

async function readLongestCover(app) {
    await app.actions.saveProfile(LONGEST_PROFILE);

    const [, landscapeImage] = await createImages(2);
    const { id } = await app.addRecord({
        ...LONGEST_DETAILS,
        restoredAt: '2027-02-21T14:14:02.000Z',
        safety: safetySchema.parse({ injured: 'no' }),
        steps: ['scene_wide'],
        images: [landscapeImage],
        locationText: '東'.repeat(MAX_LOCATION_LENGTH),
    });

    await app.addListItems('additionalParties', id, [
        LONGEST_LIST_ITEMS.additionalParties,
    ]);
    await app.actions.editAccidentTime(id, {
        accidentAt: '2025-09-24T10:00:00.000Z',
        reason: '京'.repeat(MAX_REASON_LENGTH),
    });

    return (await app.readReport(id)).pages;
}

test('the first page holds the whole cover', async ({ app }) => {
    const [cover] = await readLongestCover(app);

    expect(cover.text).toMatch(
        /Accident report Factual record only; no assessment of fault.*Report built Complete 1/,
    );
});

test('a much wider font leaves the status table on the cover', async ({
    app,
}) => {
    const { renderPdf } = app.phone.printer;

    app.phone.printer.renderPdf = ({ html, ...size }) =>
        renderPdf({
            ...size,
            html: html.replace('<body>', '<body style="letter-spacing: 5pt">'),
        });

    const [cover] = await readLongestCover(app);

    expect(cover.text.replaceAll(' ', '')).toContain('Complete1');
});

test('no text runs beneath the photo', async ({ app }) => {
    const [cover] = await readLongestCover(app);

    expect(findOverlaps(cover)).toEqual([]);
});

test('the cover has the whole reason', async ({ app }) => {
    const [cover] = await readLongestCover(app);

    expect(cover.text.match(/京/g)).toHaveLength(MAX_REASON_LENGTH);
});

test('a shortened value ends in an ellipsis', async ({ app }) => {
    const [cover] = await readLongestCover(app);

    expect(cover.text).toMatch(/東 ?…/);
});

test('the later pages have the whole location', async ({ app }) => {
    const [, ...laterPages] = await readLongestCover(app);

    expect(laterPages.map(getBodyText).join().match(/東/g)).toHaveLength(
        MAX_LOCATION_LENGTH,
    );
});
