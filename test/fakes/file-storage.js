import { basename, dirname } from 'node:path/posix';
import { computeSha256 } from '../sha256';
import { throwIfFull } from './disk';

export function createFakeFileStorage(disk) {
    const { entries } = disk;

    function getFileBytes(path) {
        if (!entries.get(path)) {
            throw new Error(`ENOENT: no file at path ${path}`);
        }

        return entries.get(path);
    }

    function setEntry(path, value) {
        entries.set(path, value);

        if (path.includes('/')) {
            setEntry(dirname(path), null);
        }
    }

    function takeSubtree(root) {
        const subtree = [...entries].filter(([path]) =>
            `${path}/`.startsWith(`${root}/`),
        );

        subtree.forEach(([path]) => entries.delete(path));

        return subtree;
    }

    async function writeBytes(path, bytes) {
        throwIfFull(disk);
        setEntry(path, new Uint8Array(bytes));
    }

    return {
        prepareDataDirectory: async () => {},
        clearCaches: async () => {},
        getUri: (path) => `${disk.rootUri}/${path}`,
        exists: async (path) => entries.has(path),
        getAvailableByteCount: async () => (disk.isFull ? 0 : Infinity),
        computeFileSha256: async (path) => computeSha256(getFileBytes(path)),
        getByteCount: async (path) => getFileBytes(path).length,
        readBytes: async (path) => getFileBytes(path),
        readByteRange: async (path, offset, byteCount) =>
            getFileBytes(path).slice(offset, offset + byteCount),
        writeBytes,

        appendBytes(path, bytes) {
            return writeBytes(
                path,
                Buffer.concat([entries.get(path) ?? Buffer.alloc(0), bytes]),
            );
        },

        async listNames(directory) {
            return [...entries.keys()]
                .filter((path) => dirname(path) === (directory || '.'))
                .map((path) => basename(path));
        },

        async move(sourcePath, targetPath) {
            if (!entries.has(sourcePath) || entries.has(targetPath)) {
                throw new Error(`Cannot move ${sourcePath} to ${targetPath}`);
            }

            for (const [path, value] of takeSubtree(sourcePath)) {
                setEntry(path.replace(sourcePath, targetPath), value);
            }
        },

        async remove(path) {
            takeSubtree(path);
        },
    };
}
