import { test as baseTest, expect } from '@playwright/test';
import sharp from 'sharp';
import { printHtml } from '../../dev/server/chromium';
import { takeReportedErrors } from '../../test/fakes/error-reporter';
import { createFakePhone } from '../../test/fakes/phone';
import { launchStore } from '../../test/launch-store';
import { createSharpResizer } from '../../test/sharp-resizer';
import { readPdfPages } from './read-pdf';

/** Each photo has its own width, which identifies it in a PDF. */
export function getImageSize(photoIndex) {
    return {
        width: 300 + photoIndex,
        height: photoIndex % 3 === 0 ? 600 : 200,
    };
}

export function createImage(photoIndex) {
    return sharp({
        create: {
            ...getImageSize(photoIndex),
            channels: 3,
            background: '#4477AA',
        },
    }).jpeg();
}

/** `app` is the store in Node, with Chromium as printer and a real resizer. */
export const test = baseTest.extend({
    app: async ({ browser }, runTest) => {
        const phone = createFakePhone();
        const printedHtml = [];

        phone.imageResizer = createSharpResizer(phone.fileStorage);
        phone.printer.renderPdf = ({ html }) => {
            printedHtml.push(html);

            return printHtml(browser, html);
        };

        const app = await launchStore(phone);

        /** Adds a record with one photo for each caption. */
        async function addCaptionedRecord(captions, fields) {
            const record = await app.addRecord({
                steps: captions.map((_, index) =>
                    index === 0 ? 'scene_wide' : 'extra',
                ),
                images: await Promise.all(
                    captions.map((_, index) => createImage(index).toBuffer()),
                ),
                ...fields,
            });

            for (const [index, photo] of record.photos.entries()) {
                await app.actions.updateListItem('photos', photo, {
                    caption: captions[index],
                });
            }

            return record;
        }

        async function readReport(recordId) {
            const { pdfPath } = await app.buildReport(recordId);
            const bytes = await phone.fileStorage.readBytes(pdfPath);
            const pages = await readPdfPages(bytes);

            return {
                bytes,
                pages,
                text: pages.map(({ text }) => text).join(' '),
            };
        }

        await runTest({ ...app, addCaptionedRecord, printedHtml, readReport });

        expect(takeReportedErrors()).toEqual([]);
    },
});
