import { launchStore, repeatStep } from '../../../test/launch-store';

async function launchWithReport() {
    const app = await launchStore();
    const { id } = await app.addRecord({ steps: repeatStep('damage', 3) });

    return { app, record: await app.buildReport(id) };
}

test('an unchanged record reuses its PDF after a relaunch', async () => {
    const { app, record } = await launchWithReport();
    const relaunchedApp = await app.relaunch();

    const { pdfPath } = await relaunchedApp.buildReport(record.id);

    expect(pdfPath).toBe(record.pdfPath);
});

test.each([
    [
        'a note',
        ({ actions }, { id }) =>
            actions.updateRecord(id, { notes: 'Wet road' }),
    ],
    [
        'a caption',
        (app, { photos }) => app.editPhoto(photos[0], { caption: 'Door' }),
    ],
    [
        'a witness',
        (app, { id }) => app.addListItem('witnesses', id, { name: 'Priya' }),
    ],
    ['a new photo', (app, { id }) => app.takePhoto(id)],
    [
        'a deleted photo',
        ({ actions }, { photos }) => actions.deletePhoto(photos[0]),
    ],
    [
        'a lost PDF file',
        ({ phone }, { pdfPath }) => phone.fileStorage.remove(pdfPath),
    ],
])(
    '%s rebuilds the PDF, even after the clock moved backward',
    async (_, applyChange) => {
        const { app, record } = await launchWithReport();

        app.phone.clock.advanceSeconds(-3600);
        await applyChange(app, record);

        expect((await app.buildReport(record.id)).pdfPath).not.toBe(
            record.pdfPath,
        );
    },
);

test('a rebuild after a caption edit resizes nothing', async () => {
    const { app, record } = await launchWithReport();
    const saveJpeg = jest.spyOn(app.phone.imageResizer, 'saveJpeg');

    await app.editPhoto(record.photos[0], { caption: 'Door' });
    await app.buildReport(record.id);

    expect(saveJpeg).not.toHaveBeenCalled();
});

test('a superseded PDF stays on disk for an open print dialog', async () => {
    const { app, record } = await launchWithReport();

    await app.actions.updateRecord(record.id, { notes: 'Wet road' });
    await app.buildReport(record.id);

    expect(await app.phone.fileStorage.exists(record.pdfPath)).toBe(true);
});
