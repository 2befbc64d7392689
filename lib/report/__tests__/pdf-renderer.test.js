import pLimit from 'p-limit';
import { CancellationError, PrintError } from '../../domain/errors';
import { createPdfRenderer } from '../pdf-renderer';

const PDF_BYTES = new Uint8Array([1]);

jest.useFakeTimers();

function createPendingPromise() {
    return new Promise(() => {});
}

function createRenderer() {
    const printer = { renderPdf: jest.fn(async () => PDF_BYTES) };
    const controller = new AbortController();
    const renderPdf = createPdfRenderer(printer, pLimit(1));

    return {
        printer,
        controller,
        startPrint: () => renderPdf('<p></p>', controller.signal),
    };
}

test('requests only the content area, with no margins', async () => {
    const { printer, startPrint } = createRenderer();

    await startPrint();

    expect(printer.renderPdf).toHaveBeenCalledWith({
        html: '<p></p>',
        width: 513,
        height: 702,
    });
});

test.each([
    ['rejects', () => Promise.reject(new PrintError())],
    ['never settles', createPendingPromise],
])('retries a print call that %s', async (_, failPrint) => {
    const { printer, startPrint } = createRenderer();

    printer.renderPdf.mockImplementationOnce(failPrint);

    const printJob = startPrint();

    await jest.runAllTimersAsync();

    expect(await printJob).toBe(PDF_BYTES);
});

test('rejects when the retry times out too', async () => {
    const { printer, startPrint } = createRenderer();

    printer.renderPdf.mockImplementation(createPendingPromise);

    const outcome = startPrint().catch((error) => error);

    await jest.runAllTimersAsync();

    expect(await outcome).toBeInstanceOf(PrintError);
});

test('does not retry after a cancellation', async () => {
    const { printer, controller, startPrint } = createRenderer();

    printer.renderPdf.mockImplementationOnce(async () => {
        controller.abort();
        throw new PrintError();
    });

    await expect(startPrint()).rejects.toThrow(CancellationError);
});

test('makes one print call at a time', async () => {
    const { printer, startPrint } = createRenderer();

    printer.renderPdf.mockImplementation(createPendingPromise);
    Promise.allSettled([startPrint(), startPrint()]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(printer.renderPdf).toHaveBeenCalledTimes(1);
});
