import { expect } from '@playwright/test';
import {
    LONGEST_DETAILS,
    LONGEST_LIST_ITEMS,
    LONGEST_PROFILE,
    LONGEST_REASON,
} from '../dev/sample-data/longest-details';
import { PAGE, SLOT_HEIGHT } from '../lib/report/page-layout';
import { findOverlaps, findTextItem } from './support/read-pdf';
import { getImageSize, test } from './support/report-app';

const SLOT_BOUNDARY = PAGE.height - PAGE.margins.top - SLOT_HEIGHT;
const FOOTER_ITEM_COUNT = 2;

function getSlotIndex(box) {
    return box.bottom > SLOT_BOUNDARY ? 0 : 1;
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
        imageSlot: getSlotIndex(image),
        captionSlot: getSlotIndex(findTextItem(page, caption)),
    };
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
        expect(
            pages.filter(
                ({ textItems }) => textItems.length <= FOOTER_ITEM_COUNT,
            ),
        ).toEqual([]);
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

    async function readLongestReport(app) {
        await app.actions.saveProfile(LONGEST_PROFILE);

        const { id } = await app.addCaptionedRecord(
            Array(50).fill(CAPTIONS).flat(),
            LONGEST_DETAILS,
        );
        const listNames = [
            'additionalParties',
            'people',
            ...Array(WITNESS_COUNT).fill('witnesses'),
        ];

        for (const listName of listNames) {
            await app.actions.addListItem(
                listName,
                id,
                LONGEST_LIST_ITEMS[listName],
            );
        }

        await app.actions.editAccidentTime(id, {
            accidentAt: '2025-09-24T10:00:00.000Z',
            reason: LONGEST_REASON,
        });

        return app.readReport(id);
    }

    test('nothing overlaps or crosses the margin', async ({ app }) => {
        const { pages } = await readLongestReport(app);
        const textItems = pages.flatMap((page) => page.textItems);

        expect(pages.flatMap(findOverlaps)).toEqual([]);
        expect(
            textItems.filter(
                ({ right }) => right > PAGE.width - PAGE.margins.right + 1,
            ),
        ).toEqual([]);
    });

    test('no text is lost', async ({ app }) => {
        const { text } = await readLongestReport(app);
        const { phone, statement } = LONGEST_LIST_ITEMS.witnesses;

        // Each caption is on 50 photos, in the timeline and on a photo page.
        expect(CAPTIONS.map((caption) => countMatches(text, caption))).toEqual([
            100, 100, 100, 100,
        ]);
        expect(countMatches(text, phone + statement)).toBe(WITNESS_COUNT);
        expect(countMatches(text, LONGEST_DETAILS.notes)).toBe(1);
    });

    test('each print call stays under 1 MB of HTML', async ({ app }) => {
        await readLongestReport(app);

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
