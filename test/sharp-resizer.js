import sharp from 'sharp';

// A phone resizes on one thread, with no cache of decoded images.
sharp.concurrency(1);
sharp.cache(false);

export async function resizeJpeg(bytes, { maxLongEdge, quality }) {
    const { data, info } = await sharp(bytes, { autoOrient: true })
        .resize(maxLongEdge, maxLongEdge, {
            fit: 'inside',
            withoutEnlargement: true,
            // A phone decodes the whole image before it scales it.
            fastShrinkOnLoad: false,
        })
        .jpeg({ quality: Math.round(quality * 100), optimiseCoding: false })
        .toBuffer({ resolveWithObject: true });

    return { bytes: data, width: info.width, height: info.height };
}

/** A real ImageResizer for Node. A camera image is a buffer of JPEG bytes. */
export function createSharpResizer(fileStorage) {
    async function saveJpeg({ source, outputPath, ...format }) {
        const sourceBytes =
            typeof source === 'string'
                ? await fileStorage.readBytes(source)
                : source;
        const { bytes, ...size } = await resizeJpeg(sourceBytes, format);

        await fileStorage.writeBytes(outputPath, bytes);

        return size;
    }

    return { saveJpeg };
}
