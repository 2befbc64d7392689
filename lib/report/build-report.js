import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { APP_NAME } from '../domain/brand';
import { findCoverPhoto, getReportPhotos } from '../domain/photos';
import { yieldToEventLoop } from './cancellation';
import { renderCoverPage } from './cover-page';
import { renderDetailsPage } from './details-page';
import { COVER_FRAME, getPhotoFrame, groupPhotosByPage } from './page-layout';
import { drawPhoto, embedFonts, stampPages } from './pdf-drawing';
import { selectPhotoFormat } from './photo-formats';
import { renderPhotoPage } from './photo-page';
import { renderDocument } from './template-parts';
import { renderTimelinePage } from './timeline-page';

async function createDocument() {
    const pdf = await PDFDocument.create({ updateMetadata: false });

    pdf.setTitle('Accident report');
    pdf.setCreator(APP_NAME);
    pdf.setLanguage('en-US');

    return pdf;
}

/** Prints HTML sections, appends their pages to `pdf` and resolves with them. */
async function appendSections(pdf, sections, { renderPdf, signal }) {
    if (sections.length === 0) {
        return [];
    }

    const bytes = await renderPdf(renderDocument(sections), signal);
    const printedPdf = await PDFDocument.load(bytes, {
        parseSpeed: ParseSpeeds.Fast,
    });
    const pages = await pdf.copyPages(printedPdf, printedPdf.getPageIndices());

    return pages.map((page) => pdf.addPage(page));
}

/**
 * The printer lays out the text, and the JPEGs are then placed as bytes.
 * As base64 in the HTML they would exceed Android's 20 MiB data URL limit.
 *
 * `loadPhoto(photo, format)` resolves with JPEG bytes, or with null when the
 * photo is missing or damaged. `onProgress` counts photo pages.
 */
export async function buildReport({
    record,
    builtAt,
    loadPhoto,
    renderPdf,
    onProgress,
    signal,
}) {
    const photos = getReportPhotos(record);
    const coverPhoto = findCoverPhoto(photos);
    const photoGroups = groupPhotosByPage(photos);
    const textSections = [
        renderCoverPage({
            record,
            builtAt,
            photoCount: photos.length,
            hasPhoto: coverPhoto !== undefined,
        }),
        renderDetailsPage(record),
        renderTimelinePage(record, photos),
    ];
    const photoSections = photoGroups.map((group) =>
        renderPhotoPage(record, group),
    );

    const pdf = await createDocument();
    const fonts = await embedFonts(pdf);
    const printOptions = { renderPdf, signal };
    const [coverPage] = await appendSections(pdf, textSections, printOptions);
    const photoPages = await appendSections(pdf, photoSections, printOptions);

    if (photoPages.length !== photoGroups.length) {
        throw new Error(
            `Expected photo pageCount ${photoGroups.length}, got ${photoPages.length}`,
        );
    }

    const missingPhotoNumbers = [];

    async function addPhoto(photo, page, slotIndex) {
        const format = selectPhotoFormat(photo.step, photos.length);
        const jpegBytes = await loadPhoto(photo, format);
        const image = jpegBytes && (await pdf.embedJpg(jpegBytes));
        const frame = getPhotoFrame(photo, slotIndex);

        drawPhoto({ page, frame, image, fonts });

        if (photo === coverPhoto) {
            drawPhoto({ page: coverPage, frame: COVER_FRAME, image, fonts });
        }

        if (image === null) {
            missingPhotoNumbers.push(photo.number);
        }
    }

    for (const [pageIndex, page] of photoPages.entries()) {
        for (const [slotIndex, photo] of photoGroups[pageIndex].entries()) {
            await addPhoto(photo, page, slotIndex);
        }

        onProgress({
            completedCount: pageIndex + 1,
            totalCount: photoPages.length,
        });
        await yieldToEventLoop(signal);
    }

    stampPages({ pdf, record, fonts });

    const bytes = await pdf.save({ useObjectStreams: false });

    return {
        bytes,
        byteCount: bytes.length,
        pageCount: pdf.getPageCount(),
        missingPhotoNumbers,
    };
}
