import { listFilePaths } from './disk';
import { interceptStorageCalls } from './phone';

export const FAULT_TYPES = [
    'failedRead',
    'failedWrite',
    'diskFull',
    'terminationDuringCall',
    'terminationAfterCall',
];

const WRITE_METHOD_NAMES = [
    'appendBytes',
    'move',
    'remove',
    'removeItem',
    'setItem',
    'writeBytes',
];

const READ_METHOD_NAMES = [
    'exists',
    'getAllKeys',
    'getItem',
    'listNames',
    'readBytes',
];

/** Neither a file write nor a recursive removal is atomic. */
async function applyPartially(disk, methodName, [path, bytes], method) {
    if (methodName === 'writeBytes' || methodName === 'appendBytes') {
        await method(path, bytes.subarray(0, bytes.length / 2));
    }

    if (methodName === 'remove') {
        disk.entries.delete(
            listFilePaths(disk).find((filePath) =>
                filePath.startsWith(`${path}/`),
            ),
        );
    }
}

/** Rejects every read of `keyOrPath`, until the returned function is called. */
export function failReads(phone, keyOrPath) {
    let isFailing = true;

    interceptStorageCalls(phone, async (methodName, args, method) => {
        const isRead = READ_METHOD_NAMES.includes(methodName);

        if (isFailing && isRead && args[0] === keyOrPath) {
            throw new Error(`EIO: cannot read ${keyOrPath}`);
        }

        return method(...args);
    });

    return () => {
        isFailing = false;
    };
}

/**
 * Injects a fault of `type` at the read or write numbered `callIndex`. A failed
 * read keeps failing, and a terminated process makes no further call.
 */
export function injectStorageFault(phone, { type, callIndex }) {
    const outcome = { hasOccurred: false, isProcessTerminated: false };
    const methodNames =
        type === 'failedRead' ? READ_METHOD_NAMES : WRITE_METHOD_NAMES;
    let callCount = 0;

    interceptStorageCalls(phone, async (methodName, args, method) => {
        if (outcome.isProcessTerminated) {
            throw new Error(
                `${methodName} was called after process termination`,
            );
        }

        if (!methodNames.includes(methodName) || callCount++ !== callIndex) {
            return method(...args);
        }

        outcome.hasOccurred = true;
        outcome.isProcessTerminated = type.startsWith('termination');

        if (type === 'failedRead') {
            failReads(phone, args[0]);
        } else if (type === 'terminationAfterCall') {
            await method(...args);
        } else {
            await applyPartially(phone.disk, methodName, args, method);
        }

        phone.disk.isFull = type === 'diskFull';
        throw new Error(`Injected ${type} in ${methodName}`);
    });

    return outcome;
}
