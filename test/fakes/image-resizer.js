import { ImageDecodeError } from '../../lib/domain/errors';

export const UNDECODABLE_IMAGE = { content: 'undecodable' };

let imageCount = 0;

/** A camera image whose JPEG differs from that of every other one. */
export function createFakeImage() {
    imageCount += 1;

    return { content: `image ${imageCount}` };
}

/** The markers of a 40 × 30 JPEG around `content`, with no pixel data. */
export function createFakeJpeg(content) {
    return Buffer.concat([
        Buffer.from('ffd8ffc0001108001e002803', 'hex'),
        Buffer.from(content),
        Buffer.from('ffd9', 'hex'),
    ]);
}

export function createFakeImageResizer(fileStorage) {
    return {
        async saveJpeg({ source, outputPath }) {
            if (source === UNDECODABLE_IMAGE) {
                throw new ImageDecodeError('source is UNDECODABLE_IMAGE');
            }

            await fileStorage.writeBytes(
                outputPath,
                createFakeJpeg(source.content ?? source),
            );

            return { width: 40, height: 30 };
        },
    };
}
