import { PrintError } from '../../lib/domain/errors';
import { showSystemRequest, useFaults } from '../controls';
import { fileStorage } from './file-storage';
import { renderPages } from './pdf-pages';

const PRINT_STYLESHEET = `
@page { margin: 0; }
body { margin: 0; }
canvas { display: block; height: 100vh; margin: auto; }
`;

async function renderPdf(request) {
    if (useFaults.getState().isReportFailing) {
        throw new PrintError('Cannot render a PDF: "Report fails" is on');
    }

    const response = await fetch('/print-to-file', {
        method: 'POST',
        body: JSON.stringify(request),
    });

    if (!response.ok) {
        throw new Error(`Print endpoint returned status ${response.status}`);
    }

    return new Uint8Array(await response.arrayBuffer());
}

// Headless Chromium crashes when a frame that shows a PDF itself is printed.
async function printFile(path) {
    const frame = document.body.appendChild(document.createElement('iframe'));
    const { body } = frame.contentDocument;

    frame.hidden = true;
    body.innerHTML = `<style>${PRINT_STYLESHEET}</style>`;
    showSystemRequest('Print dialog', path.split('/').at(-1));
    await renderPages(fileStorage.getUri(path), body);
    frame.contentWindow.print();
    frame.remove();
}

export const printer = { printFile, renderPdf };
