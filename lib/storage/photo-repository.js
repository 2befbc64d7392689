import { emptyDirectory } from './file-operations';
import { getPhotoTombstonePath } from './paths';

export const ORIGINAL_FORMAT = { maxLongEdge: 2560, quality: 0.85 };

export function createPhotoRepository({ crypto, fileStorage }) {
    async function readExistingBytes(path) {
        return (await fileStorage.exists(path))
            ? fileStorage.readBytes(path)
            : null;
    }

    /** Resolves with null when the file is missing or fails its checksum. */
    async function readOriginal(photo) {
        const bytes = await readExistingBytes(photo.filePath);
        const isIntact =
            bytes !== null &&
            (await crypto.computeSha256(bytes)) === photo.sha256;

        return isIntact ? bytes : null;
    }

    async function isOriginalIntact({ filePath, sha256 }) {
        return (
            (await fileStorage.exists(filePath)) &&
            (await fileStorage.computeFileSha256(filePath)) === sha256
        );
    }

    /** The empty tombstone stays until a launch finds the record up to date. */
    function purgeDeletedPhoto(photo) {
        return emptyDirectory(fileStorage, getPhotoTombstonePath(photo));
    }

    return {
        isOriginalIntact,
        purgeDeletedPhoto,
        readExistingBytes,
        readOriginal,
    };
}
