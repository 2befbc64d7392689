import { ImageDecodeError } from '../../lib/domain/errors';
import { fileStorage, getBlob } from './file-storage';

async function decodeImage(blob) {
    try {
        return await createImageBitmap(blob);
    } catch (cause) {
        throw new ImageDecodeError(`Cannot decode ${blob.size} bytes`, {
            cause,
        });
    }
}

/** Decoding applies the EXIF orientation, and a canvas writes no metadata. */
export async function encodeJpeg(blob, { maxLongEdge, quality }) {
    const bitmap = await decodeImage(blob);
    const scale = Math.min(
        1,
        maxLongEdge / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');

    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    return {
        jpeg: await canvas.convertToBlob({ type: 'image/jpeg', quality }),
        width,
        height,
    };
}

export const imageResizer = {
    async saveJpeg({ source, outputPath, ...format }) {
        const blob = typeof source === 'string' ? getBlob(source) : source;
        const { jpeg, width, height } = await encodeJpeg(blob, format);

        await fileStorage.writeBytes(outputPath, jpeg);

        return { width, height };
    },
};
