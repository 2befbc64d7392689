import { crypto } from '../crypto';

jest.mock('expo-crypto', () => {
    const { subtle } = require('node:crypto');

    return {
        ...jest.requireActual('expo-crypto'),
        digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    };
});

test('computeSha256 resolves with zero-padded lower-case hexadecimal', async () => {
    const hash = await crypto.computeSha256(new TextEncoder().encode('abc'));

    expect(hash).toBe(
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
});
