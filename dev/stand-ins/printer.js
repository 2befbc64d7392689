import { showSystemRequest, useFaults } from '../controls';
import { getBlob } from './file-storage';

async function renderPdf({ html }) {
    if (useFaults.getState().isReportFailing) {
        throw new Error('Cannot render a PDF: "Report fails" is on');
    }

    const response = await fetch('/print-to-file', {
        method: 'POST',
        body: html,
    });

    if (!response.ok) {
        throw new Error(`Print endpoint returned status ${response.status}`);
    }

    return new Uint8Array(await response.arrayBuffer());
}

async function printFile(path) {
    const frame = Object.assign(document.createElement('iframe'), {
        src: URL.createObjectURL(getBlob(path, 'application/pdf')),
        hidden: true,
        onload: () => frame.contentWindow.print(),
    });

    document.body.append(frame);
    showSystemRequest('Print dialog', path.split('/').at(-1));
}

export const printer = { printFile, renderPdf };
