import { buildArchive } from '../report/build-archive';
import { getArchiveFileName } from '../report/file-names';
import { runWithTemporaryPath } from '../storage/file-operations';

/** prepareArchive takes `onProgress`, and an AbortSignal `signal` that cancels. */
export function createArchiveActions({ services, storage, writer }) {
    const { fileStorage } = services;
    const { exportRepository, photoRepository } = storage;

    async function writeArchive(record, temporaryPath, options) {
        const summary = await buildArchive({
            ...options,
            record,
            loadPhoto: photoRepository.readOriginal,
            writeChunk: (chunk) =>
                fileStorage.appendBytes(temporaryPath, chunk),
        });
        const path = await exportRepository.addExport({
            recordId: record.id,
            type: 'archive',
            fileName: getArchiveFileName(record),
            temporaryPath,
        });

        return { path, ...summary };
    }

    /** Resolves with `{ path, photoCount, missingPhotoNumbers }`. */
    function prepareArchive(recordId, options) {
        return writer.enqueueTask(() =>
            runWithTemporaryPath(services, (temporaryPath) =>
                writeArchive(
                    writer.getRecord(recordId),
                    temporaryPath,
                    options,
                ),
            ),
        );
    }

    return { prepareArchive };
}
