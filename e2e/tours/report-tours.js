import {
    pauseService,
    readStoredRecords,
    removeStoredFile,
} from '../support/stand-in-access';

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
    await app.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    await inspectScreen('preview');

    const { photos } = (await readStoredRecords(app)).find(
        ({ status }) => status === 'complete',
    );

    await removeStoredFile(app, photos.at(-1).filePath);
    await app.pressButtons('Back', 'Preview report');
    await app.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    await inspectScreen('lost-original', 'Photo 7 is missing or damaged');
}

export const REPORT_TOURS = { report: visitReport };
