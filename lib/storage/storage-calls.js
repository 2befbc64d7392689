import {
    OperationalError,
    StorageReadError,
    StorageWriteError,
} from '../domain/errors';
import { applyStorageTimeout } from './storage-timeout';

const ACCESS_TYPES = {
    fileStorage: {
        appendBytes: 'write',
        clearCaches: 'write',
        computeFileSha256: 'read',
        exists: 'read',
        getAvailableByteCount: 'read',
        getByteCount: 'read',
        listNames: 'read',
        move: 'write',
        prepareDataDirectory: 'write',
        readByteRange: 'read',
        readBytes: 'read',
        remove: 'write',
        writeBytes: 'write',
    },
    imageResizer: { saveJpeg: 'write' },
    keyValueStorage: {
        getAllKeys: 'read',
        getItem: 'read',
        removeItem: 'write',
        setItem: 'write',
    },
};

// The first is classified already. The others are defects, not I/O failures.
const UNWRAPPED_ERROR_TYPES = [OperationalError, ReferenceError, TypeError];

/** Routes each storage call through `wrapCall(callMethod, details)`. */
function wrapStorageMethods(services, wrapCall) {
    const wrappedServices = { ...services };

    for (const [serviceName, accessTypes] of Object.entries(ACCESS_TYPES)) {
        wrappedServices[serviceName] = { ...services[serviceName] };

        for (const [methodName, accessType] of Object.entries(accessTypes)) {
            wrappedServices[serviceName][methodName] = (...args) =>
                wrapCall(() => services[serviceName][methodName](...args), {
                    description: `${serviceName}.${methodName}`,
                    isRead: accessType === 'read',
                });
        }
    }

    return wrappedServices;
}

async function callAndClassify(callMethod, { description, isRead }) {
    try {
        // A read that fails twice rejects with its second error.
        return await (isRead ? callMethod().catch(callMethod) : callMethod());
    } catch (cause) {
        if (UNWRAPPED_ERROR_TYPES.some((type) => cause instanceof type)) {
            throw cause;
        }

        const ErrorType = isRead ? StorageReadError : StorageWriteError;

        throw new ErrorType(`${description} failed: ${cause}`, { cause });
    }
}

/**
 * Returns services whose reads are retried once and then reject with
 * StorageReadError, and whose writes reject with StorageWriteError.
 */
export function addStorageErrors(services) {
    return wrapStorageMethods(services, callAndClassify);
}

/** `onLateWrite` is called when a write completes after its timeout. */
export function addStorageTimeouts(services, { onLateWrite }) {
    return wrapStorageMethods(services, (callMethod, { description, isRead }) =>
        applyStorageTimeout(callMethod(), {
            description,
            onLateResult: isRead ? undefined : onLateWrite,
        }),
    );
}
