// What only the phone adapter does. See also file-storage-contract.test.js.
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
    fs: { hash: jest.fn() },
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
    beforeEach(() => fileStorage.writeBytes('file', BYTES));

    test('computeFileSha256 passes a decoded path with no scheme', async () => {
        await fileStorage.computeFileSha256('a b.jpg');

        expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith(
            '/mock/document/data/a b.jpg',
            'sha256',
        );
    });

    test('getByteCount rejects when the native size is null', async () => {
        jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(null);

        await expect(fileStorage.getByteCount('file')).rejects.toThrow(
            'No readable file at path "file"',
        );
    });

    test('a failed range read rejects after closing the handle', async () => {
        const handle = {
            close: jest.fn(),
            readBytes: jest.fn().mockRejectedValue(new Error('I/O error')),
        };
        jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);

        const read = fileStorage.readByteRange('file', 0, 1);

        await expect(read).rejects.toThrow('I/O error');
        expect(handle.close).toHaveBeenCalledTimes(1);
    });
});

describe('writing', () => {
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
});

describe('clearCaches', () => {
    test.each([
        'Camera/a.jpg',
        'ImageManipulator/a.jpg',
        'ImagePicker/a.jpg',
        'Print/a.pdf',
    ])('removes %s', async (cachePath) => {
        createFile(Paths.cache, cachePath);

        await fileStorage.clearCaches();

        expect(listFileNames(Paths.cache)).toEqual([]);
    });

    test.each(['com.example.app-Inbox/copy.zip', 'a/b/report.pdf'])(
        'removes tmp/%s on iOS only, and keeps its directory',
        async (path) => {
            const file = createFile(
                Paths.document.parentDirectory,
                `tmp/${path}`,
            );

            await fileStorage.clearCaches();

            expect(file.exists).toBe(Platform.OS !== 'ios');
            expect(file.parentDirectory.exists).toBe(true);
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
