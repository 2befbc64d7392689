import { StorageWriteError, SystemDialogError } from '../../lib/domain/errors';
import {
    MAX_ENTRY_BYTES,
    MAX_ENTRY_COUNT,
    MAX_TOTAL_BYTES,
} from '../../lib/saved-copy/limits';
import { SavedCopyError } from '../../lib/saved-copy/saved-copy-error';

const RETRY_HINT = 'Transfer the file again, or save a new copy.';
const FILE_NAME_HINT =
    'Look for a ZIP file named "accident-record" and a date.';

const REFUSALS = {
    changed_photo: {
        title: 'A photo in this copy has changed',
        message: `It is missing, or is not the photo that was saved. ${RETRY_HINT}`,
    },
    changed_record: {
        title: 'The details in this copy have changed',
        message: `They are not the details that were saved. ${RETRY_HINT}`,
    },
    damaged: {
        title: 'This file is incomplete or damaged',
        message: `It may not have finished downloading. ${RETRY_HINT}`,
    },
    entry_too_large: {
        title: 'A file in this ZIP is too large',
        message: `A saved copy holds no file above ${MAX_ENTRY_BYTES / 1e6} MB. ${FILE_NAME_HINT}`,
    },
    file_too_large: {
        title: 'This file is too large',
        message: `A saved copy holds at most ${MAX_TOTAL_BYTES / 1e9} GB. ${FILE_NAME_HINT}`,
    },
    invalid_record: {
        title: 'The details in this copy are not valid',
        message: `Some are damaged, or longer than Scenekeep allows. ${RETRY_HINT}`,
    },
    newer_version: {
        title: 'This copy needs a newer Scenekeep',
        message: 'Update the app, then open the copy again.',
    },
    not_a_copy: {
        title: 'This is not a saved copy',
        message: `"Save a copy" on a record makes one. ${FILE_NAME_HINT}`,
    },
    rezipped: {
        title: 'This copy was unzipped and zipped again',
        message:
            'Choose the ZIP file as Scenekeep saved it, or save a new copy.',
    },
    too_many_entries: {
        title: 'This ZIP has too many files',
        message: `A saved copy holds at most ${MAX_ENTRY_COUNT}. ${FILE_NAME_HINT}`,
    },
};

/** Returns the `title` and `message` for a copy that did not open. */
export function describeOpenFailure(error) {
    if (error instanceof SavedCopyError) {
        return REFUSALS[error.code];
    }

    if (error instanceof StorageWriteError) {
        return {
            title: 'Not enough space for this copy',
            message: 'Nothing was added. Free some space, then open it again.',
        };
    }

    if (error instanceof SystemDialogError) {
        return {
            title: 'Your files did not open',
            message: 'Nothing was added. Try again.',
        };
    }

    return {
        title: 'This file could not be read',
        message:
            'Nothing was added. If the file is stored online, download it to this phone first.',
    };
}
