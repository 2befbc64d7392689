import sharp from 'sharp';

/** A real ImageResizer for Node. A camera image is a buffer of JPEG bytes. */
export function createSharpResizer(fileStorage) {
    async function saveJpeg({ source, outputPath, maxLongEdge, quality }) {
        const bytes =
            typeof source === 'string'
                ? await fileStorage.readBytes(source)
                : source;
        const { data, info } = await sharp(bytes, { autoOrient: true })
            .resize(maxLongEdge, maxLongEdge, {
                fit: 'inside',
                withoutEnlargement: true,
                // A phone decodes the whole image before it scales it.
                fastShrinkOnLoad: false,
            })
            .jpeg({ quality: Math.round(quality * 100), optimiseCoding: false })
            .toBuffer({ resolveWithObject: true });

        await fileStorage.writeBytes(outputPath, data);

        return { width: info.width, height: info.height };
    }

    return { saveJpeg };
}
