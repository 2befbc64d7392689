import pTimeout from 'p-timeout';
import { PrintError } from '../domain/errors';
import { rejectOnAbort, throwIfAborted } from './cancellation';
import { CONTENT_SIZE } from './page-layout';
import { retryOnce } from './retry';

const PRINT_TIMEOUT_MS = 60_000;

/**
 * expo-print has no timeout or cancellation, and hangs on concurrent calls.
 * `runExclusively` runs one task at a time.
 */
export function createPdfRenderer(printer, runExclusively) {
    function printHtml(html, signal) {
        throwIfAborted(signal);

        return pTimeout(printer.renderPdf({ html, ...CONTENT_SIZE }), {
            milliseconds: PRINT_TIMEOUT_MS,
            message: new PrintError(
                `renderPdf exceeded ${PRINT_TIMEOUT_MS} ms`,
            ),
        });
    }

    return function renderPdf(html, signal) {
        // Android can garbage-collect the WebView of a print in progress.
        const printJob = runExclusively(() =>
            retryOnce(() => printHtml(html, signal)),
        );

        // A canceled build must remove its partial PDF without waiting.
        return rejectOnAbort(printJob, signal);
    };
}
