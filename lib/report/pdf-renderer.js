import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { throwIfAborted } from './cancellation';
import { PAGE } from './page-layout';

const PRINT_TIMEOUT_MS = 60_000;

/** expo-print has no timeout or cancellation, and hangs on concurrent calls. */
export function createPdfRenderer(printer) {
    const enqueuePrint = pLimit(1);

    return function renderPdf(html, signal) {
        const printJob = enqueuePrint(() => {
            throwIfAborted(signal);

            return pTimeout(printer.renderPdf({ html, ...PAGE }), {
                milliseconds: PRINT_TIMEOUT_MS,
            });
        });

        return pTimeout(printJob, { milliseconds: Infinity, signal });
    };
}
