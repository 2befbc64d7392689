import { expect } from '@playwright/test';
import {
    LONGEST_DETAILS,
    LONGEST_LIST_ITEMS,
    LONGEST_PROFILE,
    LONGEST_REASON,
} from '../dev/sample-data/longest-details';
import { CONTENT_SIZE } from '../lib/report/page-layout';
import { findOverlaps, findTextItem, getBodyText } from './support/read-pdf';
import { getImageSize, test } from './support/report-app';

function getSlotIndex({ size: [, paperHeight] }, box) {
    return box.bottom > paperHeight / 2 ? 0 : 1;
}

function findTextInMargins({ size: [paperWidth], textItems }) {
    const margin = (paperWidth - CONTENT_SIZE.width) / 2 - 1;

    return textItems.filter(
        ({ left, right }) => left < margin || right > paperWidth - margin,
    );
}

function countMatches(text, fragment) {
    return (
        text.replace(/\s/g, '').split(fragment.replace(/\s/g, '')).length - 1
    );
}

function describePlacement(page, image, caption) {
    const aspectRatio = (image.right - image.left) / (image.top - image.bottom);

    return {
        width: image.pixelWidth,
        height: Math.round(image.pixelWidth / aspectRatio),
        imageSlot: getSlotIndex(page, image),
        captionSlot: getSlotIndex(page, findTextItem(page, caption)),
    };
}

for (const [regionCode, paperSize] of [
    ['US', [612, 792]],
    ['DE', [595.28, 841.89]],
]) {
    test(`every page in ${regionCode} is ${paperSize.join(' × ')} pt`, async ({
        app,
    }) => {
        const { id } = await app.addCaptionedRecord(['North', 'East']);

        app.phone.region.getRegionCode = () => regionCode;

        const { pages } = await app.readReport(id);

        expect(pages.map(({ size }) => size)).toEqual(Array(4).fill(paperSize));
    });
}

for (const photoCount of [0, 1, 5, 200]) {
    test(`each of ${photoCount} photos is whole and beside its own caption`, async ({
        app,
    }) => {
        const captions = Array.from(
            { length: photoCount },
            (_, index) => `Caption ${index}`,
        );
        const { id } = await app.addCaptionedRecord(captions);

        const { pages } = await app.readReport(id);
        const photoPages = pages.filter(({ text }) => text.includes('SHA-256'));
        const placements = photoPages.flatMap((page, pageIndex) =>
            page.images.map((image, slot) =>
                describePlacement(page, image, captions[2 * pageIndex + slot]),
            ),
        );

        expect(photoPages).toHaveLength(Math.ceil(photoCount / 2));
        expect(placements).toEqual(
            captions.map((_, index) => ({
                ...getImageSize(index),
                imageSlot: index % 2,
                captionSlot: index % 2,
            })),
        );
    });
}

test.describe('with every field at its maximum length', () => {
    const CAPTIONS = [
        'M'.repeat(200),
        '&'.repeat(200),
        '@'.repeat(200),
        'Щ'.repeat(200),
    ];
    const WITNESS_COUNT = 12;

    async function addLongestRecord(app, captions) {
        await app.actions.saveProfile(LONGEST_PROFILE);

        const { id } = await app.addCaptionedRecord(captions, LONGEST_DETAILS);
        const listNames = [
            'additionalParties',
            'people',
            ...Array(WITNESS_COUNT).fill('witnesses'),
        ];

        for (const listName of listNames) {
            await app.addListItems(listName, id, [
                LONGEST_LIST_ITEMS[listName],
            ]);
        }

        await app.actions.editAccidentTime(id, {
            accidentAt: '2025-09-24T10:00:00.000Z',
            reason: LONGEST_REASON,
        });

        return id;
    }

    /** Three of each caption cover both photo shapes. */
    async function readLongestReport(app) {
        return app.readReport(
            await addLongestRecord(app, Array(3).fill(CAPTIONS).flat()),
        );
    }

    test('nothing overlaps', async ({ app }) => {
        const { pages } = await readLongestReport(app);

        expect(pages.flatMap(findOverlaps)).toEqual([]);
    });

    test('no text crosses a margin', async ({ app }) => {
        const { pages } = await readLongestReport(app);

        expect(pages.flatMap(findTextInMargins)).toEqual([]);
    });

    test('no text is lost', async ({ app }) => {
        const { pages } = await readLongestReport(app);
        const text = pages.map(getBodyText).join(' ');
        const { statement } = LONGEST_LIST_ITEMS.witnesses;

        // Each caption is on 3 photos, in the timeline and on a photo page.
        expect(CAPTIONS.map((caption) => countMatches(text, caption))).toEqual([
            6, 6, 6, 6,
        ]);
        expect(countMatches(text, `Statement ${statement}`)).toBe(
            WITNESS_COUNT,
        );
        expect(countMatches(text, LONGEST_DETAILS.notes)).toBe(1);
    });

    test('each print call stays under 1 MB of HTML', async ({ app }) => {
        const recordId = await addLongestRecord(
            app,
            Array(50).fill(CAPTIONS).flat(),
        );

        await app.buildReport(recordId);

        expect(
            Math.max(...app.printedHtml.map((html) => Buffer.byteLength(html))),
        ).toBeLessThan(1_000_000);
    });
});

test('thousands of empty lines in the notes add no page', async ({ app }) => {
    const { id } = await app.addRecord({
        notes: `First${'\n'.repeat(4000)}Last`,
    });

    expect((await app.readReport(id)).pages).toHaveLength(3);
});
