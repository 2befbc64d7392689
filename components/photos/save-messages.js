import { StorageWriteError } from '../../lib/domain/errors';
import {
    MAX_PHOTOS_PER_RECORD,
    MAX_PHOTOS_PER_STEP,
} from '../../lib/domain/photos';

/** By the result of getReachedLimit. */
export const LIMIT_TITLES = {
    step: `This step has its limit of ${MAX_PHOTOS_PER_STEP} photos`,
    record: `This record has its limit of ${MAX_PHOTOS_PER_RECORD} photos`,
};

export function getSaveErrorTitle(error) {
    return error instanceof StorageWriteError
        ? 'Photo not saved — free some space'
        : 'Photo not saved — try again';
}
