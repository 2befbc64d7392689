import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

async function computeSha256(bytes) {
    const hashBuffer = await digest(CryptoDigestAlgorithm.SHA256, bytes);

    return Array.from(new Uint8Array(hashBuffer), (byte) =>
        byte.toString(16).padStart(2, '0'),
    ).join('');
}

export const crypto = { computeSha256, createId: randomUUID };
