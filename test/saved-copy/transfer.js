import { createFakePickedFile } from '../fakes/file-picker';
import { createExportOptions, launchStore } from '../launch-store';

// `app` is a result of launchStore.

/** Resolves with the bytes of the record's saved copy. */
export async function saveCopy({ actions, phone }, recordId) {
    const { path } = await actions.prepareSavedCopy(
        recordId,
        createExportOptions(),
    );

    return phone.fileStorage.readBytes(path);
}

export function stageCopy({ actions, phone }, bytes, options) {
    return actions.stageSavedCopy(
        createFakePickedFile(phone, bytes),
        createExportOptions(options),
    );
}

/** Opens and adds a saved copy, and resolves with the restored record. */
export async function restoreCopy(app, bytes) {
    const stagedCopy = await stageCopy(app, bytes);

    await app.actions.addStagedCopy(stagedCopy);

    return app.getRecord(stagedCopy.record.id);
}

export async function restoreOnNewPhone(bytes) {
    return restoreCopy(await launchStore(), bytes);
}

/** Resolves with a new phone's `app`, its one `record`, and the copy's `bytes`. */
export async function createSavedCopy(
    recordOptions = { steps: ['scene_wide', 'damage'] },
) {
    const app = await launchStore();
    const record = await app.addRecord(recordOptions);

    return { app, record, bytes: await saveCopy(app, record.id) };
}

/** Everything but the fields that describe the record on one phone. */
export function getPortableFields(record) {
    const { pdfBuiltAt, pdfPath, pdfSummary, restoredAt, revision, ...fields } =
        record;

    return fields;
}

/** Resolves with the checksum of each photo's stored file. */
export function readPhotoChecksums({ phone }, { photos }) {
    return Promise.all(
        photos.map(async ({ filePath }) =>
            phone.crypto.computeSha256(
                await phone.fileStorage.readBytes(filePath),
            ),
        ),
    );
}
