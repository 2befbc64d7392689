import { PDFDocument } from '@cantoo/pdf-lib';

/** Prints one empty page for each section element. */
export function createFakePrinter() {
    return {
        async renderPdf({ html, width, height }) {
            const pdf = await PDFDocument.create();

            html.match(/<section\b/g).forEach(() =>
                pdf.addPage([width, height]),
            );

            // Compressing object streams would only slow the tests.
            return pdf.save({ useObjectStreams: false });
        },

        printFile: async () => {},
    };
}
