import { OperationalError } from '../domain/errors';

/**
 * @typedef {'changed_photo' | 'changed_record' | 'damaged' | 'entry_too_large'
 *     | 'file_too_large' | 'invalid_record' | 'newer_version' | 'not_a_copy'
 *     | 'rezipped' | 'too_many_entries'} SavedCopyErrorCode
 */

/** A picked file is refused. docs/saved-copy.md explains each `code`. */
export class SavedCopyError extends OperationalError {
    name = 'SavedCopyError';

    /** @param {SavedCopyErrorCode} code */
    constructor(code, message, options) {
        super(message, options);
        this.code = code;
    }
}
