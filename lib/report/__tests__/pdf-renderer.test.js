import { createPdfRenderer } from '../pdf-renderer';

jest.useFakeTimers();

function createHangingRenderer() {
    const printer = { renderPdf: jest.fn(() => new Promise(() => {})) };

    return {
        printer,
        renderPdf: createPdfRenderer(printer),
        controller: new AbortController(),
    };
}

test('rejects when the printer never answers', async () => {
    const { renderPdf, controller } = createHangingRenderer();
    const outcome = renderPdf('', controller.signal).catch(
        (error) => error.name,
    );

    await jest.runAllTimersAsync();

    expect(await outcome).toBe('TimeoutError');
});

test('rejects at once when it is cancelled during a print call', async () => {
    const { renderPdf, controller } = createHangingRenderer();
    const printJob = renderPdf('', controller.signal);

    await jest.advanceTimersByTimeAsync(1);
    controller.abort();

    await expect(printJob).rejects.toMatchObject({ name: 'AbortError' });
});

test('makes one print call at a time', async () => {
    const { printer, renderPdf, controller } = createHangingRenderer();

    Promise.allSettled([
        renderPdf('', controller.signal),
        renderPdf('', controller.signal),
    ]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(printer.renderPdf).toHaveBeenCalledTimes(1);
});
