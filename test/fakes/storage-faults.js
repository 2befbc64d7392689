import { listFilePaths } from './disk';
import { interceptStorageCalls } from './phone';

export const FAULT_TYPES = [
    'failedWrite',
    'diskFull',
    'deathDuringCall',
    'deathAfterCall',
];

const MUTATING_METHOD_NAMES = [
    'appendBytes',
    'move',
    'remove',
    'removeItem',
    'setItem',
    'writeBytes',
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

/** Injects `fault` at its callIndex. A dead process makes no further call. */
export function injectStorageFault(phone, fault) {
    const outcome = { isDead: false, hasOccurred: false };
    let callCount = 0;

    interceptStorageCalls(phone, async (methodName, args, method) => {
        if (outcome.isDead) {
            throw new Error(`${methodName} was called after process death`);
        }

        if (
            !MUTATING_METHOD_NAMES.includes(methodName) ||
            callCount++ !== fault.callIndex
        ) {
            return method(...args);
        }

        outcome.hasOccurred = true;
        outcome.isDead = fault.type.startsWith('death');

        if (fault.type === 'deathAfterCall') {
            await method(...args);
        } else {
            await applyPartially(phone.disk, methodName, args, method);
        }

        phone.disk.isFull = fault.type === 'diskFull';
        throw new Error(`Injected ${fault.type} in ${methodName}`);
    });

    return outcome;
}
