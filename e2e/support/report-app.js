import { test as baseTest, expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { printHtml } from '../../dev/server/chromium';
import { isWebKitSelected, printWithWebKit } from '../../dev/server/webkit';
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

function createImage(photoIndex) {
    return sharp({
        create: {
            ...getImageSize(photoIndex),
            channels: 3,
            background: '#4477AA',
        },
    })
        .jpeg()
        .toBuffer();
}

export function createImages(imageCount) {
    return Promise.all([...Array(imageCount).keys()].map(createImage));
}

/** `app` is the store in Node, with a real print engine and a real resizer. */
export const test = baseTest.extend({
    app: async ({ browser }, runTest, testInfo) => {
        const phone = createFakePhone();
        const printedHtml = [];

        phone.imageResizer = createSharpResizer(phone.fileStorage);
        phone.printer.renderPdf = (request) => {
            printedHtml.push(request.html);

            return isWebKitSelected()
                ? printWithWebKit(request)
                : printHtml(browser, request.html);
        };

        const app = await launchStore(phone);

        /** Adds a record with one photo for each caption. */
        async function addCaptionedRecord(captions, fields) {
            const record = await app.addRecord({
                steps: captions.map((_, index) =>
                    index === 0 ? 'scene_wide' : 'extra',
                ),
                images: await createImages(captions.length),
                ...fields,
            });

            for (const [index, photo] of record.photos.entries()) {
                await app.editPhoto(photo, {
                    caption: captions[index],
                });
            }

            return record;
        }

        async function addListItems(listName, recordId, items) {
            for (const fields of items) {
                await app.addListItem(listName, recordId, fields);
            }
        }

        /** Also saves the PDF in the test's output directory. */
        async function readReport(recordId) {
            const { pdfPath } = await app.buildReport(recordId);
            const bytes = await phone.fileStorage.readBytes(pdfPath);
            const pages = await readPdfPages(bytes);

            await writeFile(testInfo.outputPath('report.pdf'), bytes);

            return {
                pages,
                text: pages.map(({ text }) => text).join(' '),
            };
        }

        await runTest({
            ...app,
            addCaptionedRecord,
            addListItems,
            printedHtml,
            readReport,
        });

        expect(takeReportedErrors()).toEqual([]);
    },
});

/** Runs in a page. Characters that no font has are all drawn alike. */
function hasSystemFont([firstCharacter, secondCharacter]) {
    function drawCharacter(character) {
        const canvas = document.createElement('canvas');

        canvas.getContext('2d').fillText(character, 10, 10);

        return canvas.toDataURL();
    }

    return drawCharacter(firstCharacter) !== drawCharacter(secondCharacter);
}

export async function skipWithoutFont(page, text) {
    test.skip(
        !(await page.evaluate(hasSystemFont, text)),
        'No installed font covers this script',
    );
}
