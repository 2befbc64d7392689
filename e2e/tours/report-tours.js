import {
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

function failPdfViewer({ page }) {
    return page.evaluate(() => {
        window.scenekeepServices.PdfViewer = function FailingViewer({
            onError,
        }) {
            setTimeout(onError);

            return null;
        };
    });
}

async function visitReport(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.setFault('Disk full');
    await app.pressButtons(/Complete/, 'Preview report');
    await inspectScreen('disk-full', 'Free some space');
    await app.setFault('Disk full', false);
    await app.setFault('Report fails');
    await app.pressButtons('Retry');
    await inspectScreen('failed', 'Keep the app open');
    await app.setFault('Report fails', false);

    const resumePrinter = await pauseService(app, 'printer', 'renderPdf');

    await app.pressButtons('Retry');
    await inspectScreen('building');
    await resumePrinter();
    await app.waitForPreview();
    await inspectScreen('preview');

    const { photos } = (await readStoredRecords(app)).find(
        ({ status }) => status === 'complete',
    );

    await removeStoredFile(app, photos.at(-1).filePath);
    await app.pressButtons('Back', 'Preview report');
    await app.waitForPreview();
    await inspectScreen('lost-original', 'Photo 7 is missing or damaged');
    await app.pressButtons('Back');
    await failPdfViewer(app);
    await app.pressButtons('Preview report');
    await inspectScreen('no-preview', 'No preview available');
}

export const REPORT_TOURS = { report: visitReport };
