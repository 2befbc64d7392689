import { listFilePaths } from '../../../test/fakes/disk';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { readZipEntries } from '../../../test/read-zip';

/** Launches the store with one record, which has a photo for each of `steps`. */
export async function launchWithPhotos(steps, phone) {
    const app = await launchStore(phone);
    const record = await app.addRecord({ steps });

    async function buildArchive({ recordId = record.id, ...options } = {}) {
        const archive = await app.actions.prepareArchive(
            recordId,
            createExportOptions(options),
        );
        const entries = readZipEntries(
            await app.phone.fileStorage.readBytes(archive.path),
        );

        return { ...archive, entries, names: entries.map(({ name }) => name) };
    }

    /** Finished and partial ZIPs. */
    function listArchivePaths() {
        return listFilePaths(app.phone.disk).filter((path) =>
            /^temporary\/|\.zip$/.test(path),
        );
    }

    return { ...app, buildArchive, listArchivePaths, record };
}
