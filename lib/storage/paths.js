// iOS can move the app's container on an update, so every path is relative to
// the data directory. docs/storage.md shows the layout.

export const RECORDS_DIRECTORY = 'records';
export const TEMPORARY_DIRECTORY = 'temporary';

export const ORIGINAL_FILE_NAME = 'original.jpg';
export const SIDECAR_FILE_NAME = 'photo.json';

export const NAME_PREFIXES = {
    archive: 'archive-',
    damaged: 'damaged-',
    photo: 'photo-',
    report: 'report-',
    tombstone: 'deleted-',
};

/** The data directory's own path, '', adds no separator. */
export function joinPath(...segments) {
    return segments.filter((segment) => segment !== '').join('/');
}

export function getRecordPath(recordId, ...names) {
    return joinPath(RECORDS_DIRECTORY, recordId, ...names);
}

export function getRecordTombstonePath(recordId) {
    return NAME_PREFIXES.tombstone + recordId;
}

export function getPhotoPath({ recordId, id }, ...names) {
    return getRecordPath(recordId, NAME_PREFIXES.photo + id, ...names);
}

export function getPhotoTombstonePath({ recordId, id }) {
    return getRecordPath(recordId, NAME_PREFIXES.tombstone + id);
}

export function isExportName(name) {
    return (
        name.startsWith(NAME_PREFIXES.report) ||
        name.startsWith(NAME_PREFIXES.archive)
    );
}

/** Returns what follows `prefix` in each name that starts with it. */
export function getNameSuffixes(names, prefix) {
    return names
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
}
