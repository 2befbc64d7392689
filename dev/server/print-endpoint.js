const { text } = require('node:stream/consumers');
const { launchChromium, printHtml } = require('./chromium');

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

let browserPromise;

function isFromOwnPage({ headers: { host, origin } }) {
    return LOOPBACK_HOST.test(host) && origin === `http://${host}`;
}

async function handlePrintRequest(request, response) {
    if (!isFromOwnPage(request)) {
        response.writeHead(403).end('Origin must be this development server');

        return;
    }

    try {
        browserPromise ??= launchChromium();

        const pdf = await printHtml(await browserPromise, await text(request));

        response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
        console.error(error);
        response.writeHead(500).end(error.message);
    }
}

/** Wraps Metro's middleware with POST /print-to-file: HTML in, PDF out. */
function addPrintEndpoint(metroMiddleware) {
    return (request, response, next) =>
        request.method === 'POST' && request.url === '/print-to-file'
            ? handlePrintRequest(request, response)
            : metroMiddleware(request, response, next);
}

module.exports = { addPrintEndpoint };
