import { readStoredRecords } from '../../test/fakes/disk';
import {
    fillFields,
    getButton,
    getStoredRecord,
    pressButtons,
    pressRepeatedly,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
    renderReportPreview,
} from '../../test/render-app';

test('start creates one record', async () => {
    const phone = await renderApp();

    await pressRepeatedly('I had an accident');

    expect(readStoredRecords(phone.disk)).toHaveLength(1);
});

test('the shutter takes one photo', async () => {
    const phone = await renderFirstCaptureStep();

    await pressRepeatedly('Take photo');

    expect(phone.camera.takePicture).toHaveBeenCalledTimes(1);
});

test('Save adds one witness and closes one screen', async () => {
    const phone = await renderRecordDetail();

    await pressButtons('Add a witness');
    await fillFields({ Name: 'Priya Nair' });
    await pressRepeatedly('Save');

    expect(getStoredRecord(phone).witnesses).toHaveLength(1);
    expect(getButton('Preview report')).toBeVisible();
});

test('Share opens one share sheet', async () => {
    const phone = await renderReportPreview();

    await pressRepeatedly('Share');

    expect(phone.sharing.shareFile.mock.calls).toEqual([
        [getStoredRecord(phone).pdfPath, 'application/pdf'],
    ]);
});

test('Print opens one print dialog', async () => {
    const phone = await renderReportPreview();
    const printFile = jest.spyOn(phone.printer, 'printFile');

    await pressRepeatedly('Print');

    expect(printFile.mock.calls).toEqual([[getStoredRecord(phone).pdfPath]]);
});
