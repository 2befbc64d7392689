import { listFilePaths, searchDisk } from '../../../test/fakes/disk';
import { truncateKey } from '../../../test/fakes/disk-damage';
import { createExportOptions, launchStore } from '../../../test/launch-store';

const TEXT = 'Private remark';

// Text in a PDF is compressed, so a search of the disk cannot find it.
function listExportPaths(disk) {
    return listFilePaths(disk).filter((path) => /\.(pdf|zip)$/.test(path));
}

// Each function stores TEXT, and resolves with the action that removes it.

async function addWitness({ actions, addListItem }, { id }) {
    const witness = await addListItem('witnesses', id, { statement: TEXT });

    actions.saveDraft(
        { editorName: 'Witness', recordId: id, itemId: witness.id },
        TEXT,
    );

    return () => actions.deleteListItem('witnesses', witness);
}

async function addNotes({ actions }, { id }) {
    await actions.updateRecord(id, { notes: `Wet road. ${TEXT}` });

    return () => actions.updateRecord(id, { notes: 'Wet road.' });
}

async function addRetakenCaption({ actions, createShot, getRecord }, record) {
    await actions.saveListItem('photos', record.photos[0], { caption: TEXT });

    const photo = await actions.retakePhoto(
        getRecord(record.id).photos[0],
        createShot(),
    );

    return () => actions.saveListItem('photos', photo, { caption: '' });
}

test.each([
    ['a deleted witness', addWitness],
    ['shortened notes', addNotes],
    ["a retaken photo's cleared caption", addRetakenCaption],
])('nothing on the disk keeps the text of %s', async (_, addText) => {
    const app = await launchStore();
    const record = await app.addRecord({ steps: ['damage'] });
    const removeText = await addText(app, record);

    await app.buildReport(record.id);
    await app.actions.prepareArchive(record.id, createExportOptions());
    await removeText();

    expect(searchDisk(app.phone.disk, TEXT)).toEqual([]);
    expect(listExportPaths(app.phone.disk)).toEqual([]);
});

test('nothing on the disk keeps a cleared profile field', async () => {
    const { actions, phone } = await launchStore();

    await actions.saveProfile({ address: TEXT });
    await actions.saveProfile({ address: '' });

    expect(searchDisk(phone.disk, TEXT)).toEqual([]);
});

test('damaged text is deleted with its record', async () => {
    const { addRecord, phone, relaunch } = await launchStore();
    const { id } = await addRecord({ notes: TEXT });

    truncateKey(phone.disk, `record:${id}`);
    await (await relaunch()).actions.deleteRecord(id);

    expect(searchDisk(phone.disk, TEXT)).toEqual([]);
});

test('a launch removes a stale PDF, on a full disk too', async () => {
    const { actions, addRecord, buildReport, phone } = await launchStore();
    const { id } = await addRecord();

    await buildReport(id);
    await actions.updateRecord(id, { notes: 'Wet road' });
    phone.disk.isFull = true;
    await launchStore(phone);

    expect(listExportPaths(phone.disk)).toEqual([]);
});
