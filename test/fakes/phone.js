import { randomUUID } from 'node:crypto';
import { computeSha256 } from '../sha256';
import { createFakeClock } from './clock';
import { createDisk } from './disk';
import { reportError } from './error-reporter';
import { createFakeFileStorage } from './file-storage';
import { createFakeImageResizer } from './image-resizer';
import { createFakeKeyValueStorage } from './key-value-storage';
import { createFakePhotoPicker } from './photo-picker';
import { createFakePrinter } from './printer';

/** The services that the store needs, plus the `disk` behind them. */
export function createFakePhone(disk = createDisk()) {
    const fileStorage = createFakeFileStorage(disk);

    return {
        disk,
        clock: createFakeClock(),
        crypto: {
            createId: randomUUID,
            computeSha256: async (bytes) => computeSha256(bytes),
        },
        fileStorage,
        imageResizer: createFakeImageResizer(fileStorage),
        keyValueStorage: createFakeKeyValueStorage(disk),
        photoPicker: createFakePhotoPicker(),
        printer: createFakePrinter(),
        region: { getRegionCode: () => 'IE', uses24HourClock: () => false },
        reportError,
    };
}

/** Routes each storage call through `interceptor(methodName, args, method)`. */
export function interceptStorageCalls(phone, interceptor) {
    for (const storage of [phone.fileStorage, phone.keyValueStorage]) {
        for (const [methodName, method] of Object.entries(storage)) {
            // getUri is string arithmetic, not a call to storage.
            if (methodName !== 'getUri') {
                storage[methodName] = (...args) =>
                    interceptor(methodName, args, method);
            }
        }
    }
}
