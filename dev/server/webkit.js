const { execFile } = require('node:child_process');
const { mkdtemp, readFile, rm, writeFile } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { promisify } = require('node:util');

const SCRIPT_PATH = join(__dirname, 'webkit-print.mjs');

// The script selects GTK's file printer by its English name.
const GTK_ENVIRONMENT = { GTK_PRINT_BACKENDS: 'file', LC_ALL: 'C.UTF-8' };

function isWebKitSelected() {
    return process.env.PRINT_ENGINE === 'webkit';
}

/** Prints a PdfRequest with WebKitGTK, and resolves with the PDF's bytes. */
async function printWithWebKit({ html, width, height }) {
    const directory = await mkdtemp(join(tmpdir(), 'scenekeep-'));
    const htmlPath = join(directory, 'input.html');
    const pdfPath = join(directory, 'output.pdf');

    try {
        await writeFile(htmlPath, html);
        await promisify(execFile)(
            'gjs',
            ['-m', SCRIPT_PATH, htmlPath, pdfPath, width, height],
            { env: { ...process.env, ...GTK_ENVIRONMENT } },
        );

        return await readFile(pdfPath);
    } finally {
        await rm(directory, { recursive: true });
    }
}

module.exports = { isWebKitSelected, printWithWebKit };
