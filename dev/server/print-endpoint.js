const { json } = require('node:stream/consumers');
const { launchChromium, printHtml } = require('./chromium');
const { isWebKitSelected, printWithWebKit } = require('./webkit');

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

let browserPromise;

// Some browser views send no Origin header with a same-origin request.
function isAllowedRequest({ headers: { host, origin } }) {
    const isForeignOrigin = origin !== undefined && origin !== `http://${host}`;

    return LOOPBACK_HOST.test(host) && !isForeignOrigin;
}

async function renderPdf(pdfRequest) {
    if (isWebKitSelected()) {
        return printWithWebKit(pdfRequest);
    }

    browserPromise ??= launchChromium();

    return printHtml(await browserPromise, pdfRequest.html);
}

async function handlePrintRequest(request, response) {
    if (!isAllowedRequest(request)) {
        response.writeHead(403).end('Origin must be this development server');

        return;
    }

    try {
        const pdf = await renderPdf(await json(request));

        response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
        console.error(error);
        response.writeHead(500).end(error.message);
    }
}

/** Wraps Metro's middleware with POST /print-to-file, which takes a PdfRequest. */
function addPrintEndpoint(metroMiddleware) {
    return (request, response, next) =>
        request.method === 'POST' && request.url === '/print-to-file'
            ? handlePrintRequest(request, response)
            : metroMiddleware(request, response, next);
}

module.exports = { addPrintEndpoint };
