import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { addPrintEndpoint } from '../dev/server/print-endpoint';
import { CONTENT_SIZE } from '../lib/report/page-layout';

const data = { html: '<p>Report</p>', ...CONTENT_SIZE };

test('the print endpoint accepts a request with no Origin', async ({
    request,
}) => {
    const response = await request.post('/print-to-file', { data });

    expect(response.status()).toBe(200);
});

test('the development server refuses a print from another port', async ({
    request,
}) => {
    const response = await request.post('/print-to-file', {
        data,
        headers: { origin: 'http://localhost' },
    });

    expect(response.status()).toBe(403);
});

// On its own server, because Expo's middleware would refuse the request first.
test('the print endpoint refuses a foreign Origin', async ({ request }) => {
    const server = createServer(addPrintEndpoint()).listen(0, '127.0.0.1');

    await once(server, 'listening');

    const response = await request
        .post(`http://127.0.0.1:${server.address().port}/print-to-file`, {
            data,
            headers: { origin: 'https://example.com' },
        })
        .finally(() => server.close());

    expect(response.status()).toBe(403);
});
