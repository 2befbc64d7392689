import { removeEntries } from './file-operations';
import { getRecordPath, NAME_PREFIXES } from './paths';

function isArchiveName(name) {
    return name.startsWith(NAME_PREFIXES.archive);
}

/** An export is a file built for sharing: a PDF report or a ZIP archive. */
export function createExportRepository({ crypto, fileStorage }) {
    /**
     * Moves a finished file into its record, and resolves with its new path.
     * Each export gets its own directory, so that it can keep a readable
     * fileName without replacing a file that another app is still reading.
     */
    async function addExport({ recordId, type, fileName, temporaryPath }) {
        const directoryName = NAME_PREFIXES[type] + crypto.createId();
        const path = getRecordPath(recordId, directoryName, fileName);

        await fileStorage.move(temporaryPath, path);

        return path;
    }

    async function removeArchives(recordId) {
        const directory = getRecordPath(recordId);
        const names = await fileStorage.listNames(directory);

        await removeEntries(
            fileStorage,
            directory,
            names.filter(isArchiveName),
        );
    }

    return { addExport, removeArchives };
}
