import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { fileStorage } from '../file-storage';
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
jest.mock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const LARGE_BYTES = new Uint8Array(2_500_000).map((_, index) => index % 251);

beforeEach(() => {
    jest.clearAllMocks();
    resetFileSystem();
});

describe('data directory', () => {
    const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;
    const expectedExclusionCalls = Platform.select({
        android: [],
        ios: [['/mock/document/data']],
    });

    test('is the base of every URI', () => {
        expect(fileStorage.getUri('records/a/photo.jpg')).toBe(
            `${DATA_DIRECTORY_URI}/records/a/photo.jpg`,
        );
    });

    test('exists after prepareDataDirectory', async () => {
        await fileStorage.prepareDataDirectory();

        expect(await fileStorage.exists('')).toBe(true);
    });

    test('keeps its files when it is prepared again', async () => {
        await fileStorage.writeBytes('photo.jpg', BYTES);

        await fileStorage.prepareDataDirectory();

        expect(await fileStorage.listNames('')).toEqual(['photo.jpg']);
    });

    test('is excluded from iOS backups when it already exists', async () => {
        createFile(DATA_DIRECTORY_URI, 'photo.jpg');

        await fileStorage.prepareDataDirectory();

        expect(excludeFromBackupKey.mock.calls).toEqual(expectedExclusionCalls);
    });

    test('is excluded from iOS backups when a write creates it', async () => {
        await fileStorage.writeBytes('records/a/photo.jpg', BYTES);

        expect(excludeFromBackupKey.mock.calls).toEqual(expectedExclusionCalls);
    });
});

describe('reading', () => {
    test.each([
        ['records/photo.jpg', true],
        ['records', true],
        ['missing', false],
    ])('exists(%p) resolves with %p', async (path, expected) => {
        await fileStorage.writeBytes('records/photo.jpg', BYTES);

        expect(await fileStorage.exists(path)).toBe(expected);
    });

    test('listNames returns files and directories one level deep', async () => {
        await fileStorage.writeBytes('a/record.json', BYTES);
        await fileStorage.writeBytes('a/photos/photo.jpg', BYTES);

        const names = await fileStorage.listNames('a');

        expect(names.sort()).toEqual(['photos', 'record.json']);
    });

    test('listNames is empty for a missing directory', async () => {
        expect(await fileStorage.listNames('missing')).toEqual([]);
    });

    test('readBytes rejects a missing file', async () => {
        await expect(fileStorage.readBytes('missing')).rejects.toThrow();
    });
});

describe('writing', () => {
    test('writeBytes replaces a longer file', async () => {
        await fileStorage.writeBytes('file', BYTES);

        await fileStorage.writeBytes('file', Uint8Array.of(9));

        expect(await fileStorage.readBytes('file')).toEqual(Uint8Array.of(9));
    });

    test('writeBytes stores every chunk in order', async () => {
        await fileStorage.writeBytes('file', LARGE_BYTES);

        const storedBytes = await fileStorage.readBytes('file');

        expect(Buffer.compare(storedBytes, LARGE_BYTES)).toBe(0);
    });

    test('writeBytes lets timers run between chunks', async () => {
        const handleTimeout = jest.fn();
        setTimeout(handleTimeout, 0);

        await fileStorage.writeBytes('file', LARGE_BYTES);

        expect(handleTimeout).toHaveBeenCalled();
    });

    test('writeBytes finishes a single chunk before any timer', async () => {
        const handleTimeout = jest.fn();
        setTimeout(handleTimeout, 0);

        await fileStorage.writeBytes('file', BYTES);

        expect(handleTimeout).not.toHaveBeenCalled();
    });

    test('a failed write rejects after closing the handle', async () => {
        const handle = { close: jest.fn(), writeBytes: throwDiskFullError };
        jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);

        const write = fileStorage.writeBytes('file', BYTES);

        await expect(write).rejects.toThrow('No space left');
        expect(handle.close).toHaveBeenCalledTimes(1);
    });

    test('appendBytes adds to the end of a file', async () => {
        await fileStorage.writeBytes('file', BYTES);

        await fileStorage.appendBytes('file', Uint8Array.of(4));

        expect(await fileStorage.readBytes('file')).toEqual(
            Uint8Array.of(1, 2, 3, 4),
        );
    });

    test('appendBytes creates a missing file and its parents', async () => {
        await fileStorage.appendBytes('a/b/file', BYTES);

        expect(await fileStorage.readBytes('a/b/file')).toEqual(BYTES);
    });
});

describe('with a stored photo', () => {
    const PHOTO_PATH = 'records/a/photo.jpg';

    beforeEach(() => fileStorage.writeBytes(PHOTO_PATH, BYTES));

    test('move creates the parents of targetPath', async () => {
        await fileStorage.move(PHOTO_PATH, 'b/c/moved.jpg');

        expect(await fileStorage.readBytes('b/c/moved.jpg')).toEqual(BYTES);
    });

    test('move renames a directory to exactly targetPath', async () => {
        await fileStorage.move('records/a', 'records/b');

        expect(await fileStorage.listNames('records')).toEqual(['b']);
        expect(await fileStorage.listNames('records/b')).toEqual(['photo.jpg']);
    });

    test('move keeps the directory that it empties', async () => {
        await fileStorage.move(PHOTO_PATH, 'moved.jpg');

        expect(await fileStorage.exists('records/a')).toBe(true);
    });

    test.each([
        ['file', PHOTO_PATH, 'records/b/photo.jpg'],
        ['directory', 'records/a', 'records/b'],
    ])('move rejects an existing %s', async (kind, sourcePath, targetPath) => {
        await fileStorage.writeBytes('records/b/photo.jpg', BYTES);

        await expect(fileStorage.move(sourcePath, targetPath)).rejects.toThrow(
            `targetPath "${targetPath}" already exists`,
        );
    });

    test('move rejects a missing source before it creates parents', async () => {
        const move = fileStorage.move('missing', 'records/b/photo.jpg');

        await expect(move).rejects.toThrow('sourcePath "missing"');
        expect(await fileStorage.exists('records/b')).toBe(false);
    });

    test.each([PHOTO_PATH, 'records', 'missing'])(
        'remove(%p) leaves nothing at that path',
        async (path) => {
            await fileStorage.remove(path);

            expect(await fileStorage.exists(path)).toBe(false);
        },
    );

    test('remove keeps the directory that it empties', async () => {
        await fileStorage.remove(PHOTO_PATH);

        expect(await fileStorage.exists('records/a')).toBe(true);
    });

    test('clearCaches keeps the photo', async () => {
        await fileStorage.clearCaches();

        expect(await fileStorage.readBytes(PHOTO_PATH)).toEqual(BYTES);
    });
});

describe('clearCaches', () => {
    test.each(['Camera/a.jpg', 'ImageManipulator/a.jpg', 'Print/a.pdf'])(
        'removes %s',
        async (cachePath) => {
            createFile(Paths.cache, cachePath);

            await fileStorage.clearCaches();

            expect(listFileNames(Paths.cache)).toEqual([]);
        },
    );

    test('clears both expo-image caches', async () => {
        await fileStorage.clearCaches();

        expect(Image.clearDiskCache).toHaveBeenCalled();
        expect(Image.clearMemoryCache).toHaveBeenCalled();
    });

    test('clears the other caches when one fails', async () => {
        createFile(Paths.cache, 'Camera/a.jpg');
        createFile(Paths.cache, 'Print/a.pdf');
        jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(
            throwDiskFullError,
        );

        await expect(fileStorage.clearCaches()).rejects.toThrow();

        expect(listFileNames(Paths.cache)).toEqual(['a.jpg']);
    });
});
