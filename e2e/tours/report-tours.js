import { dirname } from 'node:path';
import {
    failService,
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

    const resumeWrites = await pauseService(app, 'fileStorage', 'appendBytes');
    const resumePrinter = await pauseService(app, 'printer', 'renderPdf');

    await app.pressButtons('Retry');
    await inspectScreen('building', 'Photo page 1 of 4');
    await resumeWrites();
    await inspectScreen('laying-out', 'Laying out the pages');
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
    await removeStoredFile(app, dirname(photos[1].filePath));
    await app.saveForm('Edit notes', { Notes: 'Wet road' });
    await failService(app, 'printer', 'printFile');
    await app.pressButtons('Preview report', 'Print');
    await app.waitForPreview();
    await inspectScreen('print-failed', 'smaller copy of 1 of them');
    await app.pressButtons('Back');
    await failPdfViewer(app);
    await app.pressButtons('Preview report');
    await inspectScreen('no-preview', 'No preview available');
    await failService(app, 'sharing', 'shareFile');
    await app.pressButtons('Share');
    await inspectScreen('share-failed', 'Sharing did not start');
}

export const REPORT_TOURS = { report: visitReport };
