import { PDFDocument } from '@cantoo/pdf-lib';
import { APP_NAME } from '../domain/brand';
import { findCoverPhoto, getReportPhotos } from '../domain/photos';
import { yieldAndCheckSignal } from './cancellation';
import { embedFonts, stampPages } from './pdf-drawing';
import { createPdfWriter } from './pdf-writer';
import { selectPhotoFormat } from './photo-formats';
import { groupPhotosByPage } from './photo-page';
import { printFixedPages, printSections } from './print-pages';
import { layOutReport } from './report-layout';
import { DOCUMENT_TITLE } from './template-parts';

async function createDocument() {
    const pdf = await PDFDocument.create({ updateMetadata: false });

    pdf.setTitle(DOCUMENT_TITLE);
    pdf.setCreator(APP_NAME);
    pdf.setLanguage('en-US');

    return pdf;
}

/** Resolves with a Map from each photo to its PDFImage, or to null. */
async function writePhotos({
    pdfWriter,
    photos,
    loadPhoto,
    onProgress,
    signal,
}) {
    const photoGroups = groupPhotosByPage(photos);
    const totalCount = photoGroups.length;
    const images = new Map();

    onProgress({ completedCount: 0, totalCount });

    for (const [pageIndex, group] of photoGroups.entries()) {
        // One photo at a time: a decoded one takes 20 MB.
        for (const photo of group) {
            const format = selectPhotoFormat(photo, photos);
            const jpegBytes = await loadPhoto(photo, format);

            images.set(
                photo,
                jpegBytes && (await pdfWriter.writeJpeg(jpegBytes)),
            );
        }

        onProgress({ completedCount: pageIndex + 1, totalCount });
        await yieldAndCheckSignal(signal);
    }

    return images;
}

/**
 * Streams the PDF to `writeChunk(bytes)`, and resolves with its summary.
 *
 * The printer lays out the text, and the JPEGs are then placed as bytes.
 * As base64 in the HTML they would exceed Android's 20 MiB data URL limit.
 *
 * `loadPhoto(photo, format)` resolves with JPEG bytes, or with null when the
 * photo is missing or damaged. `onProgress` counts photo pages.
 */
export async function buildReport({
    record,
    builtAt,
    paperSize,
    loadPhoto,
    renderPdf,
    writeChunk,
    onProgress,
    signal,
}) {
    const photos = getReportPhotos(record);
    const pdf = await createDocument();
    const fonts = await embedFonts(pdf);
    const pdfWriter = createPdfWriter(pdf, writeChunk);
    const images = await writePhotos({
        pdfWriter,
        photos,
        loadPhoto,
        onProgress,
        signal,
    });
    const layout = layOutReport({
        record,
        builtAt,
        photos,
        coverPhoto: findCoverPhoto(photos.filter((photo) => images.get(photo))),
    });
    const printOptions = { pdf, paperSize, renderPdf, signal };

    // Two print calls, so that the count of the fixed pages can be checked.
    const textPages = await printSections(layout.textSections, printOptions);
    const [coverPage, ...photoPages] = await printFixedPages(
        [layout.coverPage, ...layout.photoPages],
        { ...printOptions, images, fonts },
    );

    for (const page of [coverPage, ...textPages, ...photoPages]) {
        pdf.addPage(page);
    }

    stampPages({ pdf, record, fonts });

    return {
        byteCount: await pdfWriter.closeDocument(),
        pageCount: pdf.getPageCount(),
        missingPhotoNumbers: photos
            .filter((photo) => images.get(photo) === null)
            .map((photo) => photo.number),
    };
}
