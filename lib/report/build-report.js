import { PDFDocument } from '@cantoo/pdf-lib';
import { APP_NAME } from '../domain/brand';
import { findCoverPhoto, getReportPhotos } from '../domain/photos';
import { runConcurrently, yieldAndCheckSignal } from './cancellation';
import { COVER_FRAME, getPhotoFrame, groupPhotosByPage } from './page-layout';
import { drawPhoto, embedFonts, stampPages } from './pdf-drawing';
import { selectPhotoFormat } from './photo-formats';
import { printPages } from './print-pages';

async function createDocument() {
    const pdf = await PDFDocument.create({ updateMetadata: false });

    pdf.setTitle('Accident report');
    pdf.setCreator(APP_NAME);
    pdf.setLanguage('en-US');

    return pdf;
}

/** Resolves with a Map from each photo to its PDFImage, or to null. */
async function embedPhotos({ pdf, photos, loadPhoto, onProgress, signal }) {
    const photoGroups = groupPhotosByPage(photos);
    const images = new Map();

    for (const [pageIndex, group] of photoGroups.entries()) {
        // One photo at a time: a decoded one takes 20 MB.
        for (const photo of group) {
            const format = selectPhotoFormat(photo.step, photos.length);
            const jpegBytes = await loadPhoto(photo, format);

            images.set(photo, jpegBytes && (await pdf.embedJpg(jpegBytes)));
        }

        onProgress({
            completedCount: pageIndex + 1,
            totalCount: photoGroups.length,
        });
        await yieldAndCheckSignal(signal);
    }

    return images;
}

function placePhotos({ photos, images, coverPage, photoPages, fonts }) {
    const coverPhoto = findCoverPhoto(photos);

    if (coverPhoto) {
        drawPhoto({
            page: coverPage,
            frame: COVER_FRAME,
            image: images.get(coverPhoto),
            fonts,
        });
    }

    for (const [pageIndex, group] of groupPhotosByPage(photos).entries()) {
        for (const [slotIndex, photo] of group.entries()) {
            drawPhoto({
                page: photoPages[pageIndex],
                frame: getPhotoFrame(photo, slotIndex),
                image: images.get(photo),
                fonts,
            });
        }
    }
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
    signal: buildSignal,
}) {
    const photos = getReportPhotos(record);
    const pdf = await createDocument();
    const [pages, images, fonts] = await runConcurrently(buildSignal, [
        (signal) =>
            printPages({ pdf, record, photos, builtAt, renderPdf, signal }),
        (signal) => embedPhotos({ pdf, photos, loadPhoto, onProgress, signal }),
        () => embedFonts(pdf),
    ]);

    placePhotos({ photos, images, fonts, ...pages });
    stampPages({ pdf, record, fonts });

    const bytes = await pdf.save({ useObjectStreams: false });

    return {
        bytes,
        byteCount: bytes.length,
        pageCount: pdf.getPageCount(),
        missingPhotoNumbers: photos
            .filter((photo) => images.get(photo) === null)
            .map((photo) => photo.number),
    };
}
