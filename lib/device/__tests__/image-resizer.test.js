import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { ImageDecodeError } from '../../domain/errors';
import { clearCaches } from '../caches';
import { imageResizer } from '../image-resizer';
import {
    createFile,
    DATA_DIRECTORY_URI,
    listFileNames,
    resetFileSystem,
    throwDiskFullError,
} from './mock-file-system';

jest.mock('expo-image', () => ({
    Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
    ...jest.requireActual('expo-image-manipulator'),
    ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: jest.fn() },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const OUTPUT_PATH = 'records/a/output.jpg';
const STORED_PHOTO_SIZE = { height: 2560, width: 1920 };

const retainedObjects = new Set();
const writeCacheFile = jest.fn(() =>
    createFile(Paths.cache, 'ImageManipulator/a.jpg', JPEG_BYTES),
);

function createSharedObject(members) {
    const sharedObject = {
        ...members,
        release: () => retainedObjects.delete(sharedObject),
    };

    retainedObjects.add(sharedObject);

    return sharedObject;
}

function createImageRef({ height, width }) {
    return createSharedObject({
        height,
        width,
        async saveAsync(options) {
            return { height, uri: writeCacheFile(options).uri, width };
        },
    });
}

function loadSize(source) {
    if (typeof source !== 'string') {
        return source;
    }

    if (!new File(source).exists) {
        throw new Error(`Could not load the image: ${source}`);
    }

    return STORED_PHOTO_SIZE;
}

// As in the native context, a load error surfaces only in renderAsync.
function createContext(source) {
    let targetSize;

    return createSharedObject({
        renderAsync: async () => createImageRef(targetSize ?? loadSize(source)),
        resize(size) {
            targetSize = size;
        },
    });
}

function savePicture(size = { height: 4032, width: 3024 }) {
    return saveSource(createSharedObject(size), 2560);
}

function saveSource(source, maxLongEdge) {
    return imageResizer.saveJpeg({
        maxLongEdge,
        outputPath: OUTPUT_PATH,
        quality: 0.8,
        source,
    });
}

function readOutputBytes() {
    return new File(DATA_DIRECTORY_URI, OUTPUT_PATH).bytes();
}

beforeEach(() => {
    resetFileSystem();
    retainedObjects.clear();
    ImageManipulator.manipulate.mockImplementation(createContext);
});

test.each([
    [3024, 4032, 1920, 2560],
    [6000, 4000, 2560, 1707],
    [2560, 1920, 2560, 1920],
    [640, 480, 640, 480],
    [9000, 1, 2560, 1],
])(
    'saves %i x %i pixels as %i x %i',
    async (width, height, expectedWidth, expectedHeight) => {
        const size = await savePicture({ height, width });

        expect(size).toEqual({ height: expectedHeight, width: expectedWidth });
    },
);

test('encodes a JPEG at the requested quality', async () => {
    await savePicture();

    expect(writeCacheFile).toHaveBeenLastCalledWith({
        compress: 0.8,
        format: 'jpeg',
    });
});

test('moves the JPEG from the cache to outputPath', async () => {
    await savePicture();

    expect(await readOutputBytes()).toEqual(JPEG_BYTES);
    expect(listFileNames(Paths.cache)).toEqual([]);
});

test('keeps its JPEG when the caches are cleared before the move', async () => {
    writeCacheFile.mockImplementationOnce(() => {
        const cacheFile = writeCacheFile();

        clearCaches();

        return cacheFile;
    });

    await savePicture();

    expect(await readOutputBytes()).toEqual(JPEG_BYTES);
});

test('replaces a file at outputPath', async () => {
    createFile(DATA_DIRECTORY_URI, OUTPUT_PATH);

    await savePicture();

    expect(await readOutputBytes()).toEqual(JPEG_BYTES);
});

test('reads a source path from the data directory', async () => {
    createFile(DATA_DIRECTORY_URI, 'photo.jpg');

    const size = await saveSource('photo.jpg', 800);

    expect(size).toEqual({ height: 800, width: 600 });
});

test('rejects with ImageDecodeError when the source is missing', async () => {
    await expect(saveSource('missing.jpg', 800)).rejects.toThrow(
        ImageDecodeError,
    );
});

test('rejects with the write error when the disk is full', async () => {
    writeCacheFile.mockImplementationOnce(throwDiskFullError);

    await expect(savePicture()).rejects.toThrow('No space left');
});

test('removes the cache file when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(
        throwDiskFullError,
    );

    await expect(savePicture()).rejects.toThrow();

    expect(listFileNames(Paths.cache)).toEqual([]);
});

test('releases every native object after a success', async () => {
    await savePicture();

    expect(retainedObjects.size).toBe(0);
});

test('releases every native object after a failure', async () => {
    writeCacheFile.mockImplementationOnce(throwDiskFullError);

    await expect(savePicture()).rejects.toThrow();

    expect(retainedObjects.size).toBe(0);
});

test("saves a picked photo from the picker's cache", async () => {
    const { uri } = createFile(Paths.cache, 'ImagePicker/a.heic');

    await saveSource({ fileUri: uri }, 2560);

    expect(await readOutputBytes()).toEqual(JPEG_BYTES);
});
