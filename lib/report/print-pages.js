import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { findCoverPhoto } from '../domain/photos';
import { renderCoverPage } from './cover-page';
import { renderDetailsPage } from './details-page';
import { groupPhotosByPage } from './page-layout';
import { renderPhotoPage } from './photo-page';
import { renderDocument } from './template-parts';
import { renderTimelinePage } from './timeline-page';

/** Appends every page to `pdf`, with its text and with empty photo frames. */
export async function printPages({
    pdf,
    record,
    photos,
    builtAt,
    renderPdf,
    signal,
}) {
    async function appendSections(sections) {
        if (sections.length === 0) {
            return [];
        }

        const bytes = await renderPdf(renderDocument(sections), signal);
        const printedPdf = await PDFDocument.load(bytes, {
            parseSpeed: ParseSpeeds.Fast,
        });
        const pages = await pdf.copyPages(
            printedPdf,
            printedPdf.getPageIndices(),
        );

        return pages.map((page) => pdf.addPage(page));
    }

    const [coverPage] = await appendSections([
        renderCoverPage({
            record,
            builtAt,
            photoCount: photos.length,
            hasPhoto: findCoverPhoto(photos) !== undefined,
        }),
        renderDetailsPage(record),
        renderTimelinePage(record, photos),
    ]);

    // A separate print call, so that the count of these pages can be checked.
    const photoGroups = groupPhotosByPage(photos);
    const photoPages = await appendSections(
        photoGroups.map((group) => renderPhotoPage(record, group)),
    );

    if (photoPages.length !== photoGroups.length) {
        throw new Error(
            `Expected photo pageCount ${photoGroups.length}, got ${photoPages.length}`,
        );
    }

    return { coverPage, photoPages };
}
