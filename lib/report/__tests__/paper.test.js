import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { getPaperSize, placeOnPaper } from '../paper';

async function createPrintedPage(size) {
    return (await PDFDocument.create()).addPage(size);
}

test.each([
    ['US', 'Letter'],
    ['CA', 'Letter'],
    ['MX', 'Letter'],
    ['GB', 'A4'],
    ['419', 'A4'],
    [null, 'A4'],
])('region %s prints on %s', (regionCode, paperName) => {
    expect(getPaperSize(regionCode)).toEqual(PageSizes[paperName]);
});

test('accepts a page that the engine rounded by one point', async () => {
    const page = await createPrintedPage([512, 701]);

    placeOnPaper(page, PageSizes.Letter);

    expect(page.getSize()).toEqual({ width: 612, height: 792 });
});

test('rejects a page of another size', async () => {
    const page = await createPrintedPage(PageSizes.Letter);

    expect(() => placeOnPaper(page, PageSizes.Letter)).toThrow(
        'Expected a printed page of 513 × 702 pt, got 612 × 792',
    );
});

test("enlarges the engine's crop box to the paper", async () => {
    const page = await createPrintedPage([513, 702]);

    page.setCropBox(0, 0, 513, 702);
    placeOnPaper(page, PageSizes.Letter);

    expect(page.getCropBox()).toEqual(page.getMediaBox());
});
