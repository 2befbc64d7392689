import { createHash } from 'node:crypto';

export function computeSha256(bytes) {
    return createHash('sha256').update(bytes).digest('hex');
}
