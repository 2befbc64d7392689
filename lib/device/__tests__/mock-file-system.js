import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the library's own in-memory mock.
const moveIntoDirectory = Directory.prototype.move;

export const DATA_DIRECTORY_URI = `${Paths.document.uri}data`;

// The library's mock always moves a directory into the target. The native code
// does so only when the target exists, and otherwise renames.
async function moveDirectory(target) {
    if (target.exists) {
        return moveIntoDirectory.call(this, target);
    }

    await moveIntoDirectory.call(this, Paths.cache);
    this.rename(target.name);

    return moveIntoDirectory.call(this, target.parentDirectory);
}

export function resetFileSystem() {
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
        entry.delete();
    }

    jest.spyOn(Directory.prototype, 'move').mockImplementation(moveDirectory);
}

export function createFile(directory, path, bytes = Uint8Array.of(1)) {
    const file = new File(directory, path);

    file.create({ intermediates: true });
    file.write(bytes);

    return file;
}

export function listFileNames(directory) {
    return directory
        .list()
        .flatMap((entry) =>
            entry instanceof Directory ? listFileNames(entry) : entry.name,
        );
}

export function throwDiskFullError() {
    throw new Error('No space left on device');
}
