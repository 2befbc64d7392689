import { pauseService } from '../support/stand-in-access';

async function visitReport(app, inspectScreen) {
    await app.pressControl('Load sample records');
    await app.setFault('Report fails');
    await app.pressButtons(/Complete/, 'Preview report');
    await inspectScreen('failed', 'Report could not be built');
    await app.setFault('Report fails', false);

    const resumePrinter = await pauseService(app, 'printer', 'renderPdf');

    await app.pressButtons('Retry');
    await inspectScreen('building');
    await resumePrinter();
    await app.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    await inspectScreen('preview');
    await app.pressButtons('Share full-size photos');
    await app.setFault('Disk full');
    await app.pressButtons('Share photos');
    await inspectScreen('archive-failed', 'Photos not shared');
}

export const REPORT_TOURS = { report: visitReport };
