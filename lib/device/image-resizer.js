import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ImageDecodeError } from '../domain/errors';
import { retainResizeCache } from './caches';
import { createParentDirectory, getUri } from './data-directory';

// Both edges are explicit because Android truncates a derived edge and iOS
// leaves it fractional.
function getScaledSize({ height, width }, longEdge) {
    const scale = longEdge / Math.max(width, height);

    return {
        height: Math.max(1, Math.round(height * scale)),
        width: Math.max(1, Math.round(width * scale)),
    };
}

async function moveFromCache(cacheUri, outputPath) {
    try {
        await createParentDirectory(outputPath);
        await new File(cacheUri).move(new File(getUri(outputPath)), {
            overwrite: true,
        });
    } finally {
        // A moved File refers to its target, so the cleanup needs a new one.
        const cacheFile = new File(cacheUri);

        if (cacheFile.exists) {
            await cacheFile.delete();
        }
    }
}

/** Returns a file's URI, or the camera's native image. */
function toManipulatorSource(source) {
    return typeof source === 'string'
        ? getUri(source)
        : (source.fileUri ?? source);
}

async function saveJpeg({ maxLongEdge, outputPath, quality, source }) {
    const manipulatorSource = toManipulatorSource(source);
    let context;
    let decodedImage;
    let resizedImage;

    try {
        context = ImageManipulator.manipulate(manipulatorSource);
        decodedImage = await context.renderAsync().catch((cause) => {
            throw new ImageDecodeError(
                `Cannot decode the source for outputPath "${outputPath}"`,
                { cause },
            );
        });

        if (Math.max(decodedImage.width, decodedImage.height) > maxLongEdge) {
            context.resize(getScaledSize(decodedImage, maxLongEdge));
            resizedImage = await context.renderAsync();
        }

        const outputImage = resizedImage ?? decodedImage;
        const { height, uri, width } = await outputImage.saveAsync({
            compress: quality,
            format: SaveFormat.JPEG,
        });

        await moveFromCache(uri, outputPath);

        return { height, width };
    } finally {
        // Each object would retain its bitmap until garbage collection.
        resizedImage?.release();
        decodedImage?.release();
        context?.release();

        if (typeof manipulatorSource !== 'string') {
            manipulatorSource.release();
        }
    }
}

export const imageResizer = {
    saveJpeg: (request) => retainResizeCache(() => saveJpeg(request)),
};
