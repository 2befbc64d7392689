import { PDFDocument } from '@cantoo/pdf-lib';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { createPdfWriter } from '../pdf-writer';

const JPEG_BYTES = createFakeJpeg('Pixels');

async function createDocument() {
    const pdf = await PDFDocument.create({ updateMetadata: false });

    pdf.setTitle('Zoë (report)');
    pdf.addPage().drawText('Page 1');

    return pdf;
}

async function createWriter() {
    const chunks = [];
    const writer = createPdfWriter(await createDocument(), async (chunk) =>
        chunks.push(chunk),
    );

    return { ...writer, getOutput: () => Buffer.concat(chunks) };
}

/** The number of the object at each offset of the cross-reference table. */
function readReferencedNumbers(bytes) {
    const source = bytes.toString('latin1');
    const [, tableOffset] = source.match(/startxref\n(\d+)/);
    const offsets = source.slice(tableOffset).match(/\d{10}(?= 00000 n)/g);

    return offsets.map((offset) => parseInt(source.slice(offset), 10));
}

test('without a JPEG, writes the same bytes as pdf.save', async () => {
    const pdf = await createDocument();
    // The writer uses a plain cross-reference table, with no object streams.
    const expectedBytes = await pdf.save({ useObjectStreams: false });
    const { closeDocument, getOutput } = await createWriter();

    await closeDocument();

    expect(getOutput()).toEqual(Buffer.from(expectedBytes));
});

test('writes a JPEG before the document is closed', async () => {
    const { getOutput, writeJpeg } = await createWriter();

    await writeJpeg(JPEG_BYTES);

    expect(getOutput().includes(JPEG_BYTES)).toBe(true);
});

test('the cross-reference table locates each object, including a JPEG', async () => {
    const { closeDocument, getOutput, writeJpeg } = await createWriter();

    await writeJpeg(JPEG_BYTES);
    await closeDocument();

    expect(readReferencedNumbers(getOutput())).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test("closeDocument resolves with the file's size", async () => {
    const { closeDocument, getOutput, writeJpeg } = await createWriter();

    await writeJpeg(JPEG_BYTES);

    expect(await closeDocument()).toBe(getOutput().length);
});
