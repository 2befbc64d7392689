import { createExportOptions, launchStore } from '../../../test/launch-store';

/** Launches a store with one record, and a picker that returns `selection`. */
export async function setUpImport(selection, recordOptions) {
    const app = await launchStore();
    const { id: recordId } = await app.addRecord(recordOptions);

    app.phone.photoPicker.selection = selection;

    return {
        ...app,
        recordId,
        getPhotos: () => app.getRecord(recordId).photos,
        importPhotos: (options) =>
            app.actions.importPhotos(recordId, createExportOptions(options)),
    };
}
