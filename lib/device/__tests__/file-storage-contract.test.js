import { FILE_STORAGE_FACTORIES } from './file-storage-implementations';

const PATH = 'records/a/photo.jpg';
const BYTES = Uint8Array.of(1, 2, 3);

describe.each(Object.keys(FILE_STORAGE_FACTORIES))('%s', (implementation) => {
    let storage;

    async function readArray(path) {
        return [...(await storage.readBytes(path))];
    }

    beforeEach(async () => {
        storage = await FILE_STORAGE_FACTORIES[implementation]();
        await storage.writeBytes(PATH, BYTES);
    });

    test.each([
        [PATH, true],
        ['records', true],
        ['record', false],
    ])('exists(%p) resolves with %p', async (path, expected) => {
        expect(await storage.exists(path)).toBe(expected);
    });

    test.each([
        ['', ['records']],
        ['records', ['a', 'index.json']],
        ['missing', []],
    ])('listNames(%p) resolves with %p', async (path, expected) => {
        await storage.writeBytes('records/index.json', BYTES);

        expect((await storage.listNames(path)).sort()).toEqual(expected);
    });

    test.each([0, 5])('getByteCount measures %d bytes', async (byteCount) => {
        await storage.writeBytes('file', new Uint8Array(byteCount));

        expect(await storage.getByteCount('file')).toBe(byteCount);
    });

    test.each([
        [0, 2, [1, 2]],
        [1, 1, [2]],
        [1, 0, []],
        [2, 5, [3]],
        [9, 1, []],
    ])('readByteRange(%d, %d) reads %p', async (offset, count, expected) => {
        const bytes = await storage.readByteRange(PATH, offset, count);

        expect([...bytes]).toEqual(expected);
    });

    test.each([
        ['getByteCount', []],
        ['readBytes', []],
        ['readByteRange', [0, 1]],
    ])('%s rejects a missing file', async (methodName, args) => {
        await expect(storage[methodName]('missing', ...args)).rejects.toThrow();
    });

    test('writeBytes replaces a longer file', async () => {
        await storage.writeBytes(PATH, Uint8Array.of(9));

        expect(await readArray(PATH)).toEqual([9]);
    });

    test('writeBytes stores only the range of a subarray', async () => {
        await storage.writeBytes(PATH, BYTES.subarray(1, 2));

        expect(await readArray(PATH)).toEqual([2]);
    });

    test('appendBytes adds to the end of a file', async () => {
        await storage.appendBytes(PATH, Uint8Array.of(4));

        expect(await readArray(PATH)).toEqual([1, 2, 3, 4]);
    });

    test('appendBytes creates a missing file and its parents', async () => {
        await storage.appendBytes('b/c/file', BYTES);

        expect(await readArray('b/c/file')).toEqual([1, 2, 3]);
    });

    test('move creates the parents of targetPath', async () => {
        await storage.move(PATH, 'b/c/moved.jpg');

        expect(await readArray('b/c/moved.jpg')).toEqual([1, 2, 3]);
    });

    test('move renames a directory to exactly targetPath', async () => {
        await storage.move('records/a', 'records/b');

        expect(await storage.listNames('records')).toEqual(['b']);
        expect(await storage.listNames('records/b')).toEqual(['photo.jpg']);
    });

    test('move keeps the directory that it empties', async () => {
        await storage.move(PATH, 'moved.jpg');

        expect(await storage.exists('records/a')).toBe(true);
    });

    test.each([
        [PATH, 'records/b/photo.jpg'],
        ['records/a', 'records/b'],
    ])('move(%p) rejects the existing %p', async (sourcePath, targetPath) => {
        await storage.writeBytes('records/b/photo.jpg', BYTES);

        await expect(storage.move(sourcePath, targetPath)).rejects.toThrow();
    });

    test('move rejects a missing source before it creates parents', async () => {
        await expect(storage.move('missing', 'b/file')).rejects.toThrow();

        expect(await storage.exists('b')).toBe(false);
    });

    test.each([PATH, 'records', 'missing'])(
        'remove(%p) leaves nothing at that path',
        async (path) => {
            await storage.remove(path);

            expect(await storage.exists(path)).toBe(false);
        },
    );

    test('remove is recursive', async () => {
        await storage.remove('records');

        expect(await storage.exists(PATH)).toBe(false);
    });

    test('remove keeps a sibling whose name has the same prefix', async () => {
        await storage.writeBytes('records/ab/photo.jpg', BYTES);

        await storage.remove('records/a');

        expect(await storage.listNames('records')).toEqual(['ab']);
    });

    test('remove keeps the directory that it empties', async () => {
        await storage.remove(PATH);

        expect(await storage.exists('records/a')).toBe(true);
    });

    test.each(['clearCaches', 'prepareDataDirectory'])(
        '%s keeps stored files',
        async (methodName) => {
            await storage[methodName]();

            expect(await readArray(PATH)).toEqual([1, 2, 3]);
        },
    );
});
