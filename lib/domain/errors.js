/** A failure of the environment that the app handles. Any other is a defect. */
export class OperationalError extends Error {}

/** The camera returned no image. */
export class CameraError extends OperationalError {
    name = 'CameraError';
}

/** The operation's AbortSignal was aborted. */
export class CancellationError extends OperationalError {
    name = 'CancellationError';
}

/** The source image is missing or cannot be decoded. */
export class ImageDecodeError extends OperationalError {
    name = 'ImageDecodeError';
}

/** The list already has its maximum number of items. */
export class ListLimitError extends OperationalError {
    name = 'ListLimitError';
}

/** The print engine rejected or timed out. */
export class PrintError extends OperationalError {
    name = 'PrintError';
}

/** A storage read rejected, so the value is unknown, not absent. */
export class StorageReadError extends OperationalError {
    name = 'StorageReadError';
}

/** A storage operation is still pending. `operation` settles when it ends. */
export class StorageTimeoutError extends OperationalError {
    name = 'StorageTimeoutError';

    constructor(message, operation) {
        super(message);
        this.operation = operation;
    }
}

/** A storage write rejected or was truncated, as on a full disk. */
export class StorageWriteError extends OperationalError {
    name = 'StorageWriteError';
}

/** The system refused to open another app, a picker or a dialog. */
export class SystemDialogError extends OperationalError {
    name = 'SystemDialogError';
}

/** A stored value is unread or of a newer version, so it is not overwritten. */
export class UnreadableValueError extends OperationalError {
    name = 'UnreadableValueError';
}

/** Call it wherever a rejection is handled without being rethrown. */
export function reportUnexpectedError({ reportError }, error) {
    if (!(error instanceof OperationalError)) {
        reportError(error);
    }
}

/** Awaits work whose failure is not the caller's, such as cleanup. */
export async function awaitBestEffort(services, ...promises) {
    for (const { status, reason } of await Promise.allSettled(promises)) {
        if (status === 'rejected') {
            reportUnexpectedError(services, reason);
        }
    }
}
