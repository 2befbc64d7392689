/**
 * The outcome of reading a stored value.
 *
 * - `loading`: the read is pending.
 * - `loaded`: the value is known, or known to be absent.
 * - `damaged`: no copy of the value can be parsed.
 * - `newer_version`: a later release of the app wrote it.
 * - `read_failed`: the read rejected or timed out, so the value is unknown.
 *
 * @typedef {'loading' | 'loaded' | 'damaged' | 'newer_version' | 'read_failed'} ReadStatus
 */

/** True when a save cannot overwrite a value that the user has not seen. */
export function isEditableStatus(status) {
    return status === 'loaded' || status === 'damaged';
}
