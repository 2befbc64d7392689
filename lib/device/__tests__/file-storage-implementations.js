import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStorage } from '../../../benchmarks/disk-phone';
import {
    fileStorage as browserFileStorage,
    openFileStorage,
} from '../../../dev/stand-ins/file-storage';
import { createDisk } from '../../../test/fakes/disk';
import { createFakeFileStorage } from '../../../test/fakes/file-storage';
import { fileStorage as phoneFileStorage } from '../file-storage';
import { resetFileSystem } from './mock-file-system';

jest.mock('expo-image', () => ({
    Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: jest.fn() },
}));

// Jest has no IndexedDB. The stand-in reads it only when it opens, so this one
// starts empty and discards writes. The browser tests cover a reload.
jest.mock('idb-keyval', () => ({
    createStore: () => async (_, runTransaction) =>
        runTransaction({ delete() {}, put() {} }),
    delMany: async () => {},
    entries: async () => [],
    promisifyRequest: async () => {},
    set: async () => {},
}));

const temporaryDirectories = [];

afterAll(() =>
    Promise.all(
        temporaryDirectories.map((path) => rm(path, { recursive: true })),
    ),
);

/** Each function resolves with an empty FileStorage. */
export const FILE_STORAGE_FACTORIES = {
    async phone() {
        resetFileSystem();

        return phoneFileStorage;
    },

    async browser() {
        await openFileStorage();

        return browserFileStorage;
    },

    async fake() {
        return createFakeFileStorage(createDisk());
    },

    async benchmark() {
        const rootDirectory = await mkdtemp(join(tmpdir(), 'scenekeep-'));

        temporaryDirectories.push(rootDirectory);

        return createDiskFileStorage(rootDirectory);
    },
};
