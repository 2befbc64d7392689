import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { renderFixedPage } from './fixed-page';
import { placeOnPaper } from './paper';
import { drawPhoto } from './pdf-drawing';
import { renderDocument } from './template-parts';

/** Resolves with pages that belong to `pdf` but are not yet added to it. */
export async function printSections(
    sections,
    { pdf, paperSize, renderPdf, signal },
) {
    const bytes = await renderPdf(renderDocument(sections), signal);
    const printedPdf = await PDFDocument.load(bytes, {
        parseSpeed: ParseSpeeds.Fast,
    });
    const pages = await pdf.copyPages(printedPdf, printedPdf.getPageIndices());

    pages.forEach((page) => placeOnPaper(page, paperSize));

    return pages;
}

/** Like printSections, and fills each frame with its photo from `images`. */
export async function printFixedPages(
    fixedPages,
    { images, fonts, ...printOptions },
) {
    const pages = await printSections(
        fixedPages.map(renderFixedPage),
        printOptions,
    );

    if (pages.length !== fixedPages.length) {
        throw new Error(
            `Expected pageCount ${fixedPages.length}, got ${pages.length}`,
        );
    }

    for (const [pageIndex, page] of pages.entries()) {
        for (const { box, photo } of fixedPages[pageIndex].frames) {
            drawPhoto({ page, box, image: images.get(photo), fonts });
        }
    }

    return pages;
}
