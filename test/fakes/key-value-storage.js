import { throwIfFull } from './disk';

export function createFakeKeyValueStorage(disk) {
    return {
        getAllKeys: async () => [...disk.keyValues.keys()],
        getItem: async (key) => disk.keyValues.get(key) ?? null,

        async setItem(key, value) {
            throwIfFull(disk);
            disk.previousKeyValues.set(key, disk.keyValues.get(key));
            disk.keyValues.set(key, value);
        },

        async removeItem(key) {
            disk.keyValues.delete(key);
        },
    };
}
