import pLimit from 'p-limit';
import { awaitBestEffort } from '../domain/errors';
import { getReportPhotos } from '../domain/photos';
import { isPdfCurrent } from '../domain/record';
import { buildReport } from '../report/build-report';
import { throwIfAborted } from '../report/cancellation';
import { getReportFileName } from '../report/file-names';
import { getPaperSize } from '../report/paper';
import { createPdfRenderer } from '../report/pdf-renderer';
import { runWithTemporaryPath } from '../storage/file-operations';
import { createReportCopyScheduler } from './report-copy-scheduler';
import { createReportPhotos } from './report-photos';

/** `signal` is an AbortSignal that cancels the action. */
export function createReportActions({
    queue,
    services,
    storage,
    store,
    writer,
}) {
    const { clock, fileStorage, printer, region } = services;
    const { exportRepository } = storage;

    // On Android, a resize can trigger garbage collection of a printing WebView.
    const runExclusively = pLimit(1);
    const renderPdf = createPdfRenderer(printer, runExclusively);
    const { findLostOriginals, loadCopy, prepareCopy } = createReportPhotos({
        queue,
        runExclusively,
        storage,
    });
    const copyScheduler = createReportCopyScheduler({
        prepareCopy,
        services,
        store,
    });

    async function isPdfFileComplete({ pdfPath, pdfSummary }) {
        return (
            (await fileStorage.exists(pdfPath)) &&
            (await fileStorage.getByteCount(pdfPath)) === pdfSummary.byteCount
        );
    }

    /** True when a photo that the PDF lacks has become readable again. */
    async function hasRecoveredPhoto(record, signal) {
        const omittedPhotos = getReportPhotos(record).filter(({ number }) =>
            record.pdfSummary.missingPhotoNumbers.includes(number),
        );
        const lostPhotos = await findLostOriginals(omittedPhotos, signal);

        return lostPhotos.length < omittedPhotos.length;
    }

    async function canReusePdf(record, signal) {
        return (
            isPdfCurrent(record) &&
            // A PDF of storage format 1 has another file name, and is rebuilt.
            record.pdfPath.endsWith(getReportFileName(record)) &&
            (await isPdfFileComplete(record)) &&
            !(await hasRecoveredPhoto(record, signal))
        );
    }

    async function commitPdf(record, { pdfBuiltAt, summary, temporaryPath }) {
        // A stale PDF could hold a deleted photo.
        if (writer.getRecord(record.id).revision !== record.revision) {
            await fileStorage.remove(temporaryPath);

            return;
        }

        const pdfPath = await exportRepository.addExport({
            recordId: record.id,
            type: 'report',
            fileName: getReportFileName(record),
            temporaryPath,
        });

        try {
            await writer.commitPdfFields(record.id, {
                pdfPath,
                pdfBuiltAt,
                pdfSummary: { revision: record.revision, ...summary },
            });
        } catch (error) {
            await awaitBestEffort(services, fileStorage.remove(pdfPath));
            throw error;
        }
    }

    function rebuildPdf(record, { onProgress, signal }) {
        return runWithTemporaryPath(services, async (temporaryPath) => {
            const pdfBuiltAt = clock.getTimestamp();
            const summary = await buildReport({
                record,
                builtAt: pdfBuiltAt,
                paperSize: getPaperSize(region.getRegionCode()),
                loadPhoto: loadCopy,
                renderPdf,
                writeChunk: (chunk) =>
                    fileStorage.appendBytes(temporaryPath, chunk),
                onProgress,
                signal,
            });

            await queue.enqueueTask(() => {
                throwIfAborted(signal);

                return commitPdf(record, {
                    pdfBuiltAt,
                    summary,
                    temporaryPath,
                });
            });
        });
    }

    /** Resolves once the record's pdfPath is current, building when needed. */
    async function prepareReport(recordId, options) {
        const record = writer.getRecord(recordId);

        if (!(await canReusePdf(record, options.signal))) {
            await rebuildPdf(record, options);
        }

        // The record can have changed during the check or the build.
        while (!isPdfCurrent(writer.getRecord(recordId))) {
            await rebuildPdf(writer.getRecord(recordId), options);
        }
    }

    /**
     * Resolves with the number of each photo whose original is missing or
     * damaged. A build cannot tell, because it reads the cached copies.
     */
    async function findLostPhotoNumbers(recordId, { signal }) {
        const photos = getReportPhotos(writer.getRecord(recordId));
        const lostPhotos = await findLostOriginals(photos, signal);

        return lostPhotos.map(({ number }) => number);
    }

    return { ...copyScheduler, findLostPhotoNumbers, prepareReport };
}
