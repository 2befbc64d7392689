const RENDER_SCALE = 1.5;

async function openPdf(url) {
    // Loading the worker module makes PDF.js run on the main thread.
    await import('pdfjs-dist/legacy/build/pdf.worker.mjs');

    const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');

    return getDocument({ url, verbosity: 0 }).promise;
}

async function renderPage(pdf, pageNumber) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
        role: 'img',
        ariaLabel: `Page ${pageNumber} of ${pdf.numPages}`,
    });

    await page.render({ canvas, viewport }).promise;

    return canvas;
}

/** Appends one canvas to `container` for each page of the PDF at `url`. */
export async function renderPages(url, container) {
    const pdf = await openPdf(url);

    for (
        let pageNumber = 1;
        pageNumber <= pdf.numPages && container.isConnected;
        pageNumber++
    ) {
        container.append(await renderPage(pdf, pageNumber));
    }

    await pdf.destroy();
}
