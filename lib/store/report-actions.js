import { isPdfCurrent } from '../domain/record';
import { buildReport } from '../report/build-report';
import { throwIfAborted } from '../report/cancellation';
import { getReportFileName } from '../report/file-names';
import { createPdfRenderer } from '../report/pdf-renderer';
import { runWithTemporaryPath } from '../storage/file-operations';

/** prepareReport takes `onProgress`, and an AbortSignal `signal` that cancels. */
export function createReportActions({ services, storage, writer }) {
    const { clock, fileStorage, printer } = services;
    const { exportRepository, recordRepository, reducedCopyRepository } =
        storage;
    const renderPdf = createPdfRenderer(printer);

    async function hasCurrentPdf(recordId) {
        const { pdfPath } = writer.getRecord(recordId);
        const hasFile = pdfPath !== null && (await fileStorage.exists(pdfPath));

        return hasFile && isPdfCurrent(writer.getRecord(recordId));
    }

    function writePdf(record, bytes) {
        return runWithTemporaryPath(services, async (temporaryPath) => {
            await fileStorage.writeBytes(temporaryPath, bytes);

            return exportRepository.addExport({
                recordId: record.id,
                type: 'report',
                fileName: getReportFileName(record),
                temporaryPath,
            });
        });
    }

    // Not through commitChanges: a new revision would make this PDF stale.
    async function commitPdf(record, pdfBuiltAt, { bytes, ...summary }) {
        const pdfFields = {
            pdfPath: await writePdf(record, bytes),
            pdfBuiltAt,
            pdfSummary: { revision: record.revision, ...summary },
        };

        try {
            await recordRepository.writeRecord({ ...record, ...pdfFields });
        } catch (error) {
            await fileStorage.remove(pdfFields.pdfPath);
            throw error;
        }

        writer.publishRecord({ ...writer.getRecord(record.id), ...pdfFields });
        await writer.writeUnsavedRecords();
    }

    async function rebuildPdf(record, { onProgress, signal }) {
        const builtAt = clock.getTimestamp();
        const report = await buildReport({
            record,
            builtAt,
            loadPhoto: (photo, format) =>
                writer.enqueueTask(() =>
                    reducedCopyRepository.loadReducedCopy(photo, format),
                ),
            renderPdf,
            onProgress,
            signal,
        });

        await writer.enqueueTask(async () => {
            throwIfAborted(signal);

            // A stale PDF is never written: it could hold a deleted photo.
            if (writer.getRecord(record.id).revision === record.revision) {
                await commitPdf(record, builtAt, report);
            }
        });
    }

    /** Resolves once the record's pdfPath is current, building when needed. */
    async function prepareReport(recordId, options) {
        if (await hasCurrentPdf(recordId)) {
            return;
        }

        do {
            await rebuildPdf(writer.getRecord(recordId), options);
        } while (!isPdfCurrent(writer.getRecord(recordId)));
    }

    return { prepareReport };
}
