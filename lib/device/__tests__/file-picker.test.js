import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { StorageReadError, StorageWriteError } from '../../domain/errors';
import { filePicker } from '../file-picker';
import { fileStorage } from '../file-storage';
import { createFile, resetFileSystem } from './mock-file-system';

jest.mock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: async () => {} },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const MIME_TYPES = ['application/zip'];

async function pickSourceFile() {
    const sourceFile = createFile(Paths.cache, 'copy.zip', BYTES);

    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({
        canceled: false,
        result: sourceFile,
    });

    return { sourceFile, pickedFile: await filePicker.pickFile(MIME_TYPES) };
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('resolves with null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({
        canceled: true,
        result: null,
    });

    expect(await filePicker.pickFile(MIME_TYPES)).toBeNull();
});

test('gives the size of the file before copying it', async () => {
    const { pickedFile } = await pickSourceFile();

    expect(pickedFile.byteCount).toBe(BYTES.length);
});

test('copies the file into the data directory', async () => {
    const { pickedFile } = await pickSourceFile();

    await pickedFile.copyTo('temporary/copy');

    expect(await fileStorage.readBytes('temporary/copy')).toEqual(BYTES);
});

test('rejects when the copy is shorter than the file', async () => {
    const { pickedFile, sourceFile } = await pickSourceFile();

    sourceFile.copy = async (targetFile) => targetFile.create();

    await expect(pickedFile.copyTo('copy')).rejects.toThrow(StorageReadError);
});

test.each([
    ['write failed: ENOSPC (No space left on device)', StorageWriteError],
    ['The document is not available offline', StorageReadError],
])('classifies the copy error "%s"', async (message, ErrorType) => {
    const { pickedFile, sourceFile } = await pickSourceFile();

    sourceFile.copy = () => Promise.reject(new Error(message));

    await expect(pickedFile.copyTo('copy')).rejects.toThrow(ErrorType);
});

test("deletes the picker's own copy on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { pickedFile, sourceFile } = await pickSourceFile();

    await pickedFile.release();

    expect(sourceFile.exists).toBe(false);
});

test("keeps the user's document on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { pickedFile, sourceFile } = await pickSourceFile();

    await pickedFile.release();

    expect(sourceFile.exists).toBe(true);
});
