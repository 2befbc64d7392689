import { PDFDocument } from '@cantoo/pdf-lib';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { embedJpeg } from '../embed-jpeg';

async function savePdf(embedImage) {
    const pdf = await PDFDocument.create({ updateMetadata: false });

    await embedImage(pdf, createFakeJpeg('Pixels'));

    return pdf.save({ useObjectStreams: false });
}

test("saves the same bytes as pdf-lib's own embedJpg", async () => {
    const expectedBytes = await savePdf((pdf, bytes) => pdf.embedJpg(bytes));

    expect(await savePdf(embedJpeg)).toEqual(expectedBytes);
});
